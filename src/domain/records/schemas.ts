import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { boolean, mixed, number, object, string, type ObjectSchema, type Schema } from 'yup';
import { CONTENT_TYPES, LANGUAGES } from '../content/types';
import { countCodePoints, MAX_GROUP_NAME_LENGTH, MAX_NOTE_LENGTH } from './textLimits';
import {
  ACTION_STATUSES,
  APPEARANCES,
  FONT_STEPS,
  type ActionEntry,
  type Favorite,
  type FavoriteGroup,
  type FontStep,
  type ReadingPosition,
  type ReadMark,
  type RecentView,
  type Settings,
  type Timestamp,
} from './types';

/** `toISOString` uses another format for later years. */
const MAX_YEAR = 9999;
const DATE_TIME_PATTERN =
  /^[1-9]\d{3}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

/** Converts an ISO 8601 date-time with any UTC offset to a Timestamp, and other values to undefined. */
function normalizeTimestamp(value: unknown): Timestamp | null | undefined {
  if (value === null) {
    return null;
  }
  if (typeof value !== 'string' || !DATE_TIME_PATTERN.test(value)) {
    return undefined;
  }
  const date = parseISO(value);
  return isValid(date) && date.getUTCFullYear() <= MAX_YEAR ? date.toISOString() : undefined;
}

const requiredStringSchema = string().strict().required();

export const timestampSchema = mixed<Timestamp>()
  .transform(normalizeTimestamp)
  .required('${path} must be an ISO 8601 date-time with a UTC offset');

const noteSchema = string()
  .strict()
  .defined()
  .test(
    'maxLength',
    `\${path} exceeds ${MAX_NOTE_LENGTH} code points`,
    note => countCodePoints(note) <= MAX_NOTE_LENGTH,
  );

export const groupNameSchema = requiredStringSchema
  .matches(/\S/)
  .test(
    'maxLength',
    `\${path} exceeds ${MAX_GROUP_NAME_LENGTH} code points`,
    name => countCodePoints(name) <= MAX_GROUP_NAME_LENGTH,
  );

export const settingsSchema: ObjectSchema<Settings> = object({
  language: requiredStringSchema.oneOf(LANGUAGES),
  fontStep: number<FontStep>().strict().required().oneOf(FONT_STEPS),
  appearance: requiredStringSchema.oneOf(APPEARANCES),
  onboarded: boolean().strict().required(),
  lastExportedAt: timestampSchema.nullable(),
});

export const favoriteSchema: ObjectSchema<Favorite> = object({
  contentId: requiredStringSchema,
  contentType: requiredStringSchema.oneOf(CONTENT_TYPES),
  groupId: requiredStringSchema,
  addedAt: timestampSchema,
});

export const favoriteGroupSchema: ObjectSchema<FavoriteGroup> = object({
  id: requiredStringSchema,
  name: groupNameSchema,
  order: number().strict().required().integer(),
});

export const readMarkSchema: ObjectSchema<ReadMark> = object({
  contentId: requiredStringSchema,
  readAt: timestampSchema,
});

export const readingPositionSchema: ObjectSchema<ReadingPosition> = object({
  contentId: requiredStringSchema,
  offsetRatio: number().strict().required().min(0).max(1),
  savedAt: timestampSchema,
});

export const actionEntrySchema: ObjectSchema<ActionEntry> = object({
  // The id becomes part of a storage key and of a deep link.
  id: requiredStringSchema.matches(/^[\w-]{1,64}$/),
  contentId: requiredStringSchema,
  status: requiredStringSchema.oneOf(ACTION_STATUSES),
  note: noteSchema,
  reminderAt: timestampSchema.nullable(),
  notificationId: string().strict().defined().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const recentViewSchema: ObjectSchema<RecentView> = object({
  contentId: requiredStringSchema,
  viewedAt: timestampSchema,
});

/** Returns `value` with normalized timestamps and without unknown keys. Throws yup's ValidationError. */
export function validateValue<Value>(schema: Schema<Value>, value: unknown): Value {
  return schema.validateSync(value, { stripUnknown: true });
}
