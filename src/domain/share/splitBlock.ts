import type { CardBlock } from './types';

const SENTENCE_END_PATTERN = /[。！？]+[”’」』）]*|[.!?]+["”’)]*\s+(?=["“‘(]?[A-Z])/g;
const WORD_OR_CLAUSE_END_PATTERN = /\s+|[，、；：]/g;

/**
 * Splits the text of `block` in two at the sentence end nearest its middle. A single sentence is
 * split between words or clauses. Returns null if `block` has no such boundary.
 */
export function splitBlock(block: CardBlock): [CardBlock, CardBlock] | null {
  if (!('text' in block)) {
    return null;
  }
  const splitIndex =
    findMiddleBoundary(block.text, SENTENCE_END_PATTERN) ??
    findMiddleBoundary(block.text, WORD_OR_CLAUSE_END_PATTERN);
  if (splitIndex === undefined) {
    return null;
  }
  const firstPart = { ...block, text: block.text.slice(0, splitIndex).trimEnd() };
  const text = block.text.slice(splitIndex);
  switch (block.type) {
    case 'listItem':
      return [firstPart, { ...block, text, marker: '' }];
    case 'step':
      return [firstPart, { ...block, text, header: null }];
    default:
      return [firstPart, { ...block, text }];
  }
}

function findMiddleBoundary(text: string, pattern: RegExp): number | undefined {
  const getDistance = (index: number) => Math.abs(index - text.length / 2);
  return Array.from(text.matchAll(pattern), match => match.index + match[0].length)
    .filter(index => index < text.length)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
