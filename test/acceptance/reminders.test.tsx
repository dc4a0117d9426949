import { screen } from '@testing-library/react-native';
import { ITEM_ID } from '../fixtures/records';
import { chooseReminderTime } from '../support/appActions';
import { launchApp, pressButton, pressControl, runAndFlush } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

async function openEditorOfNewAction() {
  const services = await launchApp({ url: `app://item/${ITEM_ID}` });
  await pressButton('Add to my list');
  await pressButton('Set reminder');
  return services;
}

test('check 3: a reminder two minutes ahead fires, and pressing it opens the editor', async () => {
  const { reminders } = await openEditorOfNewAction();
  await pressControl('radio', 'Doing');
  await chooseReminderTime('10', '02');
  await pressButton('Save');

  reminders.advanceTime(2 * 60_000);
  const [notification] = reminders.delivered;
  await runAndFlush(() => reminders.pressNotification(notification.entryId));

  expect(notification.title).toBe('A sale does not end your lease');
  expect(screen.getByRole('radio', { name: 'Doing' })).toBeChecked();
});

test('check 4: with notifications denied, the entry saves and the notice shows', async () => {
  const services = await openEditorOfNewAction();
  services.reminders.permissionStatus = 'denied';

  await pressButton('Tomorrow');
  await pressButton('Save');

  expect((await readStoredRecords(services)).actionEntries).toMatchObject([
    { reminderAt: '2027-01-09T14:00:00.000Z', notificationId: null },
  ]);
  expect(screen.getByText('Reminders are off — enable in system settings')).toBeOnTheScreen();
});
