import { getEntry } from './content/library';
import type { Favorite, FavoriteGroup, RecordsUpdate, Timestamp } from './records/types';

export const DEFAULT_GROUP_ID = '00000000-0000-0000-0000-000000000000';

/** What happens to the favorites of a deleted group. */
export type GroupDeletionMode = 'moveFavorites' | 'deleteFavorites';

export function sortGroups(groups: FavoriteGroup[]): FavoriteGroup[] {
  return [...groups].sort((first, second) => first.order - second.order);
}

/** Returns the group that shows `favorite`: Default if its own group does not exist. */
export function resolveGroupId(favorite: Favorite, groups: FavoriteGroup[]): string {
  return groups.some(group => group.id === favorite.groupId) ? favorite.groupId : DEFAULT_GROUP_ID;
}

/** Sets each group's `order` to its index in `groups`. */
export function renumberGroups(groups: Omit<FavoriteGroup, 'order'>[]): FavoriteGroup[] {
  return groups.map((group, order) => ({ ...group, order }));
}

/** Adds the entry to the group, or moves it there from another group. `addedAt` defaults to now. */
export function saveFavorite(
  contentId: string,
  groupId: string,
  addedAt?: Timestamp,
): RecordsUpdate {
  return (records, { library, now }) => ({
    ...records,
    favorites: [
      ...records.favorites.filter(favorite => favorite.contentId !== contentId),
      {
        contentId,
        contentType: getEntry(library, contentId).type,
        groupId,
        addedAt: addedAt ?? now,
      },
    ],
  });
}

export function removeFavorite(contentId: string): RecordsUpdate {
  return records => ({
    ...records,
    favorites: records.favorites.filter(favorite => favorite.contentId !== contentId),
  });
}

/** Appends a group. If `contentId` is given, that entry becomes the group's first favorite. */
export function createGroup(name: string, contentId?: string): RecordsUpdate {
  return (records, context) => {
    const id = context.createId();
    const favoriteGroups = renumberGroups([...sortGroups(records.favoriteGroups), { id, name }]);
    const nextRecords = { ...records, favoriteGroups };
    return contentId ? saveFavorite(contentId, id)(nextRecords, context) : nextRecords;
  };
}

export function renameGroup(groupId: string, name: string): RecordsUpdate {
  return records => ({
    ...records,
    favoriteGroups: records.favoriteGroups.map(group =>
      group.id === groupId ? { ...group, name } : group,
    ),
  });
}

export function moveGroup(groupId: string, toIndex: number): RecordsUpdate {
  return records => {
    const groups = sortGroups(records.favoriteGroups).filter(group => group.id !== groupId);
    const movedGroups = records.favoriteGroups.filter(group => group.id === groupId);
    groups.splice(toIndex, 0, ...movedGroups);
    return { ...records, favoriteGroups: renumberGroups(groups) };
  };
}

/** Does nothing for the Default group. */
export function deleteGroup(groupId: string, mode: GroupDeletionMode): RecordsUpdate {
  return records => {
    if (groupId === DEFAULT_GROUP_ID) {
      return records;
    }
    const favorites =
      mode === 'deleteFavorites'
        ? records.favorites.filter(favorite => favorite.groupId !== groupId)
        : records.favorites.map(favorite =>
            favorite.groupId === groupId ? { ...favorite, groupId: DEFAULT_GROUP_ID } : favorite,
          );
    const remainingGroups = sortGroups(records.favoriteGroups).filter(
      group => group.id !== groupId,
    );
    return { ...records, favorites, favoriteGroups: renumberGroups(remainingGroups) };
  };
}
