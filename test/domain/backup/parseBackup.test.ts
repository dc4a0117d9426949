import { readFileSync } from 'node:fs';
import { parseBackup } from '@/domain/backup/parseBackup';
import { COLLECTION_NAMES } from '@/domain/records/types';
import {
  buildAction,
  buildBackupText,
  FULL_RECORDS,
  ITEM_ID,
  NOW,
  YESTERDAY,
} from '../../fixtures/records';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const EXPECTED_FILE = {
  format: 'handbook-backup',
  version: 1,
  exportedAt: YESTERDAY,
  ...FULL_RECORDS,
};

const buildActionText = fields => buildBackupText({ actionEntries: [buildAction(fields)] });

test('the version 1 backup opens whole', () => {
  expect(parseBackup(FIXTURE_TEXT)).toEqual(EXPECTED_FILE);
});

test.each([
  ['a byte-order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['extra keys', FIXTURE_TEXT.replaceAll('{', '{"extra":true,')],
  [
    'extra keys named like Object members',
    FIXTURE_TEXT.replaceAll('{', '{"constructor":1,"toString":2,'),
  ],
  ['a space between date and time', FIXTURE_TEXT.replaceAll('T15:', ' 15:')],
  ['time-zone offsets', FIXTURE_TEXT.replaceAll('T15:00:00.000Z', 'T23:00:00+08:00')],
])('a backup with %s reads like a clean one', (_name, text) => {
  expect(parseBackup(text)).toEqual(EXPECTED_FILE);
});

test.each([
  ['', 'notJson'],
  ['{"format":"handbook-backup"', 'notJson'],
  ['{"hello":1}', 'notBackup'],
  ['null', 'notBackup'],
  ['[]', 'notBackup'],
  ['{"format":"handbook-backup","version":"1"}', 'notBackup'],
  ['{"format":"handbook-backup","version":2}', 'newerVersion'],
  ['{"format":"handbook-backup","version":1}', 'damagedRecord'],
])('%j is refused as %s', (text, reason) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ reason }));
});

test.each(COLLECTION_NAMES)('a backup without %s is refused', name => {
  expect(() => parseBackup(buildBackupText({ [name]: undefined }))).toThrow(
    `${name} is a required field`,
  );
});

test.each([
  ['status', 'finished'],
  ['note', 42],
  ['note', null],
  ['note', undefined],
  ['id', '../other'],
  ['reminderAt', 'tomorrow'],
  ['reminderAt', '2027-01-09T10:00:00'],
  ['updatedAt', '2027-02-30T10:00:00Z'],
  ['updatedAt', '9999-12-31T23:59:59-12:00'],
  ['createdAt', 1799420400000],
])('an action whose %s is %j is refused with its path', (field, value) => {
  expect(() => parseBackup(buildActionText({ [field]: value }))).toThrow(
    expect.objectContaining({ reason: 'damagedRecord', fieldPath: `actionEntries[0].${field}` }),
  );
});

test('a note of 2,001 characters is refused, not truncated', () => {
  expect(() => parseBackup(buildActionText({ note: '押'.repeat(2001) }))).toThrow(
    'exceeds 2000 code points',
  );
});

test('a note of 2,000 emoji is accepted', () => {
  expect(parseBackup(buildActionText({ note: '🏠'.repeat(2000) })).actionEntries).toHaveLength(1);
});

test('a reading position above 1 is refused', () => {
  const text = buildBackupText({
    readingPositions: [{ contentId: ITEM_ID, offsetRatio: 1.5, savedAt: NOW }],
  });

  expect(() => parseBackup(text)).toThrow('readingPositions[0].offsetRatio');
});
