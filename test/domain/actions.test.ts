import { getDueActions } from '@/domain/actions/queries';
import { getQuickTimes } from '@/domain/actions/reminders';
import {
  addActions,
  editAction,
  removeUneditedActions,
  restoreAction,
} from '@/domain/actions/updates';
import { library } from '../fixtures/content';
import { buildAction, buildRecords, ITEM_ID, NOW, TOMORROW, YESTERDAY } from '../fixtures/records';

const applyUpdate = (update, actionEntries) =>
  update(buildRecords({ actionEntries }), { library, now: NOW, createId: () => 'new' })
    .actionEntries;

test.each(['scenario-stroke', 'scenario-renting-a-home', 'term-aed', 'unknown'])(
  '%s cannot become an action',
  contentId => {
    expect(applyUpdate(addActions([{ contentId }]), [])).toEqual([]);
  },
);

test('an item has at most one action', () => {
  expect(applyUpdate(addActions([{ contentId: ITEM_ID }]), [buildAction()])).toEqual([
    buildAction(),
  ]);
});

test('an edit sets updatedAt', () => {
  expect(applyUpdate(editAction('action-1', { status: 'doing' }), [buildAction()])).toMatchObject([
    { updatedAt: NOW },
  ]);
});

test('a deleted action is not restored over a newer one for its item', () => {
  expect(applyUpdate(restoreAction(buildAction()), [buildAction({ id: 'newer' })])).toMatchObject([
    { id: 'newer' },
  ]);
});

test('undoing an addition keeps an action that has been edited since', () => {
  const editedEntry = buildAction({ note: 'Call the buyer', updatedAt: NOW });

  expect(applyUpdate(removeUneditedActions([ITEM_ID]), [editedEntry])).toEqual([editedEntry]);
});

test('due order is by reminder, then doing, then creation', () => {
  const entries = [
    buildAction({ id: 'newer', createdAt: NOW }),
    buildAction({ id: 'older' }),
    buildAction({ id: 'doing', status: 'doing', createdAt: NOW }),
    buildAction({ id: 'tomorrow', status: 'doing', reminderAt: TOMORROW }),
    buildAction({ id: 'overdue', reminderAt: YESTERDAY }),
  ];

  expect(getDueActions(entries).map(entry => entry.id)).toEqual([
    'overdue',
    'tomorrow',
    'doing',
    'older',
    'newer',
  ]);
});

test('"This evening" is not offered from 18:00', () => {
  expect(getQuickTimes(new Date('2027-01-08T18:00')).map(time => time.key)).toEqual([
    'tomorrow',
    'saturday',
    'nextWeek',
    'nextMonth',
  ]);
});
