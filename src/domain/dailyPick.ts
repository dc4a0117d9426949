import { lightFormat } from 'date-fns/lightFormat';
import type { Library } from './content/library';
import type { AdviceItem } from './content/types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the local date as YYYY-MM-DD. */
export function formatDateKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the item of the local day of `date`. It is never linked from an emergency. */
export function getDailyPick(library: Library, date: Date): AdviceItem {
  const dateKey = formatDateKey(date);
  const selectItem = (key: string) => library.items[computeFnv1aHash(key) % library.items.length];

  // Rehashing keeps the picks uniform. Stepping to the next index would favour the item
  // that follows a run of emergency-linked items.
  let item = selectItem(dateKey);
  for (let attempt = 1; library.emergencyItemIds.has(item.id); attempt++) {
    item = selectItem(`${dateKey}#${attempt}`);
  }
  return item;
}

/** Returns the unsigned 32-bit FNV-1a hash of ASCII `text`. */
export function computeFnv1aHash(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
