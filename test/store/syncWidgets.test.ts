import { editAction } from '@/domain/actions/updates';
import { importBackup } from '@/domain/backup/importBackup';
import { getDailyPick } from '@/domain/dailyPick';
import { recordView } from '@/domain/reading';
import { library, SENSITIVE_ITEM_ID } from '../fixtures/content';
import { buildAction, FULL_RECORDS, ITEM_ID, NOW, TOMORROW } from '../fixtures/records';
import { openStore } from '../support/openStore';

test('the snapshot holds dated picks from yesterday to a year ahead', async () => {
  const { widgets } = await openStore();

  const dates = widgets.readSnapshot().dailyPicks.map(pick => pick.date);

  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual(['2027-01-07', '2028-01-08', 367]);
});

test("today's pick in the snapshot is the app's daily pick", async () => {
  const { widgets } = await openStore();

  const { id, title } = getDailyPick(library, new Date(NOW));

  expect(widgets.readSnapshot().dailyPicks[1]).toMatchObject({
    date: '2027-01-08',
    id,
    title,
    url: `app://item/${id}`,
  });
});

test('without records the snapshot has the empty states', async () => {
  const { widgets } = await openStore();

  expect(widgets.readSnapshot()).toMatchObject({
    nextStep: null,
    recentView: null,
    labels: { nextStepEmpty: 'No current step', recentViewEmpty: 'Nothing viewed yet' },
  });
});

test('the next step has an absolute reminder time and no note', async () => {
  const { widgets } = await openStore({
    actionEntries: [buildAction({ note: 'Private', reminderAt: TOMORROW })],
  });

  expect(widgets.readSnapshot().nextStep).toEqual({
    id: 'action-1',
    title: 'A sale does not end your lease',
    subtitle: '9 Jan, 10:00',
    url: 'app://action/action-1',
  });
});

test.each(['paused', 'done'])(
  'an action that becomes %s is no longer the next step',
  async status => {
    const { store, widgets } = await openStore({ actionEntries: [buildAction()] });

    await store.updateRecords(editAction('action-1', { status }));

    expect(widgets.readSnapshot().nextStep).toBeNull();
  },
);

test('the recent view is the latest one', async () => {
  const { store, widgets } = await openStore();

  await store.updateRecords(recordView('annual-flu-vaccine'));
  await store.updateRecords(recordView(ITEM_ID));

  expect(widgets.readSnapshot().recentView).toMatchObject({
    title: 'A sale does not end your lease',
    subtitle: 'Renting',
  });
});

test('both personal widgets hide the title and chapter of a sensitive item', async () => {
  const { store, widgets } = await openStore({
    actionEntries: [buildAction({ contentId: SENSITIVE_ITEM_ID })],
  });

  await store.updateRecords(recordView(SENSITIVE_ITEM_ID));

  expect(widgets.readSnapshot()).toMatchObject({
    nextStep: { title: 'A step on your list' },
    recentView: { title: 'Continue where you left off', subtitle: '' },
  });
});

test('a language switch translates the snapshot', async () => {
  const { store, widgets } = await openStore({ actionEntries: [buildAction()] });

  await store.updateSettings({ language: 'zh-Hans' });

  expect(widgets.readSnapshot()).toMatchObject({
    labels: { nextStepTitle: '我的下一步' },
    nextStep: { title: '房东卖房，你可以住到合同到期' },
  });
});

test('an import updates the snapshot', async () => {
  const { store, widgets } = await openStore();

  await store.updateRecords(importBackup(FULL_RECORDS, 'replace'));

  expect(widgets.readSnapshot().nextStep.id).toBe('action-1');
});

test('a failed snapshot write is repeated on foreground', async () => {
  const { store, widgets } = await openStore();
  jest.spyOn(widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('No container'));
  await store.updateRecords(recordView(ITEM_ID));

  await store.refreshDevice();

  expect(widgets.readSnapshot().recentView.id).toBe(ITEM_ID);
});
