import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/types';
import type { AppState, AppStore } from '@/store/createAppStore';
import { useRequiredContext } from './useRequiredContext';

export const AppContext = createContext<{ services: Services; store: AppStore } | null>(null);

export function useServices(): Services {
  return useRequiredContext(AppContext, 'AppContext').services;
}

export function useAppStore(): AppStore {
  return useRequiredContext(AppContext, 'AppContext').store;
}

/** Re-renders when the result of `selector` changes. It must not create an object or an array. */
export function useSelector<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selector);
}
