import { getWordKey, isHan, splitTokens } from './text';
import type { Range, SearchTables, Token, WeightedToken, WordRole } from './types';

/** The most tokens that a word in SearchTables can have. */
export const MAX_WORD_LENGTH = 7;

const ROLE_WEIGHTS: Record<WordRole, number> = { content: 1, person: 0.7, stop: 0.1 };
/** Two Han characters weigh as much as one Latin word. */
const HAN_WEIGHT = 0.5;

interface TableMatch<Value> extends Range {
  value: Value;
}

/** Returns the ranges of `tokens` that are keys of `valuesByWordKey`, except those inside a longer one. */
export function findWords<Value>(
  tokens: Token[],
  valuesByWordKey: ReadonlyMap<string, Value>,
): TableMatch<Value>[] {
  const tokenKeys = tokens.map(token => getWordKey([token]));
  const matches: TableMatch<Value>[] = [];
  for (let start = 0; start < tokens.length; start++) {
    const minEnd = Math.max(start, matches.at(-1)?.end ?? 0) + 1;
    for (let end = Math.min(start + MAX_WORD_LENGTH, tokens.length); end >= minEnd; end--) {
      const value = valuesByWordKey.get(tokenKeys.slice(start, end).join(''));
      if (value !== undefined) {
        matches.push({ start, end, value });
        break;
      }
    }
  }
  return matches;
}

/** Splits `foldedText` into tokens and weights each by the role of the word that it belongs to. */
export function createWeightedTokens(foldedText: string, tables: SearchTables): WeightedToken[] {
  const tokens = splitTokens(foldedText);
  const roles = tokens.map((): WordRole => 'content');
  for (const { start, end, value } of findWords(tokens, tables.rolesByWordKey)) {
    roles.fill(value, start, end);
  }
  return tokens.map(({ text, start, end }, index) => ({
    text,
    start,
    end,
    role: roles[index],
    weight: ROLE_WEIGHTS[roles[index]] * (isHan(text) ? HAN_WEIGHT : 1),
  }));
}

export function containsIndex({ start, end }: Range, index: number): boolean {
  return start <= index && index < end;
}
