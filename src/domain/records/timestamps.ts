import type { Timestamp } from './types';

/** Orders timestamps from earliest to latest, with null last. */
export function compareTimestamps(first: Timestamp | null, second: Timestamp | null): number {
  if (first === second) {
    return 0;
  }
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first < second ? -1 : 1;
}

export function sortNewestFirst<Value>(
  values: Value[],
  getTimestamp: (value: Value) => Timestamp,
): Value[] {
  return [...values].sort((first, second) =>
    compareTimestamps(getTimestamp(second), getTimestamp(first)),
  );
}
