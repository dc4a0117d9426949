import { distance } from 'fastest-levenshtein';
import { createPattern } from './findMatches';
import { createTerm, findNgrams, getPattern, type Query } from './queryTerms';
import { findVocabulary } from './searchIndex';
import { isHan } from './text';
import type { QueryTerm, Range } from './types';
import { containsIndex } from './words';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 9;
/** A shorter unknown word is often a real one that the library lacks: "chess", not "chest". */
const MIN_CERTAIN_LENGTHS = { han: 3, latin: 6 };

/** Returns terms for the likely misspellings among the tokens that no word in `terms` stands for. */
export function createCorrectionTerms(query: Query, terms: QueryTerm[]): QueryTerm[] {
  const ngrams = [...findNgrams(query, 2), ...findNgrams(query, 3)];
  return query.tokens.flatMap(({ text, role }, tokenIndex) => {
    if (role !== 'content' || terms.some(term => !term.isWeak && containsIndex(term, tokenIndex))) {
      return [];
    }
    if (isHan(text)) {
      return ngrams
        .filter(range => containsIndex(range, tokenIndex))
        .flatMap(range => createTerms(query, range, findHomophones(query, range, tokenIndex)));
    }
    return createTerms(
      query,
      { start: tokenIndex, end: tokenIndex + 1 },
      findSpellings(query, text),
    );
  });
}

function createTerms(query: Query, range: Range, words: string[]): QueryTerm[] {
  const isWholeQuery = range.end - range.start === query.tokens.length;
  return words.map(word => {
    const isCertain =
      isWholeQuery || word.length >= MIN_CERTAIN_LENGTHS[isHan(word) ? 'han' : 'latin'];
    return createTerm(
      query,
      createPattern(word),
      range,
      isCertain ? 'correction' : 'uncertainCorrection',
    );
  });
}

/** Returns the title or keyword text, if any, that is `ngram` with a homophone at `tokenIndex`. */
function findHomophones(query: Query, ngram: Range, tokenIndex: number): string[] {
  const { index, tokens } = query;
  const homophones = index.tables.homophonesByCharacter.get(tokens[tokenIndex].text);
  if (!homophones || tokens.slice(ngram.start, ngram.end).some(token => token.role !== 'content')) {
    return [];
  }
  const characterClasses = [...getPattern(query, ngram).text];
  characterClasses[tokenIndex - ngram.start] = `[${homophones}]`;
  return findVocabulary(index, characterClasses.join('')).slice(0, 1);
}

/** Returns the title and keyword words that the Latin `word` can be a misspelling of. */
function findSpellings({ index }: Query, word: string): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) {
    return [];
  }
  const candidates = findVocabulary(index, `[a-z]{${MIN_CORRECTED_LENGTH},}`).filter(
    candidate => Math.abs(candidate.length - word.length) <= 1 && isMisspelling(word, candidate),
  );
  // Transposed and doubled letters are the most common errors.
  const likelyCandidates = candidates.filter(candidate => hasSameLetters(word, candidate));
  return likelyCandidates.length > 0 ? likelyCandidates : candidates;
}

/** Accepts one edit or one transposition. A long word can have two edits or a wrong first letter. */
function isMisspelling(word: string, candidate: string): boolean {
  const editCount = distance(word, candidate);
  const errorCount = editCount + (word[0] === candidate[0] ? 0 : 1);
  const isTransposition =
    editCount === 2 && word.length === candidate.length && hasSameLetters(word, candidate);
  return isTransposition || errorCount <= (word.length >= MIN_LONG_WORD_LENGTH ? 2 : 1);
}

function hasSameLetters(first: string, second: string): boolean {
  return [...first, ...second].every(letter => first.includes(letter) && second.includes(letter));
}
