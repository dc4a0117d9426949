import { screen } from '@testing-library/react-native';
import { FULL_RECORDS, TOMORROW } from '../fixtures/records';
import { confirmClearAll } from '../support/appActions';
import { launchApp, pressButton, pressControl } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

test('check 9: export, clear all and import with Replace restores records and reminders', async () => {
  const services = await launchApp(FULL_RECORDS);
  await pressButton('Settings');
  await pressButton(/Export a backup/);
  const [[sharedUri]] = services.sharing.shareFiles.mock.lastCall;
  services.files.setPickedText(services.files.textByUri.get(sharedUri));
  await confirmClearAll();
  await pressButton('Continue');

  await pressButton('Settings');
  await pressButton(/Import a backup/);
  await pressControl('radio', /Replace/);
  await pressButton('Replace my records');

  expect(await readStoredRecords(services)).toEqual(FULL_RECORDS);
  expect(services.reminders.scheduled).toMatchObject([
    { entryId: 'action-1', fireAt: new Date(TOMORROW) },
  ]);
});

test('check 10: importing a random JSON file shows the error and changes nothing', async () => {
  const services = await launchApp(FULL_RECORDS);
  services.files.setPickedText('{"hello":1}');

  await pressButton('Settings');
  await pressButton(/Import a backup/);

  expect(screen.getByText('This file is not a valid backup')).toBeVisible();
  expect(await readStoredRecords(services)).toEqual(FULL_RECORDS);
});
