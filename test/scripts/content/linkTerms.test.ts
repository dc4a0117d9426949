import { createTermPattern, linkTerms } from '../../../scripts/content/linkTerms';

const PATTERNS = [createTermPattern('term-legal-aid', ['legal aid', '法律援助'])];

test('only the first mention of a term is linked', () => {
  expect(linkTerms('Legal aid, then legal aid.', PATTERNS)).toBe(
    '[Legal aid](app://item/term-legal-aid), then legal aid.',
  );
});

test.each([
  ['a longer word', 'An illegal aide'],
  ['a heading', '## Legal aid'],
  ['a link', '[Ask for legal aid](app://item/apply)'],
  ['a Chinese statute title', '《法律援助法》'],
  ['an English statute title', 'The Legal Aid Law'],
])('a mention inside %s is not linked', (_name, markdown) => {
  expect(linkTerms(markdown, PATTERNS)).toBe(markdown);
});
