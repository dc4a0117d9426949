import { getEntryTitle } from '../content/library';
import type { Language } from '../content/types';
import { sumBy } from '../sumBy';
import { getBodyText, getKeywords, getTitles } from './entryText';
import { createMatchMask, findMatches } from './findMatches';
import { foldLibraryText, type SearchIndex } from './searchIndex';
import type { QueryTerm, Range, SearchResult } from './types';

const ELLIPSIS = '…';
const SNIPPET_LENGTHS: Record<Language, number> = { 'zh-Hans': 44, 'zh-Hant': 44, en: 96 };
/** Matches up to the last sentence boundary. */
const EARLIER_SENTENCES_PATTERN = /^.*(?:[。！？]|[.!?] )/;
const MAX_KEYWORD_COUNT = 3;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface Excerpt {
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
  // A matching title already explains the result, so the summary is the most useful snippet.
  const lines = getBodyText(entry).split('\n', hasMatch(title) ? 1 : undefined);
  const snippet = splitSegments(index, selectSnippet(index, lines, terms), terms);
  if (hasMatch(title) || hasMatch(snippet)) {
    return { title, snippet, keywords: [] };
  }
  const keywords = [...getTitles(entry), ...getKeywords(entry)]
    .filter(keyword => findTermMatches(index, keyword, terms).length > 0)
    .slice(0, MAX_KEYWORD_COUNT);
  return { title, snippet, keywords: splitSegments(index, keywords.join(' · '), terms) };
}

function hasMatch(segments: TextSegment[]): boolean {
  return segments.some(segment => segment.isMatch);
}

/** Returns the weight and the ranges of each of `terms` that occurs in `text`, heaviest first. */
function findTermMatches(
  index: SearchIndex,
  text: string,
  terms: QueryTerm[],
): { weight: number; ranges: Range[] }[] {
  const foldedText = foldLibraryText(index, text);
  return terms
    .map(term => ({ weight: term.weight, ranges: findMatches(foldedText, term) }))
    .filter(match => match.ranges.length > 0)
    .sort((first, second) => second.weight - first.weight);
}

/** Returns the sentences around the heaviest match in the first of `lines` that matches best. */
function selectSnippet(index: SearchIndex, lines: string[], terms: QueryTerm[]): string {
  const { line, matches } = lines
    .map(text => ({ line: text, matches: findTermMatches(index, text, terms) }))
    .map(candidate => ({ ...candidate, score: sumBy(candidate.matches, match => match.weight) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  const match = matches.at(0)?.ranges[0] ?? { start: 0, end: 0 };
  const maxLength = SNIPPET_LENGTHS[index.library.language];
  // Starting inside a sentence could drop a negation and reverse the advice.
  const earlierSentences = EARLIER_SENTENCES_PATTERN.exec(line.slice(0, match.start))?.[0] ?? '';
  const start = match.end <= maxLength ? 0 : earlierSentences.length;
  const end = Math.max(match.end, findWordStart(line, start + maxLength));
  return end < line.length
    ? line.slice(start, end).replace(/[\s,.，。、；]+$/, '') + ELLIPSIS
    : line.slice(start);
}

/** Moves `offset` back until it is not inside a Latin word or a number. */
function findWordStart(text: string, offset: number): number {
  return /\w/.test(text.charAt(offset))
    ? text.slice(0, offset).replace(/[\w']+$/, '').length
    : offset;
}

/** Splits `text` into alternating plain and matching segments. Adjacent matches are merged. */
function splitSegments(index: SearchIndex, text: string, terms: QueryTerm[]): TextSegment[] {
  const matchMask = createMatchMask(foldLibraryText(index, text), terms);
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
