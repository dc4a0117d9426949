export const MAX_NOTE_LENGTH = 2000;
export const MAX_GROUP_NAME_LENGTH = 30;

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The unit of both limits. `text.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}
