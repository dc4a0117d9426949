import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import type { Library } from '../content/library';
import type { Schedule } from '../content/types';
import type { Timestamp } from '../records/types';
import { getNextFullHour, setLocalTime } from './reminders';

const REMINDER_HOUR = 9;
const MAX_RECENT_DAYS = 60;

export interface PlanStep {
  contentId: string;
  offsetDays: number;
  /** Null if the step's day has passed. */
  reminderAt: Timestamp | null;
  /** True if the step's day is so far back that its advice may no longer apply. */
  isStale: boolean;
}

/** Dates the steps of `schedule` in order: at 09:00 local time, or at the next full hour if that is later today. */
export function createPlan(schedule: Schedule, anchorDate: Date, now: Date): PlanStep[] {
  return [...schedule.offsets]
    .sort((first, second) => first.offsetDays - second.offsetDays)
    .map(({ itemId, offsetDays }) => {
      const date = setLocalTime(addDays(anchorDate, offsetDays), REMINDER_HOUR);
      const elapsedDays = differenceInCalendarDays(now, date);
      return {
        contentId: itemId,
        offsetDays,
        reminderAt: elapsedDays > 0 ? null : max([date, getNextFullHour(now)]).toISOString(),
        isStale: elapsedDays > MAX_RECENT_DAYS,
      };
    });
}

export function getSchedule(library: Library, scenarioId: string): Schedule {
  const schedule = library.ordinaryScenarios.find(({ id }) => id === scenarioId)?.schedule;
  if (!schedule) {
    throw new Error(`scenarioId "${scenarioId}" has no schedule`);
  }
  return schedule;
}
