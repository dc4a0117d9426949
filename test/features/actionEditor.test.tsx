import { screen } from '@testing-library/react-native';
import { buildAction, ITEM_ID, TOMORROW, YESTERDAY } from '../fixtures/records';
import { chooseReminderTime } from '../support/appActions';
import { enterText, launchApp, pressButton } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

const openEditor = fields =>
  launchApp({ url: 'app://action/action-1', actionEntries: [buildAction(fields)] });
const readAction = async services => (await readStoredRecords(services)).actionEntries[0];

test('an item that is already in the list opens its editor', async () => {
  await launchApp({
    url: `app://item/${ITEM_ID}`,
    actionEntries: [buildAction({ note: 'Call the buyer' })],
  });

  await pressButton('Edit action');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
});

test('saving closes the editor without a question', async () => {
  await openEditor();
  await enterText('Note', 'Call the buyer');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('deleting closes the editor despite unsaved changes', async () => {
  await openEditor();
  await enterText('Note', 'Call the buyer');

  await pressButton('Delete');
  await pressButton('Delete action');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('"Edit action" on the advice returns to the open editor and its draft', async () => {
  await openEditor();
  await enterText('Note', 'Draft');
  await pressButton(/Read the advice/);

  await pressButton('Edit action');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
});

test('a failed save is reported and keeps the typed note', async () => {
  const { storage } = await openEditor();
  await enterText('Note', 'Call the buyer');
  storage.remainingWriteCount = 0;

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
});

describe('closing with unsaved changes', () => {
  test('keeps them on "Keep editing"', async () => {
    await openEditor();
    await enterText('Note', 'Call the buyer');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
  });

  test('drops them on "Discard"', async () => {
    await openEditor({ note: 'Saved note' });
    await enterText('Note', 'Call the buyer');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Saved note')).toBeVisible();
  });
});

describe('the note', () => {
  test('counts an emoji as one character', async () => {
    await openEditor();

    await enterText('Note', '押金🏠');

    expect(screen.getByText('3 / 2000')).toBeVisible();
  });

  test('saves at exactly 2,000 characters', async () => {
    const services = await openEditor();

    await enterText('Note', '🏠'.repeat(2000));
    await pressButton('Save');

    expect((await readAction(services)).note).toBe('🏠'.repeat(2000));
  });

  test('blocks saving at 2,001 characters and is not truncated', async () => {
    await openEditor();

    await enterText('Note', '押'.repeat(2001));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Shorten the note to 2000 characters to save it.',
    );
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('押'.repeat(2001));
  });

  test('of an overdue action can be edited', async () => {
    const services = await openEditor({ reminderAt: YESTERDAY });

    await enterText('Note', 'Call the buyer');
    await pressButton('Save');

    expect(await readAction(services)).toMatchObject({
      note: 'Call the buyer',
      reminderAt: YESTERDAY,
    });
  });
});

describe('the reminder', () => {
  test('is rejected in the past', async () => {
    const services = await openEditor();

    await chooseReminderTime('09', '59');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That time has passed/);
    expect((await readAction(services)).reminderAt).toBeNull();
  });

  test('takes its day from the calendar and its time from the steppers', async () => {
    const services = await openEditor();
    await pressButton(/Choose date and time/);

    await pressButton('Next month');
    await pressButton('Monday, 1 February');
    await pressButton('Minute: decrease');
    await pressButton('Set for 1 Feb 11:55');
    await pressButton('Save');

    expect((await readAction(services)).reminderAt).toBe('2027-02-01T16:55:00.000Z');
  });

  test('cannot be set to hour 24', async () => {
    await openEditor();
    await pressButton(/Choose date and time/);

    await enterText('Hour', '24');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 00:00 to 23:59.');
  });

  test('is cancelled when it is removed', async () => {
    const { reminders } = await openEditor({ reminderAt: TOMORROW });

    await pressButton('Remove reminder');
    await pressButton('Save');

    expect(reminders.scheduled).toEqual([]);
  });

  test('requests permission when it is saved, not at launch', async () => {
    const { reminders } = await openEditor({ reminderAt: TOMORROW });
    expect(reminders.permissionRequestCount).toBe(0);

    await pressButton('Save');

    expect(reminders.permissionRequestCount).toBe(1);
  });

  test('is saved with the notice when the scheduler throws', async () => {
    const services = await openEditor();
    services.reminders.isSchedulingFailing = true;

    await pressButton('This evening');
    await pressButton('Save');

    expect(await readAction(services)).toMatchObject({
      reminderAt: '2027-01-08T23:00:00.000Z',
      notificationId: null,
    });
    expect(screen.getAllByText(/^Reminders are off/)[0]).toBeVisible();
  });
});
