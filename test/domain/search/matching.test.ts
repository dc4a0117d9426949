import { buildIndex, buildItem, buildScenario, searchIds } from './fixtures';

describe('in English', () => {
  const index = buildIndex([
    buildItem('deposit', { title: 'Recover a deposit', searchAliases: ['要回押金', '房东扣钱'] }),
    buildItem('ibuprofen', { title: 'Ibuprofen for babies' }),
    buildItem('snoring', { title: 'Loud snoring' }),
    buildItem('parents', { title: 'Ageing parents' }),
    buildItem('lawyer', { title: 'Hire a lawyer' }),
  ]);

  test.each([
    ['a word prefix', 'depo', 'deposit'],
    ['upper case', 'DEPOSIT', 'deposit'],
    ['full-width letters', 'ｄｅｐｏｓｉｔ', 'deposit'],
    ['regular-expression characters', '(deposit[*+?\\', 'deposit'],
    ['emoji', '😡deposit💰', 'deposit'],
    ['a question frame', 'what should I do about my deposit?', 'deposit'],
    ['another tense', 'snored', 'snoring'],
    ['the singular of a plural', 'baby', 'ibuprofen'],
    ['a wrong letter', 'ibuprofin', 'ibuprofen'],
    ['a missing letter', 'depsit', 'deposit'],
    ['transposed letters', 'depoist', 'deposit'],
    ['a synonym', 'attorney', 'lawyer'],
    ['the Chinese title', '押金', 'deposit'],
    ['a Chinese keyword in Traditional characters', '房東', 'deposit'],
    ['the pinyin of a Chinese keyword', 'fangdong', 'deposit'],
  ])('a query with %s finds the entry', (_, query, expectedId) => {
    expect(searchIds(index, query)).toEqual([expectedId]);
  });

  test('letters inside a word do not match', () => {
    expect(searchIds(index, 'rent')).toEqual([]);
  });

  test('a query of punctuation has no results', () => {
    expect(searchIds(index, '.*')).toEqual([]);
  });

  test('a word that is only an inflection has no results', () => {
    expect(searchIds(index, 'ies')).toEqual([]);
  });

  test('input past 200 code points is ignored', () => {
    expect(searchIds(index, `${'😡'.repeat(193)}deposit snoring`)).toEqual(['deposit']);
  });
});

describe.each([
  ['zh-Hans', ['怀孕', '律师', '租房押金', '西安']],
  ['zh-Hant', ['懷孕', '律師', '租房押金', '西安']],
])('in %s', (language, titles) => {
  const ids = ['pregnancy', 'lawyer', 'deposit', 'city'];
  const index = buildIndex(
    ids.map((id, titleIndex) => buildItem(id, { title: titles[titleIndex] })),
    language,
  );

  test.each([
    ['one character', '孕', 'pregnancy'],
    ['Simplified characters', '怀孕', 'pregnancy'],
    ['Traditional characters', '懷孕', 'pregnancy'],
    ['a question frame', '请问押金怎么办？', 'deposit'],
    ['a homophone', '租房压金', 'deposit'],
    ['joined pinyin', 'yajin', 'deposit'],
    ['spaced pinyin', 'huai yun', 'pregnancy'],
    ['pinyin with an incomplete last syllable', 'yaj', 'deposit'],
    ['pinyin whose last syllable starts a longer one', 'yaji', 'deposit'],
    ['pinyin with v for ü', 'lvshi', 'lawyer'],
    ['pinyin with an apostrophe', "xi'an", 'city'],
    ['characters followed by pinyin', '租房yajin', 'deposit'],
  ])('a query with %s finds the entry', (_, query, expectedId) => {
    expect(searchIds(index, query)).toEqual([expectedId]);
  });
});

describe('ranking', () => {
  test('a title match precedes a keyword match, which precedes a body match', () => {
    const index = buildIndex([
      buildItem('body', { body: 'deposit' }),
      buildItem('keyword', { keywords: ['deposit'] }),
      buildItem('title', { title: 'deposit' }),
    ]);

    expect(searchIds(index, 'deposit')).toEqual(['title', 'keyword', 'body']);
  });

  test('the typed word precedes its synonym', () => {
    const index = buildIndex([
      buildItem('synonym', { title: 'lawyer' }),
      buildItem('typed', { title: 'attorney' }),
    ]);

    expect(searchIds(index, 'attorney')).toEqual(['typed', 'synonym']);
  });

  test('a whole word precedes a longer word that starts with it', () => {
    const index = buildIndex([
      buildItem('longer', { title: 'card' }),
      buildItem('whole', { title: 'car' }),
    ]);

    expect(searchIds(index, 'car')).toEqual(['whole', 'longer']);
  });

  test('an item that a matching scenario links precedes an equal item', () => {
    const index = buildIndex([
      buildItem('unlinked', { body: 'deposit' }),
      buildItem('linked', { body: 'deposit' }),
      buildScenario('scenario', { title: 'deposit', itemIds: ['linked'] }),
    ]);

    expect(searchIds(index, 'deposit')).toEqual(['scenario', 'linked', 'unlinked']);
  });

  test('the target of a Markdown link is not searched', () => {
    const index = buildIndex([buildItem('linking', { body: 'See [this](app://item/severance).' })]);

    expect(searchIds(index, 'severance')).toEqual([]);
  });
});
