import type { ObjectSchema } from 'yup';
import { actionEntrySchema, timestampSchema } from '../records/schemas';
import type { Timestamp } from '../records/types';
import type { ActionFields } from './updates';

/** Only a changed `reminderAt` must be in the future, so that an overdue entry can still be edited. */
export function createActionFormSchema(
  savedReminderAt: Timestamp | null,
  getCurrentTime: () => Date,
): ObjectSchema<ActionFields> {
  return actionEntrySchema.pick(['status', 'note']).shape({
    reminderAt: timestampSchema
      .nullable()
      .test(
        'future',
        '${path} must be in the future',
        reminderAt =>
          reminderAt === null ||
          reminderAt === savedReminderAt ||
          new Date(reminderAt) > getCurrentTime(),
      ),
  });
}
