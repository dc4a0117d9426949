import { array, number, object, string, ValidationError, type Schema } from 'yup';
import {
  actionEntrySchema,
  favoriteGroupSchema,
  favoriteSchema,
  readingPositionSchema,
  readMarkSchema,
  recentViewSchema,
  timestampSchema,
  validateValue,
} from '../records/schemas';
import { BACKUP_FORMAT, BACKUP_VERSION, type ExportFile } from './exportFile';

const MAX_BACKUP_BYTES = 16 * 1024 * 1024;

type BackupErrorReason = 'notJson' | 'notBackup' | 'newerVersion' | 'damagedRecord' | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    /** The invalid field, such as `actionEntries[2].status`. */
    readonly fieldPath?: string,
  ) {
    super(message);
  }
}

const headerSchema = object({
  format: string().strict().required().oneOf([BACKUP_FORMAT]),
  version: number().strict().required().integer().min(1),
}).strict();

// Every array is required, so a file that has only a header cannot erase records on replace.
const bodySchema = object({
  exportedAt: timestampSchema,
  favorites: array(favoriteSchema).required(),
  favoriteGroups: array(favoriteGroupSchema).required(),
  readMarks: array(readMarkSchema).required(),
  readingPositions: array(readingPositionSchema).required(),
  actionEntries: array(actionEntrySchema).required(),
  recentViews: array(recentViewSchema).required(),
});

/** Throws a BackupError if a file of `byteCount` bytes is too large to read. */
export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `File size ${byteCount} exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
}

/** Returns the validated backup in `text`, or throws a BackupError that names the cause. */
export function parseBackup(text: string): ExportFile {
  const json = parseJson(text);
  const { version } = validateBackupJson(headerSchema, json, 'notBackup', 'File is not a backup');
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup has a newer version (${version}) than the supported version (${BACKUP_VERSION})`,
    );
  }
  const body = validateBackupJson(bodySchema, json, 'damagedRecord', 'Backup has a damaged record');
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...body };
}

/** yup would mistake an extra key such as `constructor` for one of the schema's fields. */
function omitInheritedKey(key: string, value: unknown): unknown {
  return key in Object.prototype ? undefined : value;
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim(), omitInheritedKey);
  } catch (error) {
    throw new BackupError('notJson', `File is not JSON: ${error}`);
  }
}

function validateBackupJson<Value>(
  schema: Schema<Value>,
  json: unknown,
  reason: BackupErrorReason,
  summary: string,
): Value {
  try {
    return validateValue(schema, json);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new BackupError(reason, `${summary}: ${error.message}`, error.path);
    }
    throw error;
  }
}
