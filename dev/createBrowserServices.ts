import type { Services } from '@/services/types';
import type { PreviewOptions } from './previewOptions';
import { browserDevice } from './services/device';
import { browserFiles } from './services/files';
import { browserImageCapture, createBrowserPhotos, createBrowserSharing } from './services/images';
import { createBrowserReminders } from './services/reminders';
import { showSystemBanner } from './services/showSystemBanner';
import { createBrowserStorage } from './services/storage';

const SNAPSHOT_KEY = 'preview:widgetSnapshot';

/** Returns stand-ins that do each service's job with browser features. */
export function createBrowserServices(options: PreviewOptions): Services {
  const openSettings = async () =>
    showSystemBanner('System settings', 'Remove "deny" from the URL to grant the permission.');
  return {
    storage: createBrowserStorage(options),
    reminders: createBrowserReminders(options),
    systemSettings: {
      openNotificationSettings: openSettings,
      openExactAlarmSettings: openSettings,
      openAppSettings: openSettings,
    },
    widgets: {
      writeSnapshot: async json => localStorage.setItem(SNAPSHOT_KEY, json),
      clearSnapshot: async () => localStorage.removeItem(SNAPSHOT_KEY),
    },
    files: browserFiles,
    sharing: createBrowserSharing(options),
    imageCapture: browserImageCapture,
    photos: createBrowserPhotos(options),
    links: {
      async openUrl(url) {
        if (!url.startsWith('tel:')) {
          window.open(url, '_blank', 'noopener');
        } else if (options.isDenied('calls')) {
          throw new Error(`No app can open ${url}`);
        } else {
          showSystemBanner('Dialer', url);
        }
      },
      getInitialUrl: async () => options.initialUrl,
      subscribeToUrls(listener) {
        const emitHash = () => listener(location.hash.slice(1));
        window.addEventListener('hashchange', emitHash);
        return () => window.removeEventListener('hashchange', emitHash);
      },
    },
    network: { isOffline: async () => options.isOffline || !navigator.onLine },
    clock: { getCurrentTime: () => new Date() },
    device: browserDevice,
  };
}
