import { importBackup } from '@/domain/backup/importBackup';
import { saveReadingPosition } from '@/domain/reading';
import { EMPTY_RECORDS } from '@/domain/records/defaults';
import {
  buildAction,
  buildFavorite,
  buildRecords,
  FULL_RECORDS,
  ITEM_ID,
  TOMORROW,
} from '../fixtures/records';
import { loadStore, openStore } from '../support/openStore';
import { readStoredRecords } from '../support/seededServices';

const BACKUP = buildRecords({
  actionEntries: [
    buildAction({ id: 'imported', contentId: 'annual-flu-vaccine', reminderAt: TOMORROW }),
  ],
  favorites: [buildFavorite({ contentId: 'annual-flu-vaccine' })],
});
const MERGED_RECORDS = {
  ...FULL_RECORDS,
  actionEntries: [...FULL_RECORDS.actionEntries, ...BACKUP.actionEntries],
  favorites: [...FULL_RECORDS.favorites, ...BACKUP.favorites],
};

/** Notification ids are derived again at each launch. */
function removeNotificationIds(records) {
  return {
    ...records,
    actionEntries: records.actionEntries.map(entry => ({ ...entry, notificationId: null })),
  };
}

describe.each([
  ['replace', store => store.updateRecords(importBackup(BACKUP, 'replace')), BACKUP],
  ['merge', store => store.updateRecords(importBackup(BACKUP, 'merge')), MERGED_RECORDS],
  ['clear', store => store.clearAllData(), EMPTY_RECORDS],
])('%s', (_name, runOperation, newRecords) => {
  test.each([
    [0, FULL_RECORDS],
    [1, newRecords],
    [2, newRecords],
    [Infinity, newRecords],
  ])(
    'leaves whole records when the storage fails after %d writes',
    async (writeCount, expectedRecords) => {
      const { services, store } = await openStore(FULL_RECORDS);
      services.storage.remainingWriteCount = writeCount;

      await runOperation(store);

      expect(removeNotificationIds(await readStoredRecords(services))).toEqual(
        removeNotificationIds(expectedRecords),
      );
    },
  );
});

describe('clearing all data', () => {
  test('leaves no note in any key, recovery keys included', async () => {
    const { storage, store } = await openStore(FULL_RECORDS);
    storage.values.set('recovery:old', 'Call the buyer');

    await store.clearAllData();

    expect([...storage.values.values()].join()).not.toContain('Call the buyer');
  });

  test('leaves no note if the storage fails after its transaction', async () => {
    const { storage, store } = await openStore(FULL_RECORDS);
    storage.remainingWriteCount = 1;

    await store.clearAllData();

    expect([...storage.values.values()].join()).not.toContain('Call the buyer');
  });

  test('finishes an interrupted clean-up at the next launch', async () => {
    const { reminders, services, store } = await openStore(FULL_RECORDS);
    jest.spyOn(reminders, 'cancelAllReminders').mockRejectedValueOnce(new Error('Interrupted'));
    await store.clearAllData();

    await loadStore(services);

    expect(reminders.scheduled).toEqual([]);
  });

  test('cancels all reminders', async () => {
    const { reminders, store } = await openStore(FULL_RECORDS);

    await store.clearAllData();

    expect(reminders.scheduled).toEqual([]);
  });

  test('deletes cached files', async () => {
    const { files, store } = await openStore();
    await files.writeCacheFile('backup.json', '{}');

    await store.clearAllData();

    expect(files.textByUri.size).toBe(0);
  });

  test('deletes the widget snapshot until onboarding', async () => {
    const { store, widgets } = await openStore(FULL_RECORDS);

    await store.clearAllData();
    await store.refreshDevice();

    expect(widgets.readSnapshot()).toBeNull();
  });

  test('ignores a reading position that a closing screen saves afterwards', async () => {
    const { services, store } = await openStore(FULL_RECORDS);

    await store.clearAllData();
    await store.updateRecords(saveReadingPosition(ITEM_ID, 0.5));

    expect(await readStoredRecords(services)).toEqual(EMPTY_RECORDS);
  });
});
