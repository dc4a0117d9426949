import { millisecondsInMinute } from 'date-fns/constants';

export const COMPRESSIONS_PER_MINUTE = 110;
export const COMPRESSIONS_PER_CYCLE = 30;

const BEAT_INTERVAL_MS = millisecondsInMinute / COMPRESSIONS_PER_MINUTE;

/** Returns the beat nearest to `elapsedMs`. The delay is measured from the start, so timer lateness does not accumulate. */
export function getPacerBeat(elapsedMs: number): { index: number; nextDelayMs: number } {
  const index = Math.round(elapsedMs / BEAT_INTERVAL_MS);
  return { index, nextDelayMs: Math.round((index + 1) * BEAT_INTERVAL_MS - elapsedMs) };
}
