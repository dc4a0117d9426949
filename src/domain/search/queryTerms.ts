import { createPattern } from './findMatches';
import { getPostings, type SearchIndex } from './searchIndex';
import { isHan } from './text';
import type { Pattern, QueryTerm, Range, WeightedToken } from './types';

/** `factor` scales a term's IDF. */
const TERM_KINDS = {
  literal: { factor: 1, isWeak: false },
  synonym: { factor: 0.85, isWeak: false },
  /** A longer word that starts with a complete one: "rental" for "rent". */
  extension: { factor: 0.4, isWeak: false },
  character: { factor: 0.8, isWeak: true },
  correction: { factor: 0.8, isWeak: false },
  uncertainCorrection: { factor: 0.8, isWeak: true },
};

export interface Query {
  index: SearchIndex;
  text: string;
  tokens: WeightedToken[];
}

export function createTerm(
  { index }: Query,
  pattern: Pattern,
  { start, end }: Range,
  kind: keyof typeof TERM_KINDS,
): QueryTerm {
  const { factor, isWeak } = TERM_KINDS[kind];
  const postings = getPostings(index, pattern);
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
