import { createLibrary } from '@/domain/content/library';
import { createCardBlocks } from '@/domain/share/cardBlocks';
import { buildAction, buildRecords, YESTERDAY } from '../../fixtures/records';

function buildItem(id, sourceName) {
  return {
    type: 'item',
    id,
    title: `Title of ${id}`,
    body: 'Keep the [lease](app://item/term-lease).\n\n## Steps\n\n1. Copy it.\n\nThat is all.',
    cost: 'free',
    effort: '5 minutes',
    evidence: 'strong',
    conditions: 'Homes only.',
    links: [{ label: sourceName, url: 'https://example.org/' }],
  };
}

const ITEMS = ['Law A', 'Law A', 'Law B', 'Law C', 'Law D'].map((name, index) =>
  buildItem(`item-${index}`, name),
);
const [ITEM] = ITEMS;
const SCENARIO = {
  type: 'scenario',
  id: 'scenario',
  isEmergency: false,
  intro: 'Start here.',
  steps: [],
  phoneNumbers: [],
  itemIds: ['item-0', 'item-1'],
  links: [],
};
const STEP_FIELDS = {
  steps: ['Call\nGive the address.'],
  phoneNumbers: [{ number: '110', label: 'Police' }],
};
const EMERGENCY = { ...SCENARIO, ...STEP_FIELDS, isEmergency: true, warnings: ['Do not wait.'] };
const ARTICLE = {
  type: 'article',
  id: 'article',
  body: 'Lead.',
  itemIds: ['item-0', 'item-1'],
  links: [],
};
const RATINGS = { cost: 'free', evidence: 'strong' };
const DONE_RECORDS = buildRecords({
  actionEntries: [buildAction({ contentId: 'item-0', status: 'done', note: 'Copied twice' })],
});

const library = createLibrary(
  { chapters: [], items: ITEMS, scenarios: [], articles: [], terms: [] },
  'en',
);

function createBlocks(entry, records = null) {
  return createCardBlocks(library, entry, records);
}

function getExcerpt(note) {
  const records = buildRecords({ actionEntries: [buildAction({ contentId: 'item-0', note })] });
  return createBlocks(ITEM, records)[0].noteExcerpt;
}

test('an item has its full text without links, its facts, conditions and source names', () => {
  expect(createBlocks(ITEM)).toEqual([
    { type: 'lead', text: 'Keep the lease.' },
    { type: 'facts', cost: 'free', effort: '5 minutes', evidence: 'strong' },
    { type: 'heading', text: 'Steps' },
    { type: 'listItem', marker: '1.', text: 'Copy it.' },
    { type: 'paragraph', text: 'That is all.' },
    { type: 'section', name: 'conditions' },
    { type: 'paragraph', text: 'Homes only.' },
    { type: 'sources', names: ['Law A'], omittedCount: 0 },
  ]);
});

test('an item without links has no sources block', () => {
  expect(createBlocks({ ...ITEM, links: [] }).at(-1)).toEqual({
    type: 'paragraph',
    text: 'Homes only.',
  });
});

test('a scenario without steps numbers its items with their takeaways', () => {
  expect(createBlocks(SCENARIO)).toEqual([
    { type: 'lead', text: 'Start here.' },
    { type: 'section', name: 'items' },
    {
      type: 'step',
      header: { position: 1, title: 'Title of item-0', ratings: RATINGS },
      text: 'Keep the lease.',
    },
    {
      type: 'step',
      header: { position: 2, title: 'Title of item-1', ratings: RATINGS },
      text: 'Keep the lease.',
    },
    { type: 'sources', names: ['Law A'], omittedCount: 0 },
  ]);
});

test('a scenario with steps has its numbers, its steps and the titles of its items', () => {
  expect(createBlocks({ ...SCENARIO, ...STEP_FIELDS, itemIds: ['item-0'] })).toEqual([
    { type: 'phoneNumbers', phoneNumbers: [{ number: '110', label: 'Police' }] },
    { type: 'lead', text: 'Start here.' },
    { type: 'section', name: 'steps' },
    { type: 'step', header: { position: 1, title: 'Call' }, text: 'Give the address.' },
    { type: 'section', name: 'items' },
    { type: 'step', header: { position: 1, title: 'Title of item-0', ratings: RATINGS }, text: '' },
    { type: 'sources', names: ['Law A'], omittedCount: 0 },
  ]);
});

test('a scenario cites three distinct sources of its items and counts the others', () => {
  expect(createBlocks({ ...SCENARIO, itemIds: ITEMS.map(item => item.id) }).at(-1)).toEqual({
    type: 'sources',
    names: ['Law A', 'Law B', 'Law C'],
    omittedCount: 1,
  });
});

test('an emergency has its steps and warnings', () => {
  expect(createBlocks(EMERGENCY)).toEqual([
    { type: 'lead', text: 'Start here.' },
    { type: 'step', header: { position: 1, title: 'Call' }, text: 'Give the address.' },
    { type: 'section', name: 'warnings' },
    { type: 'warning', text: 'Do not wait.' },
    { type: 'sources', names: ['Law A'], omittedCount: 0 },
  ]);
});

describe('progress', () => {
  test('of an item is its status and note', () => {
    expect(createBlocks(ITEM, DONE_RECORDS)[0]).toEqual({
      type: 'progress',
      status: 'done',
      noteExcerpt: 'Copied twice',
    });
  });

  test.each([
    ['unlisted', []],
    ['read', [{ contentId: 'item-0', readAt: YESTERDAY }]],
  ])('of an item without an action can be %s', (status, readMarks) => {
    expect(createBlocks(ITEM, buildRecords({ readMarks }))[0]).toEqual({
      type: 'progress',
      status,
    });
  });

  test('of an article is its read mark and its count of done items', () => {
    expect(createBlocks(ARTICLE, DONE_RECORDS)[0]).toEqual({
      type: 'progress',
      status: 'unread',
      itemCounts: { doneCount: 1, totalCount: 2 },
    });
  });

  test('of a scenario is the status of each item in the list', () => {
    const steps = createBlocks(SCENARIO, DONE_RECORDS).filter(block => block.type === 'step');

    expect(steps.map(step => step.header.status)).toEqual(['done', undefined]);
  });

  test('of a scenario holds no note', () => {
    expect(JSON.stringify(createBlocks(SCENARIO, DONE_RECORDS))).not.toContain('Copied twice');
  });

  test('of an emergency is omitted even if records are given', () => {
    const blockTypes = createBlocks(EMERGENCY, DONE_RECORDS).map(block => block.type);

    expect(blockTypes).not.toContain('progress');
  });

  test('keeps a note of 80 code points whole', () => {
    expect(getExcerpt('🏠'.repeat(80))).toBe('🏠'.repeat(80));
  });

  test('ends a longer note with an ellipsis', () => {
    expect(getExcerpt('🏠'.repeat(81))).toBe(`${'🏠'.repeat(80)}…`);
  });

  test('joins the lines of a note', () => {
    expect(getExcerpt(' Call\n\n\nthe agent\n')).toBe('Call the agent');
  });
});
