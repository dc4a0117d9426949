import { addDays } from 'date-fns/addDays';
import type { Library } from '../content/library';
import type { Schedule } from '../content/types';
import type { Timestamp } from '../records/types';
import { setLocalTime } from './reminders';

const REMINDER_HOUR = 9;

export interface PlanStep {
  contentId: string;
  offsetDays: number;
  /** Null if the step's time has passed. */
  reminderAt: Timestamp | null;
}

/** Dates each step of `schedule` at 09:00 local time, in chronological order. */
export function createPlan(schedule: Schedule, anchorDate: Date, now: Date): PlanStep[] {
  return [...schedule.offsets]
    .sort((first, second) => first.offsetDays - second.offsetDays)
    .map(({ itemId, offsetDays }) => {
      const date = setLocalTime(addDays(anchorDate, offsetDays), REMINDER_HOUR);
      return { contentId: itemId, offsetDays, reminderAt: date > now ? date.toISOString() : null };
    });
}

export function getSchedule(library: Library, scenarioId: string): Schedule {
  const schedule = library.ordinaryScenarios.find(({ id }) => id === scenarioId)?.schedule;
  if (!schedule) {
    throw new Error(`scenarioId "${scenarioId}" has no schedule`);
  }
  return schedule;
}
