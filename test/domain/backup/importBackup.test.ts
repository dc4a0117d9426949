import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { serializeBackup } from '@/domain/backup/exportFile';
import { importBackup, previewImport } from '@/domain/backup/importBackup';
import { parseBackup } from '@/domain/backup/parseBackup';
import { DEFAULT_GROUP_ID } from '@/domain/favorites';
import { library } from '../../fixtures/content';
import {
  buildAction,
  buildFavorite,
  buildRecords,
  NOW,
  TOMORROW,
  YESTERDAY,
} from '../../fixtures/records';
import { recordsArbitrary } from '../../fixtures/recordsArbitrary';

const runImport = (local, backup, mode) =>
  importBackup(buildRecords(backup), mode)(buildRecords(local), {
    library,
    now: NOW,
    createId: randomUUID,
  });
const runMerge = (local, backup) => runImport(local, backup, 'merge');

test('export then replace is the identity', () => {
  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (exported, local) => {
      const backup = parseBackup(serializeBackup(exported, new Date(NOW)));

      expect(runImport(local, backup, 'replace')).toEqual(exported);
    }),
    { seed: 1 },
  );
});

test('merging twice equals merging once', () => {
  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (local, backup) => {
      const merged = runMerge(local, backup);

      expect(runMerge(merged, backup)).toEqual(merged);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  ['newer', TOMORROW, 'imported'],
  ['equally old', NOW, 'local'],
  ['older', YESTERDAY, 'local'],
])('merging an action that is %s (%s) keeps the %s note', (_age, updatedAt, expectedNote) => {
  const merged = runMerge(
    { actionEntries: [buildAction({ note: 'local', updatedAt: NOW })] },
    { actionEntries: [buildAction({ id: 'other', note: 'imported', updatedAt })] },
  );

  expect(merged.actionEntries).toMatchObject([{ note: expectedNote }]);
});

test('two actions with one id both survive, with different ids', () => {
  const merged = runMerge(
    { actionEntries: [buildAction()] },
    { actionEntries: [buildAction({ contentId: 'annual-flu-vaccine' })] },
  );

  expect(new Set(merged.actionEntries.map(entry => entry.id)).size).toBe(2);
});

test.each([
  ['id', { id: 'local', name: 'Renamed', order: 0 }],
  ['name', { id: 'imported', name: 'Moving', order: 0 }],
])('a group matches the local one by %s', (_field, importedGroup) => {
  const favoriteGroups = [{ id: 'local', name: 'Moving', order: 0 }];

  const merged = runMerge(
    { favoriteGroups },
    { favoriteGroups: [importedGroup], favorites: [buildFavorite({ groupId: importedGroup.id })] },
  );

  expect(merged).toMatchObject({ favoriteGroups, favorites: [{ groupId: 'local' }] });
});

test('Default takes a favorite whose group is missing', () => {
  expect(
    runMerge({}, { favorites: [buildFavorite({ groupId: 'missing' })] }).favorites,
  ).toMatchObject([{ groupId: DEFAULT_GROUP_ID }]);
});

test('an emergency cannot be imported as an action', () => {
  expect(
    runMerge({}, { actionEntries: [buildAction({ contentId: 'scenario-stroke' })] }).actionEntries,
  ).toEqual([]);
});

test('records with unknown ids are counted across collections', () => {
  const backup = buildRecords({
    favorites: [buildFavorite(), buildFavorite({ contentId: 'removed-item' })],
    readMarks: [{ contentId: 'removed-item', readAt: NOW }],
  });

  expect(previewImport(backup, library).droppedCount).toBe(2);
});
