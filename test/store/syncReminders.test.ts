import { editAction, removeAction } from '@/domain/actions/updates';
import { importBackup } from '@/domain/backup/importBackup';
import { library, SENSITIVE_ITEM_ID } from '../fixtures/content';
import { buildAction, buildRecords, NOW, TOMORROW, YESTERDAY } from '../fixtures/records';
import { openStore } from '../support/openStore';
import { readStoredRecords } from '../support/seededServices';

const DAY_MS = 86_400_000;

const openWithReminder = fields =>
  openStore({ actionEntries: [buildAction({ reminderAt: TOMORROW, ...fields })] });

test('the notification id is stored without changing updatedAt', async () => {
  const { services } = await openWithReminder();

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([
    { notificationId: 'action-1', updatedAt: YESTERDAY },
  ]);
});

test('a changed time replaces the notification', async () => {
  const { reminders, store } = await openWithReminder();

  await store.updateRecords(editAction('action-1', { reminderAt: '2027-02-01T14:00:00.000Z' }));

  expect(reminders.scheduled).toMatchObject([{ fireAt: new Date('2027-02-01T14:00:00.000Z') }]);
});

test('a changed time that cannot be scheduled leaves no notification at the old time', async () => {
  const { reminders, store } = await openWithReminder();
  reminders.isSchedulingFailing = true;

  await store.updateRecords(editAction('action-1', { reminderAt: '2027-02-01T14:00:00.000Z' }));

  expect(reminders.scheduled).toEqual([]);
});

test('a scheduler error during a language switch keeps the notification', async () => {
  const { reminders, store } = await openWithReminder();
  reminders.isSchedulingFailing = true;

  await store.updateSettings({ language: 'zh-Hans' });

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('done cancels the notification and keeps the time', async () => {
  const { reminders, store } = await openWithReminder();

  await store.updateRecords(editAction('action-1', { status: 'done' }));

  expect(reminders.scheduled).toEqual([]);
  expect(store.state.getState().records.actionEntries).toMatchObject([
    { reminderAt: TOMORROW, notificationId: null },
  ]);
});

test('leaving done schedules a reminder that is still ahead', async () => {
  const { reminders, store } = await openWithReminder({ status: 'done' });

  await store.updateRecords(editAction('action-1', { status: 'todo' }));

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('a paused action still has its notification', async () => {
  const { reminders } = await openWithReminder({ status: 'paused' });

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('deleting an action cancels its notification', async () => {
  const { reminders, store } = await openWithReminder();

  await store.updateRecords(removeAction('action-1'));

  expect(reminders.scheduled).toEqual([]);
});

test('a due but undelivered notification is not cancelled', async () => {
  const { clock, reminders, store } = await openWithReminder();
  clock.advanceTime(2 * DAY_MS);

  await store.refreshDevice();

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('permission granted later takes effect on foreground', async () => {
  const { reminders, store } = await openStore({ actionEntries: [buildAction()] });
  reminders.permissionStatus = 'denied';
  await store.updateRecords(editAction('action-1', { reminderAt: TOMORROW }));

  reminders.permissionStatus = 'granted';
  await store.refreshDevice();

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('without the exact-alarm permission a reminder is still scheduled', async () => {
  const { reminders, store } = await openStore({ actionEntries: [buildAction()] });
  reminders.exactAlarmStatus = 'denied';

  await store.updateRecords(editAction('action-1', { reminderAt: TOMORROW }));

  expect(await reminders.getScheduledIds()).toEqual(['action-1']);
});

test('an unrelated change does not schedule a reminder again', async () => {
  const { reminders, store } = await openWithReminder();
  const scheduleReminder = jest.spyOn(reminders, 'scheduleReminder');

  await store.updateRecords(editAction('action-1', { note: 'Call the buyer' }));

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test('an imported reminder fires', async () => {
  const { reminders, store } = await openStore();
  const backup = buildRecords({
    actionEntries: [buildAction({ reminderAt: TOMORROW, notificationId: 'from-old-phone' })],
  });

  await store.updateRecords(importBackup(backup, 'merge'));
  reminders.advanceTime(DAY_MS);

  expect(reminders.delivered).toMatchObject([{ entryId: 'action-1' }]);
});

test('replacing an entry with an overdue one cancels its future notification', async () => {
  const { reminders, store } = await openWithReminder();
  const backup = buildRecords({ actionEntries: [buildAction({ reminderAt: YESTERDAY })] });

  await store.updateRecords(importBackup(backup, 'replace'));

  expect(reminders.scheduled).toEqual([]);
});

test('a language switch translates scheduled notifications', async () => {
  const { reminders, store } = await openWithReminder();

  await store.updateSettings({ language: 'zh-Hans' });

  expect(reminders.scheduled).toMatchObject([{ title: '房东卖房，你可以住到合同到期' }]);
});

test('the notification of a sensitive item shows neither its title nor the note', async () => {
  const { reminders } = await openWithReminder({ contentId: SENSITIVE_ITEM_ID, note: 'Private' });

  expect(reminders.scheduled).toMatchObject([
    { title: 'A step on your list', body: 'It’s time for this step. Tap to open it.' },
  ]);
});

describe('with 52 reminders on consecutive days', () => {
  const actionEntries = library.items
    .slice(0, 52)
    .map((item, index) =>
      buildAction({
        id: `day-${index + 1}`,
        contentId: item.id,
        reminderAt: new Date(Date.parse(NOW) + (index + 1) * DAY_MS).toISOString(),
      }),
    )
    .reverse();

  test('the earliest 50 are scheduled', async () => {
    const { reminders } = await openStore({ actionEntries });

    expect(await reminders.getScheduledIds()).toEqual(
      Array.from({ length: 50 }, (_, index) => `day-${index + 1}`),
    );
  });

  test('the waiting ones are not reported as off', async () => {
    const { store } = await openStore({ actionEntries });

    expect(store.state.getState().reminderStatus.blockedItemIds).toEqual([]);
  });

  test('the next is scheduled after the first fires', async () => {
    const { reminders, store } = await openStore({ actionEntries });

    reminders.advanceTime(DAY_MS);
    await store.refreshDevice();

    expect((await reminders.getScheduledIds()).at(-1)).toBe('day-51');
  });
});
