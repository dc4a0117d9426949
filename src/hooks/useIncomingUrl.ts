import { useEffect } from 'react';
import { createActionUrl } from '@/domain/deepLinks';
import { useServices } from './useAppContext';

/** Calls `listener` for each deep link and notification press that reaches the running app. */
export function useIncomingUrl(listener: (url: string) => void): void {
  const { links, reminders } = useServices();
  useEffect(() => links.subscribeToUrls(listener), [links, listener]);
  useEffect(
    () => reminders.subscribeToPresses(entryId => listener(createActionUrl(entryId))),
    [listener, reminders],
  );
}
