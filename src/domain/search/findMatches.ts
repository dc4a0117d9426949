import { getStem, isHan } from './text';
import type { Pattern, Range } from './types';

const WORD_CHARACTERS = new Set('abcdefghijklmnopqrstuvwxyz0123456789');

export function createPattern(word: string): Pattern {
  return { text: word, mode: isHan(word) ? 'substring' : 'word' };
}

/** Returns the ranges of `foldedText` that match `pattern`, in order. Latin matches are whole words. */
export function findMatches(foldedText: string, { text, mode }: Pattern): Range[] {
  const prefix = mode === 'word' ? getInflectionPrefix(text) : text;
  const matches: Range[] = [];
  let start = prefix === '' ? -1 : foldedText.indexOf(prefix);
  for (; start >= 0; start = foldedText.indexOf(prefix, start + prefix.length)) {
    if (mode === 'substring') {
      matches.push({ start, end: start + prefix.length });
    } else if (!WORD_CHARACTERS.has(foldedText[start - 1])) {
      const end = findWordEnd(foldedText, start + prefix.length);
      if (mode === 'prefix' || getStem(foldedText.slice(start, end)) === getStem(text)) {
        matches.push({ start, end });
      }
    }
  }
  return matches;
}

/** Returns, for each character of `foldedText`, whether one of `patterns` matches it. */
export function createMatchMask(foldedText: string, patterns: Pattern[]): boolean[] {
  const matchMask = new Array<boolean>(foldedText.length).fill(false);
  for (const { start, end } of patterns.flatMap(pattern => findMatches(foldedText, pattern))) {
    matchMask.fill(true, start, end);
  }
  return matchMask;
}

/** Returns the letters that every inflection of `word` starts with: "snor" for "snored". */
function getInflectionPrefix(word: string): string {
  const stem = getStem(word);
  const hasVariableEnding = /[eiy]$/.test(stem) || !word.startsWith(stem);
  return hasVariableEnding && stem.length > 2 ? stem.slice(0, -1) : stem;
}

function findWordEnd(text: string, offset: number): number {
  let end = offset;
  while (WORD_CHARACTERS.has(text[end])) {
    end++;
  }
  return text.startsWith("'t", end) ? end + 2 : end;
}
