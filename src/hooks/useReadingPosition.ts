import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { computeOffsetRatio, saveReadingPosition } from '@/domain/reading';
import { useAppStore } from './useAppContext';
import { useLifecycleEvent } from './useLifecycleEvent';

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
    const isWritable = !store.state.getState().unreadableNames.includes('readingPositions');
    if (offsetRatio.current !== null && isWritable) {
      store.updateRecords(saveReadingPosition(contentId, offsetRatio.current));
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
    onScroll: event => {
      if (offsetRatio.current !== null) {
        const { viewport, content } = heights.current;
        offsetRatio.current = computeOffsetRatio(
          event.nativeEvent.contentOffset.y,
          content - viewport,
        );
      }
    },
  };
}
