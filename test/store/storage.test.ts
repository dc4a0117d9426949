import { addActions, editAction, removeAction } from '@/domain/actions/updates';
import { saveFavorite } from '@/domain/favorites';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildAction, buildFavorite, FULL_RECORDS, ITEM_ID, NOW } from '../fixtures/records';
import storageDump from '../fixtures/storage-v1.json';
import { loadStore, openStore } from '../support/openStore';
import { createSeededServices, readStoredRecords } from '../support/seededServices';

const SECOND_ACTION = buildAction({ id: 'action-2', contentId: 'annual-flu-vaccine' });

test('the version 1 storage dump opens whole', async () => {
  const store = await loadStore({ ...createFakeServices(), storage: new FakeStorage(storageDump) });

  expect(store.state.getState()).toMatchObject({
    settings: { language: 'zh-Hant', fontStep: 4, appearance: 'dark', onboarded: true },
    records: FULL_RECORDS,
  });
});

describe('a write', () => {
  test('of one edit does not rewrite the other notes', async () => {
    const { store, storage } = await openStore({ actionEntries: [buildAction(), SECOND_ACTION] });
    storage.writtenKeys = [];

    await store.updateRecords(editAction('action-2', { note: 'Book it' }));

    expect(storage.writtenKeys).toEqual([['v1:actionIds', 'v1:action:action-2']]);
  });

  test("that removes an action deletes the action's key", async () => {
    const { store, storage } = await openStore({ actionEntries: [buildAction()] });

    await store.updateRecords(removeAction('action-1'));

    expect(await storage.getAllKeys()).not.toContain('v1:action:action-1');
  });

  test('does not lose another that started at the same time', async () => {
    const { store, services } = await openStore();

    await Promise.all(
      [ITEM_ID, 'annual-flu-vaccine'].map(contentId =>
        store.updateRecords(addActions([{ contentId }])),
      ),
    );

    expect((await readStoredRecords(services)).actionEntries).toHaveLength(2);
  });

  test('that fails leaves the state unchanged', async () => {
    const { store, storage } = await openStore();
    storage.remainingWriteCount = 0;

    expect(await store.updateRecords(addActions([{ contentId: ITEM_ID }]))).toBe(false);
    expect(store.state.getState().records.actionEntries).toEqual([]);
  });

  test('of settings that fails still applies them in memory', async () => {
    const { store, storage } = await openStore();
    storage.remainingWriteCount = 0;

    await store.updateSettings({ fontStep: 5 });

    expect(store.state.getState().settings.fontStep).toBe(5);
  });

  test('keeps a record whose content is not in the library', async () => {
    const hiddenEntry = buildAction({ contentId: 'removed-item' });
    const { store, services } = await openStore({ actionEntries: [hiddenEntry] });

    await store.updateRecords(addActions([{ contentId: ITEM_ID }]));

    expect((await readStoredRecords(services)).actionEntries).toContainEqual(hiddenEntry);
  });
});

describe('after a failed read', () => {
  async function openWithUnreadableKey(key) {
    const services = await createSeededServices(FULL_RECORDS);
    await loadStore(services);
    services.storage.unreadableKeys.add(key);
    const store = await loadStore(services);
    services.storage.unreadableKeys.clear();
    return { services, store };
  }

  test('the other collections are loaded', async () => {
    const { store } = await openWithUnreadableKey('v1:favorites');

    expect(store.state.getState().records).toEqual({ ...FULL_RECORDS, favorites: [] });
  });

  test('the collection is not overwritten', async () => {
    const { services, store } = await openWithUnreadableKey('v1:favorites');

    await store.updateRecords(saveFavorite('annual-flu-vaccine', 'group-1'));

    expect(await readStoredRecords(services)).toEqual(FULL_RECORDS);
  });

  test('the settings are not overwritten', async () => {
    const { services, store } = await openWithUnreadableKey('v1:settings');

    await store.updateSettings({ fontStep: 5 });

    expect(JSON.parse(services.storage.values.get('v1:settings')).fontStep).toBe(2);
  });

  test('no reminder is cancelled', async () => {
    const { services } = await openWithUnreadableKey('v1:action:action-1');

    expect(await services.reminders.getScheduledIds()).toEqual(['action-1']);
  });
});

describe('a corrupt value', () => {
  async function openWithValue(key, value, remainingWriteCount = Infinity) {
    const services = await createSeededServices({ actionEntries: [buildAction(), SECOND_ACTION] });
    services.storage.values.set(key, value);
    services.storage.remainingWriteCount = remainingWriteCount;
    const store = await loadStore(services);
    return { values: services.storage.values, state: store.state.getState() };
  }

  test.each(['v1:settings', 'v1:favorites', 'v1:actionIds', 'v1:action:action-1'])(
    'of %s is copied to a recovery key',
    async key => {
      const { values } = await openWithValue(key, '{broken');

      expect(values.get(`recovery:${NOW}:${key}`)).toBe('{broken');
    },
  );

  test('that cannot be copied counts as unreadable', async () => {
    const { state } = await openWithValue('v1:favorites', '{broken', 0);

    expect(state.unreadableNames).toEqual(['favorites']);
  });

  test('in a collection does not remove the valid records beside it', async () => {
    const { state } = await openWithValue(
      'v1:favorites',
      JSON.stringify([{ contentId: 7 }, null, buildFavorite()]),
    );

    expect(state.records.favorites).toEqual([buildFavorite()]);
  });

  test('of one action does not remove the others', async () => {
    const { state } = await openWithValue('v1:action:action-1', '{}');

    expect(state.records.actionEntries).toEqual([SECOND_ACTION]);
  });

  test('of the action index is rebuilt from the action keys', async () => {
    const { state } = await openWithValue('v1:actionIds', '{broken');

    expect(state.records.actionEntries).toEqual([buildAction(), SECOND_ACTION]);
  });
});
