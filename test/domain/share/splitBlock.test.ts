import { splitBlock } from '@/domain/share/splitBlock';

test.each([
  [
    'at the sentence end nearest its middle',
    'Stop. Look both ways. Then cross the road.',
    ['Stop. Look both ways.', 'Then cross the road.'],
  ],
  [
    'after Chinese punctuation',
    '先停下。再看两边！然后过马路。',
    ['先停下。再看两边！', '然后过马路。'],
  ],
  [
    'after a closing quotation mark',
    '他说：“快走。”大家就走了。',
    ['他说：“快走。”', '大家就走了。'],
  ],
  [
    'at neither a decimal point nor an abbreviation',
    'Ask. Take 2.5 mg for H. pylori every day.',
    ['Ask.', 'Take 2.5 mg for H. pylori every day.'],
  ],
  ['between words if it is one sentence', 'Look both ways first.', ['Look both', 'ways first.']],
  [
    'between clauses if it is one Chinese sentence',
    '先看两边，再过马路。',
    ['先看两边，', '再过马路。'],
  ],
])('a paragraph splits %s', (_description, text, expectedTexts) => {
  expect(splitBlock({ type: 'paragraph', text }).map(part => part.text)).toEqual(expectedTexts);
});

test('only the first part of a list item has the marker', () => {
  expect(splitBlock({ type: 'listItem', marker: '3.', text: 'Stop. Look.' })).toEqual([
    { type: 'listItem', marker: '3.', text: 'Stop.' },
    { type: 'listItem', marker: '', text: 'Look.' },
  ]);
});

test('only the first part of a step has the number and title', () => {
  const header = { position: 2, title: 'Cross' };

  expect(splitBlock({ type: 'step', header, text: 'Stop. Look.' })).toEqual([
    { type: 'step', header, text: 'Stop.' },
    { type: 'step', header: null, text: 'Look.' },
  ]);
});

test('a single word cannot be split', () => {
  expect(splitBlock({ type: 'paragraph', text: 'Stop.' })).toBeNull();
});

test('a block without running text cannot be split', () => {
  expect(splitBlock({ type: 'sources', names: ['One. Two.'], omittedCount: 0 })).toBeNull();
});
