import { screen } from '@testing-library/react-native';
import { getTitle, matchTitle } from '../fixtures/content';
import { buildAction, ITEM_ID } from '../fixtures/records';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  runAndFlush,
  setWindowWidth,
} from '../support/renderApp';

async function selectChapterItem() {
  setWindowWidth(1180);
  const services = await launchApp();
  await pressControl('tab', 'Chapters');
  await pressButton('Housing');
  await pressButton('Renting');
  await pressButton(matchTitle(ITEM_ID));
  return services;
}

async function enterUnsavedNote() {
  setWindowWidth(1180);
  await launchApp({
    actionEntries: [buildAction(), buildAction({ id: 'b', contentId: 'annual-flu-vaccine' })],
  });
  await pressControl('tab', 'My list');
  await pressButton(matchTitle(ITEM_ID));
  await enterText('Note', 'Unsaved');
}

test('an item opens beside its chapter', async () => {
  await selectChapterItem();

  expect(screen.getByRole('heading', { name: getTitle(ITEM_ID) })).toBeVisible();
  expect(screen.getByRole('button', { name: matchTitle(ITEM_ID) })).toBeSelected();
});

test('the selected item stays open when the window narrows', async () => {
  await selectChapterItem();

  setWindowWidth(500);

  expect(screen.getByRole('heading', { name: getTitle(ITEM_ID) })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Renting' })).toBeNull();
});

test("Android's Back uncovers the list in a narrowed window", async () => {
  const { device } = await selectChapterItem();
  setWindowWidth(500);

  await runAndFlush(() => device.emitBackPress());

  expect(screen.getByRole('heading', { name: 'Renting' })).toBeVisible();
});

describe('an unsaved note in the detail pane', () => {
  test('survives a narrowing window', async () => {
    await enterUnsavedNote();

    setWindowWidth(500);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('survives ticking its action in the list', async () => {
    await enterUnsavedNote();

    await pressControl('checkbox', matchTitle(ITEM_ID));

    expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('is not replaced by another action without a question', async () => {
    await enterUnsavedNote();

    await pressButton(matchTitle('annual-flu-vaccine'));

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('appears in the list once it is saved', async () => {
    await enterUnsavedNote();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: matchTitle(ITEM_ID) })).toHaveTextContent(/Unsaved/);
  });
});
