import type { PersonalRecords, Timestamp } from '../records/types';

export const BACKUP_FORMAT = 'handbook-backup';
export const BACKUP_VERSION = 1;

export interface ExportFile extends PersonalRecords {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: Timestamp;
}

export function serializeBackup(records: PersonalRecords, now: Date): string {
  const file: ExportFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    ...records,
  };
  return JSON.stringify(file, null, 2);
}
