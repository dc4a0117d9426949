import { screen } from '@testing-library/react-native';
import { buildAction, buildBackupText, FULL_RECORDS, NOW } from '../fixtures/records';
import { confirmClearAll } from '../support/appActions';
import { enterText, launchApp, pressButton, renderApp } from '../support/renderApp';
import { createSeededServices } from '../support/seededServices';

async function openSettings(storedData) {
  const services = await launchApp(storedData);
  await pressButton('Settings');
  return services;
}

describe('export', () => {
  test('shows when a backup was last shared', async () => {
    await openSettings();

    await pressButton(/Export a backup/);

    expect(screen.getByText('Last exported 8 Jan 2027')).toBeVisible();
  });

  test('treats a cancelled share sheet as neither an export nor an error', async () => {
    const { sharing } = await openSettings();
    sharing.shareFiles.mockResolvedValue('cancelled');

    await pressButton(/Export a backup/);

    expect(screen.getByText('Not exported yet')).toBeVisible();
    expect(screen.queryByText(/could not/)).toBeNull();
  });

  test('reports a failed share sheet', async () => {
    const { sharing } = await openSettings();
    sharing.shareFiles.mockRejectedValue(new Error('No activity'));

    await pressButton(/Export a backup/);

    expect(screen.getByText(/^The backup could not be exported/)).toBeOnTheScreen();
  });

  test('is refused while a collection is unreadable', async () => {
    const services = await createSeededServices(FULL_RECORDS);
    services.storage.unreadableKeys.add('v1:favorites');
    await renderApp(services);
    await pressButton('Settings');

    await pressButton(/Export a backup/);

    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });
});

describe('import', () => {
  test('previews the counts in the backup and on the device', async () => {
    const { files } = await openSettings();
    files.setPickedText(buildBackupText(FULL_RECORDS));

    await pressButton(/Import a backup/);

    expect(screen.getByLabelText('Actions, Backup 1, This device 0')).toBeVisible();
  });

  test('counts the dropped records in its summary', async () => {
    const { files } = await openSettings();
    files.setPickedText(
      buildBackupText({ actionEntries: [buildAction({ contentId: 'removed-item' })] }),
    );

    await pressButton(/Import a backup/);
    await pressButton('Merge records');

    expect(screen.getByText(/^1 record was left out/)).toBeVisible();
  });

  test('by merge brings back an action that was deleted after the export', async () => {
    const { files } = await launchApp({ ...FULL_RECORDS, url: 'app://action/action-1' });
    files.setPickedText(buildBackupText(FULL_RECORDS));
    await pressButton('Delete');
    await pressButton('Delete action');

    await pressButton('Settings');
    await pressButton(/Import a backup/);
    await pressButton('Merge records');
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByText('Call the buyer')).toBeVisible();
  });

  test('on a new phone requests permission, so that its reminders are scheduled', async () => {
    const { files, reminders } = await openSettings();
    files.setPickedText(buildBackupText(FULL_RECORDS));
    reminders.permissionStatus = 'denied';
    reminders.requestPermission = async () => (reminders.permissionStatus = 'granted');

    await pressButton(/Import a backup/);
    await pressButton('Merge records');

    expect(await reminders.getScheduledIds()).toEqual(['action-1']);
  });

  test("warns before a merge leaves out the backup's note for a newer local action", async () => {
    const { files } = await openSettings({ actionEntries: [buildAction({ updatedAt: NOW })] });
    files.setPickedText(buildBackupText(FULL_RECORDS));

    await pressButton(/Import a backup/);

    expect(screen.getByText(/^1 action is newer on this device/)).toBeVisible();
  });

  test('reports a failed write in place of a summary', async () => {
    const { files, storage } = await openSettings();
    files.setPickedText(buildBackupText(FULL_RECORDS));
    storage.remainingWriteCount = 0;

    await pressButton(/Import a backup/);
    await pressButton('Merge records');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The import could not be saved. Your records are unchanged.',
    );
  });

  test('shows no error when the picker is cancelled', async () => {
    await openSettings();

    await pressButton(/Import a backup/);

    expect(screen.queryByText(/could not|not a valid/)).toBeNull();
  });

  test('refuses a file over 16 MB before reading it', async () => {
    const { files } = await openSettings();
    files.pickedFile = { byteCount: 16 * 1024 * 1024 + 1, readText: jest.fn() };

    await pressButton(/Import a backup/);

    expect(screen.getByText(/^It is larger than 16 MB/)).toBeVisible();
    expect(files.pickedFile.readText).not.toHaveBeenCalled();
  });

  test('refuses a file that is not text', async () => {
    const { files } = await openSettings();
    files.pickedFile = {
      byteCount: 100,
      readText: () => Promise.reject(new Error('Invalid UTF-8')),
    };

    await pressButton(/Import a backup/);

    expect(screen.getByText(/^It is not a JSON text file/)).toBeVisible();
  });
});

describe('clear all', () => {
  test.each([
    ['DELET', true],
    [' delete ', false],
  ])('after typing "%s" has disabled=%s', async (text, isDisabled) => {
    await openSettings();
    await pressButton('Clear all personal data');

    await enterText('Type DELETE to confirm', text);

    expect(
      screen.getByRole('button', { name: 'Clear everything', disabled: isDisabled }),
    ).toBeVisible();
  });

  test("takes its confirmation word in the reader's language", async () => {
    await launchApp({ settings: { language: 'zh-Hant' } });
    await pressButton('設定');
    await pressButton('清除全部個人資料');

    await enterText('輸入「刪除」以確認', '刪除');

    expect(screen.getByRole('button', { name: '全部清除' })).toBeEnabled();
  });

  test('returns to the language picker', async () => {
    await openSettings(FULL_RECORDS);

    await confirmClearAll();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  });
});
