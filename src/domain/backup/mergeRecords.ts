import { DEFAULT_GROUP_ID, renumberGroups, sortGroups } from '../favorites';
import { limitRecentViews } from '../reading';
import type { ActionEntry, FavoriteGroup, PersonalRecords, Timestamp } from '../records/types';

/** Merges `imported` into `local`. Records match by `contentId`; the newer wins and a tie keeps the local one. */
export function mergeRecords(
  local: PersonalRecords,
  imported: PersonalRecords,
  createId: () => string,
): PersonalRecords {
  const { groups, mergedIdByImportedId } = mergeGroups(
    local.favoriteGroups,
    imported.favoriteGroups,
  );
  const importedFavorites = imported.favorites.map(favorite => ({
    ...favorite,
    groupId: mergedIdByImportedId.get(favorite.groupId) ?? DEFAULT_GROUP_ID,
  }));
  const actionEntries = mergeByContentId(
    local.actionEntries,
    imported.actionEntries,
    entry => entry.updatedAt,
  );
  const recentViews = mergeByContentId(
    local.recentViews,
    imported.recentViews,
    view => view.viewedAt,
  );
  return {
    favorites: mergeByContentId(local.favorites, importedFavorites, favorite => favorite.addedAt),
    favoriteGroups: groups,
    readMarks: mergeByContentId(local.readMarks, imported.readMarks, mark => mark.readAt),
    readingPositions: mergeByContentId(
      local.readingPositions,
      imported.readingPositions,
      position => position.savedAt,
    ),
    actionEntries: replaceDuplicateIds(actionEntries, createId),
    recentViews: limitRecentViews(recentViews),
  };
}

function mergeByContentId<Value extends { contentId: string }>(
  local: Value[],
  imported: Value[],
  getTimestamp: (record: Value) => Timestamp,
): Value[] {
  const recordsByContentId = new Map(local.map(record => [record.contentId, record]));
  for (const record of imported) {
    const existing = recordsByContentId.get(record.contentId);
    if (!existing || getTimestamp(record) > getTimestamp(existing)) {
      recordsByContentId.set(record.contentId, record);
    }
  }
  return [...recordsByContentId.values()];
}

/** Groups match by id, then by name. Unmatched imported groups follow the local ones. */
function mergeGroups(
  local: FavoriteGroup[],
  imported: FavoriteGroup[],
): { groups: FavoriteGroup[]; mergedIdByImportedId: Map<string, string> } {
  const groups = sortGroups(local);
  const mergedIdByImportedId = new Map<string, string>();
  for (const group of sortGroups(imported).filter(({ id }) => id !== DEFAULT_GROUP_ID)) {
    const match =
      groups.find(({ id }) => id === group.id) ?? groups.find(({ name }) => name === group.name);
    if (!match) {
      groups.push(group);
    }
    mergedIdByImportedId.set(group.id, (match ?? group).id);
  }
  return { groups: renumberGroups(groups), mergedIdByImportedId };
}

/** Two entries with one id would share a storage key, and one would overwrite the other. */
function replaceDuplicateIds(entries: ActionEntry[], createId: () => string): ActionEntry[] {
  const usedIds = new Set<string>();
  return entries.map(entry => {
    const uniqueEntry = usedIds.has(entry.id) ? { ...entry, id: createId() } : entry;
    usedIds.add(uniqueEntry.id);
    return uniqueEntry;
  });
}
