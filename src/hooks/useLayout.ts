import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTokens } from './useTokens';

const MIN_WIDE_WIDTH = 768;
const MIN_TALL_HEIGHT = 500;
/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 295;

/** The width of the enclosing column in a split layout. */
export const PaneWidthContext = createContext<number | null>(null);

/** True if the window fits a navigation rail, a list and a detail pane. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}

/** True for a phone held sideways. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_TALL_HEIGHT && width > MIN_TALL_HEIGHT;
}

/** True if text is so large for the available width that side-by-side labels must stack. */
export function useIsCompact(): boolean {
  const dimensions = useWindowDimensions();
  const width = useContext(PaneWidthContext) ?? dimensions.width;
  return width / (useTokens().fontScale * dimensions.fontScale) < MIN_REGULAR_WIDTH;
}
