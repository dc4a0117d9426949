import { coversEveryWord } from './coverage';
import { hasFilters, NO_FILTERS, passesFilters, type SearchFilters } from './filters';
import { parseQuery } from './parseQuery';
import { convertPinyin } from './pinyin';
import { rankEntries } from './rankEntries';
import { selectRelevantHits } from './relevance';
import type { SearchIndex } from './searchIndex';
import { normalizeQuery } from './text';
import type { Hit, ParsedQuery, SearchResult } from './types';
import { findMatchingHelp, raisePossibleHelp } from './urgentHelp';

interface Ranking {
  query: ParsedQuery;
  hits: Hit[];
}

/**
 * Returns the results for `queryText` in display order. Matching urgent help comes first and ignores
 * `filters`. A blank query lists the entries that pass the filters, if any filter is set.
 */
export function searchLibrary(
  index: SearchIndex,
  queryText: string,
  filters: SearchFilters = NO_FILTERS,
): SearchResult[] {
  const isIncluded = ({ entry }: SearchResult): boolean =>
    passesFilters(index.library, entry, filters);
  const text = normalizeQuery(queryText, index.tables.simplifiedByTraditional).trim();
  if (text === '') {
    return hasFilters(filters)
      ? index.entries.map(entry => ({ entry, terms: [] })).filter(isIncluded)
      : [];
  }
  const { query, hits } = rankBestInterpretation(index, text);
  const help = findMatchingHelp(index, query, hits);
  const otherHits = selectRelevantHits(index, query, hits).filter(
    hit => !help.includes(hit) && isIncluded(hit),
  );
  return raisePossibleHelp([...help, ...otherHits]);
}

/** Ranks `text` as typed. If it has an unknown word, its pinyin reading can replace that ranking. */
function rankBestInterpretation(index: SearchIndex, text: string): Ranking {
  const literal = rankText(index, text);
  const hanText = hasUnknownWord(literal.query) ? convertPinyin(index, text) : text;
  const pinyin = hanText === text ? literal : rankText(index, hanText);
  return getBestScore(pinyin) > getBestScore(literal) ? pinyin : literal;
}

function rankText(index: SearchIndex, text: string): Ranking {
  const query = parseQuery(index, text);
  return { query, hits: rankEntries(index, query) };
}

function hasUnknownWord({ tokens, terms }: ParsedQuery): boolean {
  return !coversEveryWord(terms, tokens) || terms.length === 0;
}

function getBestScore({ hits }: Ranking): number {
  return hits.at(0)?.score ?? 0;
}
