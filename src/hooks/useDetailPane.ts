import { createContext, useCallback, useContext, type RefObject } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Resolves to true if the pane's content can be closed or replaced. */
export type LeaveGuard = () => Promise<boolean>;

interface DetailPane {
  /** False if the window has become too narrow for both, and the pane covers its list. */
  isBesideList: boolean;
  leaveGuard: RefObject<LeaveGuard | null>;
  closePane: () => void;
}

/** Provided to a screen that is shown in a detail pane. */
export const DetailPaneContext = createContext<DetailPane | null>(null);

export function useDetailPane(): DetailPane | null {
  return useContext(DetailPaneContext);
}

/** Returns a function that closes the enclosing detail pane, or else the stack screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const popScreen = useCallback(() => {
    // After a double tap, the second call would pop the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
  return useDetailPane()?.closePane ?? popScreen;
}
