import type { DeviceService } from '@/services/types';

let wakeLock: Promise<WakeLockSentinel | null> = Promise.resolve(null);

export const browserDevice: DeviceService = {
  getLanguageTags: () => [...navigator.languages],
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  setKeepAwake(isEnabled) {
    wakeLock.then(lock => lock?.release());
    if (isEnabled) {
      // A hidden or headless page is refused the lock.
      wakeLock = navigator.wakeLock.request().catch(() => null);
    }
  },
  triggerHaptic: () => navigator.vibrate?.(60),
  subscribeToLifecycle(listener) {
    const emitEvent = () => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', emitEvent);
    return () => document.removeEventListener('visibilitychange', emitEvent);
  },
  subscribeToBackPresses(listener) {
    const handleKey = (event: KeyboardEvent) => event.key === 'Escape' && listener();
    document.addEventListener('keyup', handleKey);
    return () => document.removeEventListener('keyup', handleKey);
  },
  createUuid: () => crypto.randomUUID(),
};
