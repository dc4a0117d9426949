import { useEffect } from 'react';
import type { LifecycleEvent } from '@/services/types';
import { useServices } from './useAppContext';

export function useLifecycleEvent(expectedEvent: LifecycleEvent, listener: () => void): void {
  const { device } = useServices();
  useEffect(
    () =>
      device.subscribeToLifecycle(event => {
        if (event === expectedEvent) {
          listener();
        }
      }),
    [device, expectedEvent, listener],
  );
}
