import { createContext, useCallback, useContext } from 'react';
import { getEntry, isEmergency } from '@/domain/content/library';
import { useAppNavigation } from './useAppNavigation';
import { useLibrary } from './useLanguage';

/** A screen that can also be shown in a detail pane. */
export interface DetailRoute {
  name: 'Content' | 'ActionEditor';
  contentId: string;
}

interface DetailSelection {
  selectedId?: string;
  selectRoute: (route: DetailRoute) => void;
}

/** Provided to a list that has a detail pane beside it. */
export const DetailSelectionContext = createContext<DetailSelection | null>(null);

function useOpenDetail(name: DetailRoute['name']): (contentId: string) => void {
  const navigation = useAppNavigation();
  const library = useLibrary();
  const selectRoute = useContext(DetailSelectionContext)?.selectRoute;

  return useCallback(
    contentId => {
      if (selectRoute && !isEmergency(getEntry(library, contentId))) {
        selectRoute({ name, contentId });
      } else {
        // Returns to the screen if it is already in the stack, so an action never has two editors.
        navigation.navigate(name, { contentId }, { pop: true });
      }
    },
    [library, name, navigation, selectRoute],
  );
}

/** Returns a function that opens an entry: in the detail pane if there is one, except for an emergency. */
export function useOpenContent(): (contentId: string) => void {
  return useOpenDetail('Content');
}

/** Returns a function that opens the editor of an item's action. */
export function useOpenEditor(): (contentId: string) => void {
  return useOpenDetail('ActionEditor');
}

export function useIsSelected(contentId: string): boolean {
  return useContext(DetailSelectionContext)?.selectedId === contentId;
}
