import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from './useAppContext';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Returns the current time, updated at the start of each minute and on foreground. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getCurrentTime());
  const updateTime = useCallback(() => setNow(clock.getCurrentTime()), [clock]);

  useLifecycleEvent('foreground', updateTime);
  useEffect(() => {
    const timer = setTimeout(
      updateTime,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    return () => clearTimeout(timer);
  }, [now, updateTime]);
  return now;
}
