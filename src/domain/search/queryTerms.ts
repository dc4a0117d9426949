import { createPattern } from './findMatches';
import { getPostings, type Scope, type SearchIndex } from './searchIndex';
import { isHan } from './text';
import type { Pattern, QueryTerm, Range, WeightedToken } from './types';

/** `factor` scales a term's IDF. */
const TERM_KINDS = {
  literal: { factor: 1, isWeak: false, scope: 'all' },
  synonym: { factor: 0.85, isWeak: false, scope: 'all' },
  /** A longer word that starts with a complete one: "rental" for "rent". */
  extension: { factor: 0.4, isWeak: false, scope: 'all' },
  /** One or two letters, which start a word in almost every body. */
  shortPrefix: { factor: 0.4, isWeak: false, scope: 'phrases' },
  phrasePrefix: { factor: 0.9, isWeak: false, scope: 'phrases' },
  /** One letter, or one Han character of a longer query. */
  character: { factor: 0.7, isWeak: true, scope: 'phrases' },
  correction: { factor: 0.8, isWeak: false, scope: 'all' },
  uncertainCorrection: { factor: 0.8, isWeak: true, scope: 'all' },
} satisfies Record<string, { factor: number; isWeak: boolean; scope: Scope }>;

export type TermKind = keyof typeof TERM_KINDS;

export interface Query {
  index: SearchIndex;
  text: string;
  tokens: WeightedToken[];
}

export function createTerm(
  { index }: Query,
  pattern: Pattern,
  { start, end }: Range,
  kind: TermKind,
): QueryTerm {
  const { factor, isWeak, scope } = TERM_KINDS[kind];
  const postings = getPostings(index, pattern, scope);
  return { ...pattern, start, end, postings, weight: factor * postings.idf, isWeak };
}

/** Returns the token ranges of `length` Han characters with no separator between them. */
export function findNgrams({ tokens }: Query, length: number): Range[] {
  return tokens.flatMap((first, start) => {
    const ngram = tokens
      .slice(start, start + length)
      .filter((token, offset) => isHan(token.text) && token.start === first.start + offset);
    return ngram.length === length ? [{ start, end: start + length }] : [];
  });
}

export function getPattern({ text, tokens }: Query, { start, end }: Range): Pattern {
  return createPattern(text.slice(tokens[start].start, tokens[end - 1].end));
}
