import type { View } from 'react-native';
import type { Appearance } from '@/domain/records/types';

export type PermissionStatus = 'granted' | 'denied';
type Unsubscribe = () => void;

export interface KeyValueStorage {
  /** A key without a value maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ReminderScheduler {
  /** Replaces any reminder of `entryId`. Resolves to the notification id, which equals `entryId`. */
  scheduleReminder(entryId: string, fireAt: Date, title: string, body: string): Promise<string>;
  cancelReminder(notificationId: string): Promise<void>;
  /** Cancels scheduled reminders and removes delivered notifications. */
  cancelAllReminders(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduledIds(): Promise<string[]>;
  /** `denied` means that reminders are scheduled but can be late. */
  getExactAlarmStatus(): Promise<PermissionStatus>;
  /** Also delivers a press that occurred before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (entryId: string) => void): Unsubscribe;
}

export interface SystemSettings {
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface WidgetSnapshotWriter {
  /** Replaces the snapshot file atomically and reloads the widgets. */
  writeSnapshot(json: string): Promise<void>;
  /** Deletes the snapshot file and reloads the widgets. */
  clearSnapshot(): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Rejects if the file cannot be read as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes UTF-8 `text` to the cache directory and resolves to the file's URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Resolves to null if the reader cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes cached exports, imports and share images. */
  clearCache(): Promise<void>;
}

export interface SharingService {
  shareFiles(uris: string[], mimeType: string): Promise<'shared' | 'cancelled'>;
}

interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /** Writes `view` to the cache directory as a PNG of `size` and resolves to the file's URI. */
  captureView(view: View, size: PixelSize, fileName: string): Promise<string>;
}

export interface PhotoLibrary {
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface LinkService {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface NetworkService {
  isOffline(): Promise<boolean>;
}

export interface Clock {
  getCurrentTime(): Date;
}

export type LifecycleEvent = 'foreground' | 'background';

export interface DeviceService {
  /** Returns BCP 47 tags in the reader's order of preference. */
  getLanguageTags(): string[];
  /** Applies `appearance` to system-drawn parts such as the keyboard. */
  setAppearance(appearance: Appearance): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Produces one short, strong vibration. */
  triggerHaptic(): void;
  subscribeToLifecycle(listener: (event: LifecycleEvent) => void): Unsubscribe;
  /** While subscribed, Android's Back calls `listener` and does not navigate. */
  subscribeToBackPresses(listener: () => void): Unsubscribe;
  createUuid(): string;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  reminders: ReminderScheduler;
  systemSettings: SystemSettings;
  widgets: WidgetSnapshotWriter;
  files: FileService;
  sharing: SharingService;
  imageCapture: ImageCapture;
  photos: PhotoLibrary;
  links: LinkService;
  network: NetworkService;
  clock: Clock;
  device: DeviceService;
}
