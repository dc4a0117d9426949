import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { computeOffsetRatio, saveReadingPosition } from '@/domain/reading';
import { useAppStore } from './useAppContext';
import { useLifecycleEvent } from './useLifecycleEvent';

/** In points. */
const ROUNDING_TOLERANCE = 2;

type PositionProps = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
> & {
  ref: RefObject<ScrollView | null>;
};

/** Returns ScrollView props that restore the entry's reading position, and save it on blur and on background. */
export function useReadingPosition(contentId: string): PositionProps {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollView>(null);
  const heights = useRef({ viewport: 0, content: 0 });
  /** Null until the saved position has been restored. */
  const offsetRatio = useRef<number | null>(null);

  const savePosition = useCallback(() => {
    if (offsetRatio.current !== null) {
      store.updateHistory(saveReadingPosition(contentId, offsetRatio.current));
    }
  }, [contentId, store]);

  useFocusEffect(useCallback(() => savePosition, [savePosition]));
  useLifecycleEvent('background', () => isFocused && savePosition());

  function getSavedRatio(): number {
    const { readingPositions } = store.state.getState().records;
    return readingPositions.find(position => position.contentId === contentId)?.offsetRatio ?? 0;
  }

  /** Scrolls once both heights are known, and again when rotation, text size or language changes one. */
  function updateHeight(name: 'viewport' | 'content', height: number): void {
    // A hidden screen reports a height of 0.
    if (height === 0 || height === heights.current[name]) {
      return;
    }
    heights.current[name] = height;
    const { viewport, content } = heights.current;
    if (viewport > 0 && content > 0) {
      offsetRatio.current ??= getSavedRatio();
      scrollView.current?.scrollTo({
        y: offsetRatio.current * Math.max(0, content - viewport),
        animated: false,
      });
    }
  }

  return {
    ref: scrollView,
    scrollEventThrottle: 16,
    onLayout: event => updateHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => updateHeight('content', height),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const scrollRange = contentSize.height - layoutMeasurement.height;
      // A size change can move the offset before `updateHeight` is called. That is not the reader scrolling.
      const isResizing =
        Math.abs(heights.current.content - heights.current.viewport - scrollRange) >
        ROUNDING_TOLERANCE;
      if (offsetRatio.current !== null && !isResizing) {
        offsetRatio.current = computeOffsetRatio(contentOffset.y, scrollRange);
      }
    },
  };
}
