import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { loadContent } from '@/content/loadContent';
import { matchLanguage } from '@/domain/content/language';
import { createDefaultSettings, EMPTY_RECORDS } from '@/domain/records/defaults';
import type { PersonalRecords, RecordsUpdate, Settings } from '@/domain/records/types';
import type { DeviceService, FileService, Services } from '@/services/types';
import { readStorage, type StoredData } from './readStorage';
import { createReminderSync, type ReminderStatus } from './syncReminders';
import { createWidgetSync } from './syncWidgets';
import {
  getChangedCollections,
  isClearingPending,
  removeClearedKeys,
  resetStorage,
  writeRecords,
  writeSettings,
} from './writeStorage';

export interface AppState extends StoredData {
  isLoaded: boolean;
  reminderStatus: ReminderStatus;
  /** The error of the latest failed operation. Each new value is reported to the reader. */
  lastFailure: { error: unknown } | null;
}

/** Operations run one at a time, in call order. Each resolves to true on success and never rejects. */
export interface AppStore {
  state: StoreApi<AppState>;
  /** Reads the storage: at launch, and to retry a failed read. */
  loadData(): Promise<boolean>;
  /** The state changes only after the storage has. */
  updateRecords(update: RecordsUpdate): Promise<boolean>;
  /** For views and reading positions, which are skipped without an error while data is unreadable. */
  updateHistory(update: RecordsUpdate): Promise<boolean>;
  /** The state changes even if the storage fails, so that a full disk cannot block onboarding. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  /** Repairs reminders and widgets after time in the background. */
  refreshDevice(): Promise<boolean>;
  requestReminderPermission(): Promise<boolean>;
  clearAllData(): Promise<boolean>;
}

export interface StoreServices extends Pick<
  Services,
  'storage' | 'reminders' | 'widgets' | 'clock'
> {
  files: Pick<FileService, 'clearCache'>;
  device: Pick<DeviceService, 'getLanguageTags' | 'createUuid'>;
}

export function createAppStore(services: StoreServices): AppStore {
  const { storage, clock, device, reminders, files } = services;
  const reminderSync = createReminderSync(reminders);
  const widgetSync = createWidgetSync(services.widgets);
  const defaultSettings = createDefaultSettings(matchLanguage(device.getLanguageTags()));
  const state = createStore<AppState>(() => ({
    isLoaded: false,
    settings: defaultSettings,
    records: EMPTY_RECORDS,
    unreadableNames: [],
    reminderStatus: { blockedItemIds: [], inexactItemIds: [] },
    lastFailure: null,
  }));
  let queue = Promise.resolve(true);

  /** The one write path: runs `operation` after all earlier ones, then syncs reminders and widgets. */
  function enqueueOperation(operation: () => Promise<void> | void): Promise<boolean> {
    queue = queue.then(async () => {
      try {
        await operation();
        await syncDevice();
        return true;
      } catch (error) {
        state.setState({ lastFailure: { error } });
        return false;
      }
    });
    return queue;
  }

  async function commitRecords(nextRecords: PersonalRecords): Promise<void> {
    const { records, unreadableNames } = state.getState();
    const unreadableName = getChangedCollections(records, nextRecords).find(name =>
      unreadableNames.includes(name),
    );
    if (unreadableName) {
      throw new Error(`Collection "${unreadableName}" cannot be written before it has been read`);
    }
    await writeRecords(storage, records, nextRecords);
    state.setState({ records: nextRecords });
  }

  async function syncDevice(): Promise<void> {
    const { settings, records, unreadableNames } = state.getState();
    if (!settings.onboarded || unreadableNames.includes('actionEntries')) {
      return;
    }
    const library = loadContent(settings.language);
    const now = clock.getCurrentTime();
    const { entries, status } = await reminderSync.syncReminders(
      records.actionEntries,
      library,
      now,
    );
    state.setState({ reminderStatus: status });
    if (!shallow(entries, records.actionEntries)) {
      // Only `notificationId` values differ, and the next sync derives them again.
      await commitRecords({ ...records, actionEntries: entries }).catch(() => {});
    }
    await widgetSync.syncWidgets(records, library, now);
  }

  function updateRecords(update: RecordsUpdate): Promise<boolean> {
    return enqueueOperation(async () => {
      const { settings, records } = state.getState();
      // Screens that unmount after "Clear all" must not write their reading position back.
      if (settings.onboarded) {
        const library = loadContent(settings.language);
        const now = clock.getCurrentTime().toISOString();
        await commitRecords(update(records, { library, now, createId: device.createUuid }));
      }
    });
  }

  /** Removes what `resetStorage` cannot include in its transaction. An interrupted run repeats at launch. */
  async function finishClearing(): Promise<void> {
    await Promise.all([
      reminders.cancelAllReminders(),
      widgetSync.clearWidgets(),
      files.clearCache(),
    ]);
    await removeClearedKeys(storage);
  }

  return {
    state,
    updateRecords,

    loadData: () =>
      enqueueOperation(async () => {
        const storedData = await readStorage(storage, defaultSettings, clock.getCurrentTime());
        state.setState({ ...storedData, isLoaded: true });
        // The clean-up removes every action key, so it must not run once there are new actions.
        const hasNoActions =
          storedData.unreadableNames.length === 0 && storedData.records.actionEntries.length === 0;
        if (hasNoActions && (await isClearingPending(storage))) {
          await finishClearing();
        }
      }),

    updateHistory: async update =>
      state.getState().unreadableNames.length === 0 && updateRecords(update),

    updateSettings: changes =>
      enqueueOperation(async () => {
        const settings = { ...state.getState().settings, ...changes };
        state.setState({ settings });
        if (!state.getState().unreadableNames.includes('settings')) {
          await writeSettings(storage, settings);
        }
      }),

    refreshDevice: () => enqueueOperation(reminderSync.clearCache),

    async requestReminderPermission() {
      // The prompt is outside the queue, so writes do not wait for it. The sync reads the answer.
      await reminders.requestPermission().catch(() => {});
      return enqueueOperation(() => {});
    },

    clearAllData: () =>
      enqueueOperation(async () => {
        await resetStorage(storage, defaultSettings);
        state.setState({ ...state.getInitialState(), isLoaded: true });
        await finishClearing();
      }),
  };
}
