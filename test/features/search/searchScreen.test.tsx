import { screen } from '@testing-library/react-native';
import { getTitle, matchTitle } from '../../fixtures/content';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  setWindowWidth,
} from '../../support/renderApp';

const FIELD_LABEL = 'Search the handbook';
const DEPOSIT_ID = 'rental-deposit-terms';

async function openSearch(query = '') {
  await launchApp();
  await pressButton('Search');
  await enterText(FIELD_LABEL, query);
}

async function selectFilters(chipLabel, ...optionLabels) {
  await pressButton(chipLabel);
  for (const optionLabel of optionLabels) {
    await pressControl('checkbox', optionLabel);
  }
  await pressButton(/^(Show \d+ results?|Done)$/);
}

test('common situations are suggested before typing', async () => {
  await openSearch();

  await pressButton(matchTitle('scenario-cannot-sleep'));

  expect(screen.getByRole('heading', { name: getTitle('scenario-cannot-sleep') })).toBeVisible();
});

test('a result is labelled with its type and topic', async () => {
  await openSearch('landlord deposit');

  expect(screen.getByRole('button', { name: matchTitle(DEPOSIT_ID) })).toHaveTextContent(
    /^Advice · Housing and transport/,
  );
});

test('an emergency result names its phone number on the danger fill', async () => {
  await openSearch('slurred speech');

  const row = screen.getByRole('button', { name: matchTitle('scenario-stroke') });
  expect(row).toHaveTextContent(/Emergency · Ambulance 120/);
  expect(row).toHaveStyle({ backgroundColor: '#FEF2F2' });
});

test('the query is still there after reading a result', async () => {
  await openSearch('landlord deposit');

  await pressButton(matchTitle(DEPOSIT_ID));
  await pressButton('Back');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('landlord deposit');
});

test('a result opens beside the list on a tablet', async () => {
  setWindowWidth(1180);
  await openSearch('landlord deposit');

  await pressButton(matchTitle(DEPOSIT_ID));

  expect(screen.getByRole('heading', { name: getTitle(DEPOSIT_ID) })).toBeVisible();
  expect(screen.getByRole('button', { name: matchTitle(DEPOSIT_ID) })).toBeSelected();
});

test('the field never rewrites what was typed', async () => {
  const query = ` ＤＥＰＯＳＩＴ 押ya'j${'!'.repeat(200)}`;

  await openSearch(query);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('value', query);
});

test('clearing the query brings back the suggestions', async () => {
  await openSearch('deposit');

  await pressButton('Clear search');

  expect(screen.getByRole('heading', { name: 'Common situations' })).toBeVisible();
});

test('a filter alone lists its entries', async () => {
  await openSearch();

  await selectFilters('Topic', 'Housing and transport');

  expect(screen.getByRole('button', { name: matchTitle(DEPOSIT_ID) })).toBeVisible();
});

test('a chip summarizes several selected values', async () => {
  await openSearch();

  await selectFilters('Cost', 'Low', 'Free');

  expect(screen.getByRole('button', { name: 'Cost: Free +1' })).toBeSelected();
});

test('Reset clears only the filter of its sheet', async () => {
  await openSearch();
  await selectFilters('Cost', 'Free');
  await selectFilters('Evidence', 'Strong');

  await pressButton('Cost: Free');
  await pressButton('Reset');
  await pressButton(/^Show \d+ results$/);

  expect(screen.getByRole('button', { name: 'Cost' })).not.toBeSelected();
  expect(screen.getByRole('button', { name: 'Evidence: Strong' })).toBeSelected();
});

test('"No matches" has a button that clears the filters and keeps the query', async () => {
  await openSearch('melatonin');
  await selectFilters('Topic', 'Work and study');
  expect(screen.getByRole('heading', { name: 'No matches' })).toBeVisible();

  await pressButton('Clear filters');

  expect(screen.getByRole('button', { name: matchTitle('melatonin-limits') })).toBeVisible();
});

test('"No matches" links to the emergencies', async () => {
  await openSearch('qzxv');

  await pressButton('In danger now? See emergencies');

  expect(screen.getByRole('button', { name: /120/ })).toBeVisible();
});

test('results follow a language switch', async () => {
  await openSearch('deposit');
  await pressButton('Back');
  await pressButton('Settings');
  await pressControl('radio', '繁體中文');
  await pressButton('返回');

  await pressButton('搜尋');
  await enterText('搜尋全部內容', '押金');

  expect(screen.getByText(getTitle(DEPOSIT_ID, 'zh-Hant'))).toBeVisible();
});
