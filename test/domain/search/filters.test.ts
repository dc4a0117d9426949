import { buildEmergency, buildIndex, buildItem, buildScenario, searchIds } from './fixtures';

const index = buildIndex([
  buildItem('free-housing', { title: 'Lease deposit' }),
  buildItem('low-housing', { title: 'Lease', cost: 'low', evidence: 'limited' }),
  buildItem('high-work', {
    title: 'Stroke',
    keywords: ['stroke leave'],
    chapterId: 'work',
    cost: 'high',
  }),
  buildScenario('scenario', { theme: 'work', itemIds: ['free-housing', 'low-housing'] }),
  buildEmergency('emergency', { keywords: ['stroke'], intro: 'Bring the lease.' }),
  { id: 'article', type: 'article', topic: 'housing', title: '', body: 'Sublet', keywords: [] },
  {
    id: 'term',
    type: 'term',
    term: 'Sublet',
    definition: '',
    aliases: [],
    keywords: [],
    itemIds: ['free-housing'],
  },
]);

test('a blank query without filters has no results', () => {
  expect(searchIds(index, '  ')).toEqual([]);
});

test('articles and terms are searched', () => {
  expect(searchIds(index, 'sublet')).toEqual(['term', 'article']);
});

test('a topic alone lists its entries of every type', () => {
  expect(searchIds(index, '', { topics: ['housing'] })).toEqual([
    'free-housing',
    'low-housing',
    'article',
    'term',
  ]);
});

test("a scenario's theme is its topic", () => {
  expect(searchIds(index, '', { topics: ['work'] })).toEqual(['high-work', 'scenario']);
});

test('a cost filter passes a scenario through its items, and no article or term', () => {
  expect(searchIds(index, '', { costs: ['free'] })).toEqual(['free-housing', 'scenario']);
});

test('values of one kind combine with OR', () => {
  expect(searchIds(index, '', { costs: ['low', 'high'] })).toEqual([
    'low-housing',
    'high-work',
    'scenario',
  ]);
});

test('different kinds combine with AND', () => {
  expect(searchIds(index, '', { topics: ['housing'], evidenceLevels: ['strong'] })).toEqual([
    'free-housing',
  ]);
});

test('a scenario needs one item that has both the cost and the evidence level', () => {
  expect(searchIds(index, '', { costs: ['low'], evidenceLevels: ['strong'] })).toEqual([]);
});

test('an emergency that matches only in its body is filtered like any entry', () => {
  expect(searchIds(index, 'lease', { costs: ['low'] })).toEqual(['low-housing']);
});

test('an emergency whose keyword matches comes first, whatever the filters', () => {
  expect(searchIds(index, 'stroke', { topics: ['work'] })).toEqual(['emergency', 'high-work']);
});
