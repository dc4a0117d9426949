import { createContext } from 'react';
import type { IconName } from '@/domain/content/types';
import { useRequiredContext } from './useRequiredContext';

export interface DialogOptions<Value> {
  icon: IconName;
  color: 'primary' | 'warning' | 'danger';
  title: string;
  message: string;
  choices: { value: Value; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

/** Resolves to the chosen value, or to null if the reader dismisses the dialog. */
export type ShowDialog = <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
