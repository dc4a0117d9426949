import { findVocabulary, type SearchIndex } from './searchIndex';
import type { SearchTables } from './types';

const LATIN_RUN_PATTERN = /[a-z]+(?:[ ']+[a-z]+)*/g;
const MAX_SYLLABLE_LENGTH = 6;
/** Inside a word, pinyin needs an apostrophe before a vowel, so "danao" is da-nao before dan-ao. */
const SYLLABLE_COSTS = { regular: 1, initialVowel: 1.5, incomplete: 3 };

interface Segmentation {
  /** The candidate characters of each syllable. */
  characterSets: string[];
  cost: number;
}

/** Replaces each run of pinyin in `query` with its likeliest characters. Other text is unchanged. */
export function convertPinyin(index: SearchIndex, query: string): string {
  // In English, a lone or incomplete syllable is more likely the start of an English word.
  const isEnglish = index.library.language === 'en';
  return query.replace(LATIN_RUN_PATTERN, run => {
    const words = run
      .split(/[ ']+/)
      .map((letters, wordIndex, { length }) =>
        splitSyllables(index.tables, letters, !isEnglish && wordIndex === length - 1),
      );
    const characterSets = words.flat();
    const isPinyin =
      words.every(word => word.length > 0) && (!isEnglish || characterSets.length > 1);
    return isPinyin ? selectCharacters(index, characterSets) : run;
  });
}

/** Returns the candidate characters of each syllable in `letters`, or none if it is not pinyin. */
function splitSyllables(tables: SearchTables, letters: string, canBeIncomplete: boolean): string[] {
  const bestByEnd = new Map<number, Segmentation>([[0, { characterSets: [], cost: 0 }]]);

  function addSyllable(
    start: number,
    end: number,
    characters: string | undefined,
    syllableCost: number,
  ): void {
    const previous = bestByEnd.get(start);
    if (previous && characters) {
      const cost = previous.cost + syllableCost;
      if (cost < (bestByEnd.get(end)?.cost ?? Infinity)) {
        bestByEnd.set(end, { characterSets: [...previous.characterSets, characters], cost });
      }
    }
  }

  for (let start = 0; start < letters.length; start++) {
    const lastEnd = Math.min(start + MAX_SYLLABLE_LENGTH, letters.length);
    const hasInitialVowel = 'aeo'.includes(letters[start]);
    for (let end = start + 1; end <= lastEnd; end++) {
      const characters = tables.charactersBySyllable.get(letters.slice(start, end));
      addSyllable(
        start,
        end,
        characters,
        SYLLABLE_COSTS[hasInitialVowel ? 'initialVowel' : 'regular'],
      );
    }
    if (canBeIncomplete && lastEnd === letters.length && bestByEnd.has(start)) {
      addSyllable(
        start,
        lastEnd,
        completeSyllable(tables, letters.slice(start)),
        SYLLABLE_COSTS.incomplete,
      );
    }
  }
  return bestByEnd.get(letters.length)?.characterSets ?? [];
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
  const characterClasses = characterSets.map(characters => `[${characters}]`);
  let text = '';
  while (text.length < characterSets.length) {
    let word = characterSets[text.length][0];
    for (let end = text.length + 2; end <= characterSets.length; end++) {
      const [longerWord] = findVocabulary(index, characterClasses.slice(text.length, end).join(''));
      if (!longerWord) {
        break;
      }
      word = longerWord;
    }
    text += word;
  }
  return text;
}
