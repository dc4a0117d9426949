import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import type { ActionEntry, Timestamp } from '../records/types';

type QuickTimeKey = 'evening' | 'tomorrow' | 'saturday' | 'nextWeek' | 'nextMonth';

interface QuickTime {
  key: QuickTimeKey;
  reminderAt: Timestamp;
}

export type ActionWithReminder = ActionEntry & { reminderAt: Timestamp };

/** A `done` entry keeps its time but has no notification. A `paused` entry still has one. */
export function hasActiveReminder(entry: ActionEntry): entry is ActionWithReminder {
  return entry.reminderAt !== null && entry.status !== 'done';
}

/** Returns the given local time on the day of `date`. */
export function setLocalTime(date: Date, hours: number, minutes = 0): Date {
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function getNextFullHour(now: Date): Date {
  return startOfHour(addHours(now, 1));
}

/** Returns the typed time on the day of `date`, or null if it is not from 00:00 to 23:59. */
export function parseLocalTime(date: Date, hourText: string, minuteText: string): Date | null {
  const isValid = /^([01]?\d|2[0-3])$/.test(hourText) && /^[0-5]?\d$/.test(minuteText);
  return isValid ? setLocalTime(date, Number(hourText), Number(minuteText)) : null;
}

/** Returns the editor's preset reminder times that are after `now`. */
export function getQuickTimes(now: Date): QuickTime[] {
  const presets: { key: QuickTimeKey; date: Date }[] = [
    { key: 'evening', date: setLocalTime(now, 18) },
    { key: 'tomorrow', date: setLocalTime(addDays(now, 1), 9) },
    { key: 'saturday', date: setLocalTime(nextSaturday(now), 10) },
    { key: 'nextWeek', date: setLocalTime(addDays(now, 7), 9) },
    { key: 'nextMonth', date: setLocalTime(addMonths(now, 1), 9) },
  ];
  return presets
    .filter(({ date }) => date > now)
    .map(({ key, date }) => ({ key, reminderAt: date.toISOString() }));
}
