import { createExcerpt } from '@/domain/search/excerpt';
import { searchLibrary } from '@/domain/search/searchLibrary';
import { buildIndex, buildItem } from './fixtures';

/** Returns the excerpt of an item with `fields`, with each match in square brackets. */
function formatExcerpt(fields, query, language) {
  const index = buildIndex([buildItem('item', fields)], language);
  const excerpt = createExcerpt(index, searchLibrary(index, query)[0]);
  return Object.fromEntries(
    Object.entries(excerpt).map(([name, segments]) => [
      name,
      segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
    ]),
  );
}

test('a matching title is highlighted above the summary', () => {
  const fields = { title: 'Deposits first', body: 'Read the lease.\n\nThen pay the deposit.' };

  expect(formatExcerpt(fields, 'deposit')).toEqual({
    title: '[Deposits] first',
    snippet: 'Read the lease.',
    keywords: '',
  });
});

test('the snippet is the line with the most matches, without Markdown', () => {
  const body = 'Read the lease.\n\n- The [lease](app://item/term-lease) names the deposit.';

  expect(formatExcerpt({ body }, 'lease deposit').snippet).toBe('The [lease] names the [deposit].');
});

test('a snippet starts at a sentence, so it keeps a negation', () => {
  const body = `${'Call for help. '.repeat(8)}Do not give food, drink or any medicine at all, even aspirin.`;

  expect(formatExcerpt({ body }, 'aspirin').snippet).toBe(
    'Do not give food, drink or any medicine at all, even [aspirin].',
  );
});

test('a long snippet ends with an ellipsis after a whole word', () => {
  const body = `Deposit ${'paperwork '.repeat(20)}`;

  expect(formatExcerpt({ body }, 'deposit').snippet).toBe(`[Deposit]${' paperwork'.repeat(8)}…`);
});

test('overlapping n-grams form one highlight in the script of the entry', () => {
  expect(formatExcerpt({ title: '先簽勞動合同' }, '劳动合同', 'zh-Hant').title).toBe(
    '先簽[勞動合同]',
  );
});

test('a Simplified word is highlighted even if the query folds one of its characters', () => {
  expect(formatExcerpt({ title: '别躲进帐篷' }, '帐篷', 'zh-Hans').title).toBe('别躲进[帐篷]');
});

test('pinyin highlights the characters that it spells', () => {
  expect(formatExcerpt({ title: '要回押金' }, 'yajin', 'zh-Hans').title).toBe('要回[押金]');
});

test('a match outside the visible text shows the matching keywords', () => {
  const fields = { title: 'Deposits', searchAliases: ['要回押金', '退租', '押金不退'] };

  expect(formatExcerpt(fields, '押金').keywords).toBe('要回[押金] · [押金]不退');
});
