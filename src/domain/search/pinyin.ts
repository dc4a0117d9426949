import { findVocabulary, type SearchIndex } from './searchIndex';
import type { SearchTables } from './types';

const LATIN_RUN_PATTERN = /[a-z]+(?:[ ']+[a-z]+)*/g;
const MAX_SYLLABLE_LENGTH = 6;
/** Inside a word, pinyin needs an apostrophe before a vowel, so "danao" is da-nao before dan-ao. */
const SYLLABLE_COSTS = { regular: 1, initialVowel: 1.5, incomplete: 3 };

interface Segmentation {
  syllables: string[];
  cost: number;
}

/** Replaces each run of pinyin in `query` with its likeliest characters. Other text is unchanged. */
export function convertPinyin(index: SearchIndex, query: string): string {
  const isEnglish = index.library.language === 'en';
  return query.replace(LATIN_RUN_PATTERN, run => {
    const words = run.split(/[ ']+/);
    const syllablesByWord = words.map((word, wordIndex) =>
      splitSyllables(index.tables, word, !isEnglish && wordIndex === words.length - 1),
    );
    if (syllablesByWord.some(syllables => syllables.length === 0)) {
      return run;
    }
    const characterSets = getCharacterSets(index, syllablesByWord.flat(), !isEnglish);
    const text = selectCharacters(index, characterSets);
    // Many English words are valid pinyin, so in English the whole run must spell a known word.
    return !isEnglish || (text.length > 1 && index.phrases.text.includes(text)) ? text : run;
  });
}

/** Returns the syllables of `letters`, or none if it is not pinyin. */
function splitSyllables(tables: SearchTables, letters: string, canBeIncomplete: boolean): string[] {
  function getCost(start: number, end: number): number {
    const syllable = letters.slice(start, end);
    if (tables.charactersBySyllable.has(syllable)) {
      return SYLLABLE_COSTS[/^[aeo]/.test(syllable) ? 'initialVowel' : 'regular'];
    }
    const isIncomplete =
      canBeIncomplete && end === letters.length && completeSyllable(tables, syllable) !== '';
    return isIncomplete ? SYLLABLE_COSTS.incomplete : Infinity;
  }

  const bestByEnd: Segmentation[] = [{ syllables: [], cost: 0 }];
  for (let end = 1; end <= letters.length; end++) {
    bestByEnd.push({ syllables: [], cost: Infinity });
    for (let start = Math.max(0, end - MAX_SYLLABLE_LENGTH); start < end; start++) {
      const cost = bestByEnd[start].cost + getCost(start, end);
      if (cost < bestByEnd[end].cost) {
        bestByEnd[end] = {
          syllables: [...bestByEnd[start].syllables, letters.slice(start, end)],
          cost,
        };
      }
    }
  }
  return bestByEnd[letters.length].syllables;
}

/** Returns the candidate characters of each syllable. The last is completed if it ends no word. */
function getCharacterSets(
  index: SearchIndex,
  syllables: string[],
  canBeIncomplete: boolean,
): string[] {
  const characterSets = syllables.map(
    syllable => index.tables.charactersBySyllable.get(syllable) ?? '',
  );
  return canBeIncomplete && !findWord(index, characterSets.slice(-2))
    ? [
        ...characterSets.slice(0, -1),
        completeSyllable(index.tables, syllables[syllables.length - 1]),
      ]
    : characterSets;
}

/** Returns the characters of every syllable that starts with `letters`. */
function completeSyllable({ charactersBySyllable }: SearchTables, letters: string): string {
  return [...charactersBySyllable.keys()]
    .filter(syllable => syllable.startsWith(letters))
    .map(syllable => charactersBySyllable.get(syllable))
    .join('');
}

/** Takes the longest title or keyword text at each syllable, or else its most frequent character. */
function selectCharacters(index: SearchIndex, characterSets: string[]): string {
  let text = '';
  while (text.length < characterSets.length) {
    let word = characterSets[text.length][0];
    for (let end = text.length + 2; end <= characterSets.length; end++) {
      const longerWord = findWord(index, characterSets.slice(text.length, end));
      if (!longerWord) {
        break;
      }
      word = longerWord;
    }
    text += word;
  }
  return text;
}

/** Returns the most frequent title or keyword text with one character from each of `characterSets`. */
function findWord(index: SearchIndex, characterSets: string[]): string | undefined {
  return findVocabulary(index, characterSets.map(characters => `[${characters}]`).join('')).at(0);
}
