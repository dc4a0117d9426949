import { getEntryTitle } from '../content/library';
import { getBodyText, getKeywords, getTitles } from './entryText';
import { findMatches } from './findMatches';
import type { SearchIndex } from './searchIndex';
import { sumBy } from './sumBy';
import { foldText } from './text';
import type { QueryTerm, Range, SearchResult } from './types';

const ELLIPSIS = '…';
/** In characters. `context` is how much text can precede the match. */
const HAN_SNIPPET_LENGTHS = { total: 46, context: 12 };
const LATIN_SNIPPET_LENGTHS = { total: 100, context: 30 };
const MAX_KEYWORD_COUNT = 3;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface Excerpt {
  title: TextSegment[];
  snippet: TextSegment[];
  /** The matching keywords. Empty if the title or the snippet shows a match. */
  keywords: TextSegment[];
}

/** Returns the text that shows why `result` matched. */
export function createExcerpt(index: SearchIndex, result: SearchResult): Excerpt {
  const { entry } = result;
  const wordTerms = result.terms.filter(term => !term.isWeak);
  const terms = wordTerms.length > 0 ? wordTerms : result.terms;

  const title = splitSegments(index, getEntryTitle(entry), terms);
  const snippet = splitSegments(index, selectSnippet(index, getBodyText(entry), terms), terms);
  if ([...title, ...snippet].some(segment => segment.isMatch)) {
    return { title, snippet, keywords: [] };
  }
  const keywords = [...getTitles(entry), ...getKeywords(entry)]
    .filter(keyword => findTermMatches(index, keyword, terms).length > 0)
    .slice(0, MAX_KEYWORD_COUNT);
  return { title, snippet, keywords: splitSegments(index, keywords.join(' · '), terms) };
}

/** Returns the weight and the ranges of each of `terms` that occurs in `text`, heaviest first. */
function findTermMatches(
  { tables }: SearchIndex,
  text: string,
  terms: QueryTerm[],
): { weight: number; ranges: Range[] }[] {
  const foldedText = foldText(text, tables.simplifiedByTraditional);
  return terms
    .map(term => ({ weight: term.weight, ranges: findMatches(foldedText, term) }))
    .filter(match => match.ranges.length > 0)
    .sort((first, second) => second.weight - first.weight);
}

/** Returns the text around the heaviest match in the first line of `body` that matches best. */
function selectSnippet(index: SearchIndex, body: string, terms: QueryTerm[]): string {
  const { line, matches } = body
    .split('\n')
    .map(text => ({ line: text, matches: findTermMatches(index, text, terms) }))
    .map(candidate => ({ ...candidate, score: sumBy(candidate.matches, match => match.weight) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  const match = matches.at(0)?.ranges[0] ?? { start: 0, end: 0 };
  const { total, context } =
    index.library.language === 'en' ? LATIN_SNIPPET_LENGTHS : HAN_SNIPPET_LENGTHS;
  const start =
    match.end <= total
      ? 0
      : findWordStart(line, Math.min(match.start - context, line.length - total));
  const end = Math.max(match.end, findWordStart(line, start + total));
  return (
    (start > 0 ? ELLIPSIS : '') +
    line.slice(start, end).trim() +
    (end < line.length ? ELLIPSIS : '')
  );
}

/** Moves `offset` back until it is not inside a Latin word or a number. */
function findWordStart(text: string, offset: number): number {
  return /\w/.test(text.charAt(offset))
    ? text.slice(0, offset).replace(/[\w']+$/, '').length
    : offset;
}

/** Splits `text` into alternating plain and matching segments. Adjacent matches are merged. */
function splitSegments(index: SearchIndex, text: string, terms: QueryTerm[]): TextSegment[] {
  const matchMask = new Array<boolean>(text.length).fill(false);
  for (const { start, end } of findTermMatches(index, text, terms).flatMap(match => match.ranges)) {
    matchMask.fill(true, start, end);
  }
  const segments: TextSegment[] = [];
  for (let start = 0; start < text.length;) {
    const isMatch = matchMask[start];
    const boundary = matchMask.indexOf(!isMatch, start);
    const end = boundary < 0 ? text.length : boundary;
    segments.push({ text: text.slice(start, end), isMatch });
    start = end;
  }
  return segments;
}
