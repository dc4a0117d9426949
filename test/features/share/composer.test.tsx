import { screen, within } from '@testing-library/react-native';
import { buildAction, ITEM_ID } from '../../fixtures/records';
import { launchApp, pressButton, pressControl } from '../../support/renderApp';
import { getPreviewPages, layOutComposer, openComposer, toggleOption } from './composerActions';

const RECORDS = { actionEntries: [buildAction({ status: 'doing', note: 'Ask the agent' })] };

test('saving and sharing are disabled until the card has been measured', async () => {
  await launchApp({ url: `app://item/${ITEM_ID}` });

  await pressButton('Share');

  expect(screen.getByText('Preparing the preview…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('the card of an item has its topic, title, facts, conditions, sources, mark and disclaimer', async () => {
  await openComposer(ITEM_ID);

  const card = within(getPreviewPages()[0]);
  const expectedTexts = [
    'Housing and transport · Renting',
    'A sale does not end your lease',
    'Free',
    '10 minutes',
    'Strong',
    'When it applies',
    /^Civil Code, article 725/,
    'Pocketwise',
    /^General information\. Not diagnosis/,
  ];
  expect(expectedTexts.filter(text => !card.queryByText(text))).toEqual([]);
});

test('no text on a card follows the system font scale', async () => {
  await openComposer(ITEM_ID);

  const texts = within(getPreviewPages()[0]).getAllByText(/./, { includeHiddenElements: true });

  expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test.each([
  ['en', 'Split into pages', /^Mainland China · updated \d+ \w+ \d{4}$/],
  ['zh-Hans', '自动分页', /^适用于中国大陆 · \d{4}年/],
  ['zh-Hant', '自動分頁', /^適用於中國大陸 · \d{4}年/],
])(
  'every page of mainland content has the region and date in %s',
  async (language, optionName, notice) => {
    await openComposer(ITEM_ID, { settings: { language } });

    await toggleOption(optionName);

    expect(getPreviewPages().map(page => within(page).queryAllByText(notice).length)).toEqual([
      1, 1,
    ]);
  },
);

test('general content has a date and no region notice', async () => {
  await openComposer('save-knocked-out-tooth');

  expect(screen.getByText(/^Updated \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Mainland China/)).toBeNull();
});

test('choosing a colour scheme recolours the card', async () => {
  await openComposer(ITEM_ID);

  await pressControl('radio', 'Paper');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Paper');
  expect(screen.getByText('When it applies')).toHaveStyle({ color: '#87481C' });
});

test('a card taller than 8,000 px is paginated with a note', async () => {
  await openComposer('article-life-of-a-lease', { partHeight: 150 });

  expect(
    screen.getByText(
      `Too long for one image, so it is split into ${getPreviewPages().length} pages.`,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Split into pages', checked: true })).toBeDisabled();
});

test('progress adds the status and note of an item', async () => {
  await openComposer(ITEM_ID, RECORDS);

  await toggleOption('Include my progress');

  expect(screen.getByText('Doing')).toBeOnTheScreen();
  expect(screen.getByText('Ask the agent')).toBeOnTheScreen();
});

test('progress adds the statuses of the items of a scenario', async () => {
  await openComposer('scenario-renting-a-home', {
    actionEntries: [buildAction({ contentId: 'verify-landlord-ownership', status: 'paused' })],
  });
  expect(screen.queryByText('Paused')).toBeNull();

  await toggleOption('Include my progress');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('turning progress off removes the note again', async () => {
  await openComposer(ITEM_ID, RECORDS);
  await toggleOption('Include my progress');

  await toggleOption('Include my progress');

  expect(screen.queryByText('Ask the agent')).toBeNull();
});

test('progress is off each time the composer opens', async () => {
  await openComposer(ITEM_ID, RECORDS);
  await toggleOption('Include my progress');

  await pressButton('Close');
  await pressButton('Share');
  await layOutComposer();

  expect(screen.getByRole('switch', { name: 'Include my progress' })).not.toBeChecked();
  expect(screen.queryByText('Ask the agent')).toBeNull();
});

describe('for an emergency', () => {
  beforeEach(() => openComposer('scenario-stroke'));

  test('the card opens with the banner and the number', () => {
    const [banner, number] = within(getPreviewPages()[0]).getAllByText(/./);

    expect(banner).toHaveTextContent('Contact local emergency services first');
    expect(number).toHaveTextContent('Call 120');
  });

  test('every page has the number', async () => {
    await toggleOption('Split into pages');

    expect(getPreviewPages().length).toBeGreaterThan(1);
    expect(
      getPreviewPages().filter(page => !within(page).queryByText(/^Call 120( · Mainland China)?$/)),
    ).toEqual([]);
  });

  test('there is no progress option', () => {
    expect(screen.queryByRole('switch', { name: 'Include my progress' })).toBeNull();
  });
});
