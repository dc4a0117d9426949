import { coversEveryWord } from './coverage';
import { hasFilters, NO_FILTERS, passesFilters, type SearchFilters } from './filters';
import { parseQuery } from './parseQuery';
import { convertPinyin } from './pinyin';
import { rankEntries } from './rankEntries';
import { selectRelevantHits } from './relevance';
import type { SearchIndex } from './searchIndex';
import { normalizeQuery } from './text';
import type { Hit, ParsedQuery, SearchResult } from './types';
import { findLeadingHelp, findMatchingHelp, raisePossibleHelp } from './urgentHelp';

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
  const helpHits = findMatchingHelp(index, query, hits);
  const orderedHits = raisePossibleHelp(query, [
    ...new Set([...helpHits, ...selectRelevantHits(query, hits)]),
  ]);
  const protectedHits = [...helpHits, ...findLeadingHelp(query, orderedHits)];
  return orderedHits.filter(hit => protectedHits.includes(hit) || isIncluded(hit));
}

/** Ranks `text` as typed. Unless its best hit has each word as typed, pinyin can replace it. */
function rankBestInterpretation(index: SearchIndex, text: string): Ranking {
  const literal = rankText(index, text);
  const hanText = matchesAsTyped(literal) ? text : convertPinyin(index, text);
  if (hanText === text) {
    return literal;
  }
  const pinyin = rankText(index, hanText);
  const isComplete = pinyin.hits.some(hit => coversEveryWord(hit.terms, pinyin.query.tokens));
  return isComplete || getBestScore(pinyin) > getBestScore(literal) ? pinyin : literal;
}

function rankText(index: SearchIndex, text: string): Ranking {
  const query = parseQuery(index, text);
  return { query, hits: rankEntries(index, query) };
}

function matchesAsTyped({ query, hits }: Ranking): boolean {
  return (
    hits.length > 0 &&
    query.tokens.every(
      token => token.role === 'stop' || hits[0].terms.some(term => term.text === token.text),
    )
  );
}

function getBestScore({ hits }: Ranking): number {
  return hits.at(0)?.score ?? 0;
}
