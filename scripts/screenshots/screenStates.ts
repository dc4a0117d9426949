import type { ParseKeys } from 'i18next';
import type { Driver } from './createDriver';

export interface ScreenState {
  name: string;
  /** Preview query parameters. */
  query?: string;
  /** The string keys of the tab and buttons to press, in order. */
  presses?: ParseKeys[];
  prepare?(driver: Driver): Promise<unknown>;
}

const ITEM = 'link=app://item/calculate-severance-pay';
const EDITOR = 'sample&link=app://action/sample-verify-landlord-ownership';
const SCENARIO = 'sample&link=app://item/scenario-renting-a-home';
const STROKE = 'link=app://item/scenario-stroke';
const FAVORITES: ParseKeys[] = ['tabs.myList', 'favorites.segment'];
const GROUPS: ParseKeys[] = [...FAVORITES, 'favorites.manageGroups'];

const scrollDown =
  (distance: number) =>
  async ({ page }: Driver) => {
    await page.mouse.move(300, 290);
    await page.mouse.wheel(0, distance);
  };
const enterText =
  (text: string) =>
  ({ page }: Driver) =>
    page.locator('input, textarea').last().fill(text);

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'language-picker',
    presses: ['settings.title', 'settings.clearAll'],
    prepare: async driver => {
      await enterText(driver.t('settings.clearAllWord'))(driver);
      await driver.pressControl('settings.clearAllConfirm');
    },
  },
  { name: 'launch', query: 'slow' },
  { name: 'home-empty' },
  { name: 'home', query: 'sample' },
  { name: 'home-end', query: 'sample', prepare: scrollDown(9000) },
  { name: 'home-read-error', query: 'sample&fail=read' },
  { name: 'topic', query: 'sample', presses: ['topics.housing'] },
  { name: 'chapters', query: 'sample', presses: ['tabs.chapters'] },
  {
    name: 'chapter',
    query: 'sample',
    presses: ['tabs.chapters'],
    prepare: ({ pressEntry }) => pressEntry('chapter-first-aid'),
  },
  {
    name: 'chapter-selection',
    query: 'sample',
    presses: ['tabs.chapters'],
    prepare: async ({ pressEntry }) => {
      await pressEntry('chapter-first-aid');
      await pressEntry('cpr-and-aed');
    },
  },
  { name: 'articles', presses: ['tabs.chapters', 'chapters.articles'] },
  { name: 'glossary', presses: ['tabs.chapters', 'chapters.glossary'] },
  { name: 'item', query: ITEM },
  { name: 'item-end', query: ITEM, prepare: scrollDown(9000) },
  { name: 'item-added', query: ITEM, presses: ['actions.add'] },
  { name: 'item-save-error', query: `${ITEM}&fail=write`, presses: ['actions.add'] },
  { name: 'evidence-sheet', query: ITEM, presses: ['content.evidence'] },
  { name: 'reading-options', query: ITEM, presses: ['reader.readingOptions'] },
  {
    name: 'term-sheet',
    query: 'link=app://item/cpr-and-aed',
    prepare: ({ page }) => page.getByRole('link').first().click(),
  },
  {
    name: 'link-dialog',
    query: ITEM,
    prepare: ({ page }) => page.getByRole('link').last().click(),
  },
  {
    name: 'link-offline',
    query: `${ITEM}&offline`,
    prepare: ({ page }) => page.getByRole('link').last().click(),
  },
  { name: 'group-picker', query: `${ITEM}&sample`, presses: ['favorites.add'] },
  {
    name: 'group-name-error',
    query: ITEM,
    presses: ['favorites.add', 'favorites.newGroup', 'favorites.create'],
  },
  { name: 'article', query: 'link=app://item/article-life-of-a-lease' },
  { name: 'term', query: 'link=app://item/term-severance-pay' },
  { name: 'scenarios', query: 'sample', presses: ['tabs.scenarios'] },
  { name: 'scenario', query: SCENARIO },
  { name: 'scenario-end', query: SCENARIO, prepare: scrollDown(9000) },
  { name: 'scenario-with-call', query: 'link=app://item/scenario-just-been-scammed' },
  { name: 'plan-date', query: SCENARIO, presses: ['plan.title'] },
  {
    name: 'plan-steps',
    query: SCENARIO,
    presses: ['plan.title'],
    prepare: ({ page }) => page.getByText('15', { exact: true }).click(),
  },
  { name: 'emergencies', query: 'link=app://emergency' },
  { name: 'emergency', query: STROKE },
  { name: 'emergency-end', query: STROKE, prepare: scrollDown(9000) },
  {
    name: 'emergency-pacer',
    query: 'link=app://item/scenario-cardiac-arrest',
    presses: ['emergency.startPacer'],
  },
  { name: 'emergency-no-dialer', query: `${STROKE}&deny=calls`, presses: ['emergency.call'] },
  { name: 'search-empty', presses: ['common.search'] },
  { name: 'search', query: 'sample', presses: ['common.search'], prepare: enterText('租房') },
  { name: 'search-emergency', presses: ['common.search'], prepare: enterText('中风') },
  { name: 'search-no-matches', presses: ['common.search'], prepare: enterText('qzxv') },
  { name: 'search-filter', presses: ['common.search', 'content.cost'] },
  { name: 'actions-empty', presses: ['tabs.myList'] },
  { name: 'actions', query: 'sample', presses: ['tabs.myList'] },
  {
    name: 'actions-selection',
    query: 'sample',
    presses: ['tabs.myList'],
    prepare: ({ pressEntry }) => pressEntry('cancel-unused-auto-renewals'),
  },
  { name: 'actions-inexact', query: 'sample&deny=exactAlarms', presses: ['tabs.myList'] },
  { name: 'editor', query: EDITOR },
  { name: 'editor-denied', query: `${EDITOR}&deny=notifications` },
  { name: 'editor-denied-toast', query: `${EDITOR}&deny=notifications`, presses: ['common.save'] },
  { name: 'editor-picker', query: EDITOR, presses: ['reminders.remove', 'reminders.choose'] },
  { name: 'editor-note-error', query: EDITOR, prepare: enterText('note '.repeat(401)) },
  { name: 'editor-discard', query: EDITOR, presses: ['reminders.remove', 'common.close'] },
  { name: 'editor-saving', query: `${EDITOR}&slow`, presses: ['common.save'] },
  { name: 'editor-delete', query: EDITOR, presses: ['common.delete'] },
  { name: 'favorites-empty', presses: FAVORITES },
  { name: 'favorites', query: 'sample', presses: FAVORITES },
  { name: 'groups-empty', presses: GROUPS },
  { name: 'groups', query: 'sample', presses: GROUPS },
  { name: 'group-editor', query: 'sample', presses: [...GROUPS, 'favorites.editGroup'] },
  { name: 'group-delete', query: 'sample', presses: [...GROUPS, 'favorites.deleteGroup'] },
  { name: 'share', query: ITEM, presses: ['common.share'] },
  {
    name: 'share-pages',
    query: 'link=app://item/article-life-of-a-lease',
    presses: ['common.share'],
    prepare: ({ page }) => page.getByRole('switch').first().click(),
  },
  {
    name: 'share-denied',
    query: `${ITEM}&deny=photos`,
    presses: ['common.share', 'share.save'],
    prepare: ({ page, t }) => page.getByText(t('share.photosDenied')).waitFor(),
  },
  {
    name: 'share-error',
    query: `${ITEM}&fail=share`,
    presses: ['common.share', 'share.save'],
    prepare: ({ page, t }) => page.getByText(t('share.saveFailed')).waitFor(),
  },
  { name: 'settings', presses: ['settings.title'] },
  { name: 'about', presses: ['settings.title', 'settings.aboutRow'] },
  { name: 'clear-all', presses: ['settings.title', 'settings.clearAll'] },
  {
    name: 'import-reading',
    presses: ['settings.title'],
    prepare: ({ page, pressControl }) =>
      Promise.all([page.waitForEvent('filechooser'), pressControl('backup.import')]),
  },
  {
    name: 'import-error',
    presses: ['settings.title'],
    prepare: ({ importFile }) => importFile('{"hello":1}'),
  },
  {
    name: 'import-preview',
    presses: ['settings.title'],
    prepare: driver => driver.importFile(driver.sampleBackupText),
  },
  {
    name: 'import-summary',
    presses: ['settings.title'],
    prepare: async driver => {
      await driver.importFile(driver.sampleBackupText.replace('"cpr-and-aed"', '"removed-item"'));
      await driver.pressControl('backup.mergeConfirm');
    },
  },
];
