import { createItemUrl } from '@/domain/deepLinks';

interface TermPattern {
  termId: string;
  pattern: RegExp;
}

/** Matches Markdown links and headings. The capture group keeps them in the result of `split`. */
const UNLINKABLE_PATTERN = /(\[[^\]]*\]\([^)]*\)|^## .*$)/m;

export function createTermPattern(termId: string, aliases: string[]): TermPattern {
  const alternatives = [...aliases]
    .sort((first, second) => second.length - first.length)
    .map(alias => alias.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  // The lookarounds reject a match inside a Latin word or inside a statute's title.
  const source = `(?<![a-z])(?:${alternatives.join('|')})(?![a-z]| Law\\b|[^《]*》)`;
  return { termId, pattern: new RegExp(source, 'i') };
}

/** Links the first mention of each glossary term in `markdown`, outside links and headings. */
export function linkTerms(markdown: string, termPatterns: TermPattern[]): string {
  return termPatterns.reduce((text, { termId, pattern }) => {
    const segments = text.split(UNLINKABLE_PATTERN);
    const index = segments.findIndex(
      (segment, segmentIndex) => segmentIndex % 2 === 0 && pattern.test(segment),
    );
    if (index >= 0) {
      segments[index] = segments[index].replace(pattern, `[$&](${createItemUrl(termId)})`);
    }
    return segments.join('');
  }, markdown);
}
