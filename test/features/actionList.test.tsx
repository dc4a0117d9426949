import { fireEvent, screen } from '@testing-library/react-native';
import { getTitle, matchTitle } from '../fixtures/content';
import { buildAction, ITEM_ID, TOMORROW, YESTERDAY } from '../fixtures/records';
import { getHeadings } from '../support/appActions';
import { launchApp, pressButton, pressControl, runAndFlush } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

async function openActionList(actionEntries) {
  const services = await launchApp({ actionEntries });
  await pressControl('tab', 'My list');
  return services;
}

function deleteWithScreenReader() {
  const row = screen.getByRole('button', { name: matchTitle(ITEM_ID) });
  return runAndFlush(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

test('an empty list says how to fill it', async () => {
  await openActionList([]);

  expect(screen.getByText('Nothing here yet — add from any advice')).toBeVisible();
});

test('actions are in sections by reminder time, with done ones last', async () => {
  await openActionList([
    buildAction({
      id: 'a',
      contentId: 'rental-deposit-terms',
      status: 'done',
      reminderAt: YESTERDAY,
    }),
    buildAction({ id: 'b', contentId: 'pay-rent-to-landlord' }),
    buildAction({ id: 'c', contentId: 'annual-flu-vaccine', reminderAt: TOMORROW }),
    buildAction({
      id: 'd',
      contentId: 'replace-gas-hoses',
      reminderAt: '2027-01-09T04:59:00.000Z',
    }),
    buildAction({ id: 'e', reminderAt: YESTERDAY }),
  ]);

  expect(getHeadings()).toEqual([
    'My list',
    'Overdue',
    'Today',
    'Upcoming',
    'No date',
    'Completed',
  ]);
});

test('the count strip filters by status', async () => {
  await openActionList([
    buildAction(),
    buildAction({ id: 'b', contentId: 'annual-flu-vaccine', status: 'paused' }),
  ]);

  await pressButton('Paused, 1');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(
    `Done: ${getTitle('annual-flu-vaccine')}`,
  );
});

test('ticking an action completes it', async () => {
  const services = await openActionList([buildAction()]);

  await pressControl('checkbox', matchTitle(ITEM_ID));

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([{ status: 'done' }]);
});

test('a double tap does not complete the row that moves under the finger', async () => {
  const services = await openActionList([
    buildAction(),
    buildAction({ id: 'b', contentId: 'annual-flu-vaccine' }),
  ]);

  await pressControl('checkbox', matchTitle(ITEM_ID));
  services.clock.advanceTime(250);
  await pressControl('checkbox', matchTitle('annual-flu-vaccine'));

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([
    { status: 'done' },
    { status: 'todo' },
  ]);
});

test('Undo after a tick restores the earlier status', async () => {
  const services = await openActionList([buildAction({ status: 'doing' })]);
  await pressControl('checkbox', matchTitle(ITEM_ID));

  await pressButton('Undo');

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([{ status: 'doing' }]);
});

test('a screen reader can delete an action without swiping', async () => {
  const services = await openActionList([buildAction()]);

  await deleteWithScreenReader();

  expect((await readStoredRecords(services)).actionEntries).toEqual([]);
});

test('Undo after a deletion restores the note and the reminder', async () => {
  const entry = buildAction({
    note: 'Call the buyer',
    reminderAt: TOMORROW,
    notificationId: 'action-1',
  });
  const services = await openActionList([entry]);
  await deleteWithScreenReader();

  await pressButton('Undo');

  expect((await readStoredRecords(services)).actionEntries).toEqual([entry]);
  expect(await services.reminders.getScheduledIds()).toEqual(['action-1']);
});

test.each([
  ['permissionStatus', 'openNotificationSettings'],
  ['exactAlarmStatus', 'openExactAlarmSettings'],
])('a denied %s shows a shortcut that calls %s', async (statusName, expectedMethod) => {
  const { device, reminders, systemSettings } = await openActionList([
    buildAction({ reminderAt: TOMORROW }),
  ]);
  reminders[statusName] = 'denied';
  await runAndFlush(() => device.emitLifecycleEvent('foreground'));

  await pressButton('Open settings');

  expect(systemSettings[expectedMethod]).toHaveBeenCalledTimes(1);
});
