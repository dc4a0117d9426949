import { useMemo } from 'react';
import { findAction, getVisibleActions } from '@/domain/actions/queries';
import { DEFAULT_GROUP_ID, resolveGroupId, sortGroups } from '@/domain/favorites';
import { hasReadMark } from '@/domain/reading';
import { sortNewestFirst } from '@/domain/records/timestamps';
import type { ActionEntry, CollectionName, Favorite } from '@/domain/records/types';
import { useSelector } from './useAppContext';
import { useLibrary, useTranslator } from './useLanguage';

export interface GroupWithFavorites {
  id: string;
  name: string;
  favorites: Favorite[];
}

export function useVisibleActions(): ActionEntry[] {
  const entries = useSelector(state => state.records.actionEntries);
  const library = useLibrary();
  return useMemo(() => getVisibleActions(entries, library), [entries, library]);
}

/** Returns the ids of the items that have an action. */
export function useListedItemIds(): string[] {
  return useVisibleActions().map(entry => entry.contentId);
}

export function useHasUnreadableData(): boolean {
  return useSelector(state => state.unreadableNames.length > 0);
}

export function useIsUnreadable(name: CollectionName): boolean {
  return useSelector(state => state.unreadableNames.includes(name));
}

export function useActionForItem(contentId: string): ActionEntry | undefined {
  return useSelector(state => findAction(state.records.actionEntries, contentId));
}

export function useDoneCount(itemIds: string[]): number {
  return useSelector(
    state =>
      state.records.actionEntries.filter(
        entry => entry.status === 'done' && itemIds.includes(entry.contentId),
      ).length,
  );
}

export function useIsRead(contentId: string): boolean {
  return useSelector(state => hasReadMark(state.records.readMarks, contentId));
}

export function useReadCount(itemIds: string[]): number {
  const readMarks = useSelector(state => state.records.readMarks);
  return readMarks.filter(mark => itemIds.includes(mark.contentId)).length;
}

export function useIsFavorite(contentId: string): boolean {
  return useSelector(state =>
    state.records.favorites.some(favorite => favorite.contentId === contentId),
  );
}

/** Returns Default and then the reader's groups, each with its visible favorites, newest first. */
export function useFavoriteGroups(): GroupWithFavorites[] {
  const t = useTranslator();
  const library = useLibrary();
  const groups = useSelector(state => state.records.favoriteGroups);
  const favorites = useSelector(state => state.records.favorites);

  return useMemo(() => {
    const visibleFavorites = sortNewestFirst(favorites, favorite => favorite.addedAt).filter(
      favorite => library.entriesById.has(favorite.contentId),
    );
    const defaultGroup = { id: DEFAULT_GROUP_ID, name: t('favorites.defaultGroup') };
    return [defaultGroup, ...sortGroups(groups)].map(({ id, name }) => ({
      id,
      name,
      favorites: visibleFavorites.filter(favorite => resolveGroupId(favorite, groups) === id),
    }));
  }, [favorites, groups, library, t]);
}
