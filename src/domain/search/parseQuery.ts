import { createCorrectionTerms } from './corrections';
import { createPattern } from './findMatches';
import { createTerm, findNgrams, getPattern, type Query, type TermKind } from './queryTerms';
import type { SearchIndex } from './searchIndex';
import { isHan } from './text';
import type { ParsedQuery, QueryTerm, Range, WeightedToken } from './types';
import { createWeightedTokens, findWords } from './words';

/** A shorter known word is a prefix only while it is being typed, at the end of the query. */
const MIN_PREFIX_LENGTH = 4;
const MAX_SHORT_PREFIX_LENGTH = 2;
const NARRATIVE_PATTERN =
  /[我他她了被]|突然|不小心|总是|老是|一直|\b(?:i|my|he|his|she|her|got|just|suddenly|accidentally)\b/;

/** Expands the normalized query `text` into the terms that occur in the library. */
export function parseQuery(index: SearchIndex, text: string): ParsedQuery {
  const tokens = createWeightedTokens(text, index.tables);
  const query = { index, text, tokens };
  const terms = [
    ...createSynonymTerms(query),
    ...createNgramTerms(query),
    ...createLatinTerms(query),
    ...createPhrasePrefixTerms(query),
  ].filter(hasPostings);
  const isNarrative = NARRATIVE_PATTERN.test(text) || tokens.some(token => token.role === 'person');
  return { text, tokens, isNarrative, terms: [...terms, ...createCorrectionTerms(query, terms)] };
}

function createNgramTerms(query: Query): QueryTerm[] {
  const characterKind = query.tokens.length === 1 ? 'literal' : 'character';
  return [...findNgrams(query, 1), ...findNgrams(query, 2)]
    .filter(range => isSearchable(query, range))
    .map(range => {
      const pattern = getPattern(query, range);
      return createTerm(
        query,
        pattern,
        range,
        pattern.text.length === 1 ? characterKind : 'literal',
      );
    });
}

function createLatinTerms(query: Query): QueryTerm[] {
  return query.tokens.flatMap(({ text }, start) => {
    const range = { start, end: start + 1 };
    if (isHan(text) || !isSearchable(query, range)) {
      return [];
    }
    const word = createTerm(
      query,
      { text, mode: 'word' },
      range,
      text.length === 1 ? 'character' : 'literal',
    );
    const isPrefix =
      text.length >= MIN_PREFIX_LENGTH || range.end === query.tokens.length || !hasPostings(word);
    return isPrefix
      ? [word, createTerm(query, { text, mode: 'prefix' }, range, getPrefixKind(word))]
      : [word];
  });
}

/** Treats the last two Latin words as the start of a keyword: "blood pre" for "blood pressure". */
function createPhrasePrefixTerms(query: Query): QueryTerm[] {
  const range = { start: query.tokens.length - 2, end: query.tokens.length };
  const isLatinPair = range.start >= 0 && !query.tokens.slice(-2).some(token => isHan(token.text));
  return isLatinPair && query.tokens[range.start].role !== 'stop'
    ? [createTerm(query, { ...getPattern(query, range), mode: 'prefix' }, range, 'phrasePrefix')]
    : [];
}

function getPrefixKind(word: QueryTerm): TermKind {
  if (word.text.length <= MAX_SHORT_PREFIX_LENGTH) {
    return 'shortPrefix';
  }
  // A past tense can differ in meaning from its stem ("fired", "fire"), so it counts in full.
  return hasPostings(word) && !word.text.endsWith('ed') ? 'extension' : 'literal';
}

function createSynonymTerms(query: Query): QueryTerm[] {
  return findWords(query.tokens, query.index.tables.synonymsByWordKey).flatMap(match => {
    // A rare synonym must not outweigh the common word that was typed.
    const maxWeight = createTerm(query, getPattern(query, match), match, 'synonym').weight;
    return match.value.split(',').map(synonym => {
      const term = createTerm(
        query,
        createPattern(synonym),
        match,
        synonym.length === 1 ? 'character' : 'synonym',
      );
      return { ...term, weight: Math.min(term.weight, maxWeight) };
    });
  });
}

/** Stop words are searched for only in a query that has no other word. */
function isSearchable({ tokens }: Query, { start, end }: Range): boolean {
  const isStopWord = (token: WeightedToken): boolean => token.role === 'stop';
  return !tokens.slice(start, end).every(isStopWord) || tokens.every(isStopWord);
}

function hasPostings(term: QueryTerm): boolean {
  return term.postings.entryIndexes.length > 0;
}
