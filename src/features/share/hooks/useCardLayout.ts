import { useCallback, useMemo, useState } from 'react';
import { layOutCard, type CardLayout } from '@/domain/share/pagination';
import type { CardBlock } from '@/domain/share/types';

const FRAME_KEYS = ['firstHeader', 'runningHeader', 'footer'] as const;

/** The measurement key of a part that surrounds the blocks of a page. */
export type FrameKey = (typeof FRAME_KEYS)[number];

export interface MeasurementRequest {
  blocksByKey: ReadonlyMap<string, CardBlock>;
  /** `key` is a FrameKey or a key of `blocksByKey`, and `height` is in image pixels. */
  onMeasure: (key: string, height: number) => void;
}

interface CardLayoutState extends MeasurementRequest {
  /** Null until every height that it depends on has been measured. */
  layout: CardLayout | null;
}

/**
 * Lays out `blocks` from measured heights. It requests a measurement of each block whose height
 * the layout reads, so the parts of a split block are measured in a further pass.
 */
export function useCardLayout(
  blocks: CardBlock[],
  isPaginationRequested: boolean,
): CardLayoutState {
  const [heights, setHeights] = useState<Partial<Record<string, number>>>({});
  const onMeasure = useCallback(
    (key: string, height: number) => setHeights(previous => ({ ...previous, [key]: height })),
    [],
  );

  return useMemo(() => {
    const blocksByKey = new Map<string, CardBlock>();
    const metrics = {
      firstHeaderHeight: heights.firstHeader ?? 0,
      runningHeaderHeight: heights.runningHeader ?? 0,
      footerHeight: heights.footer ?? 0,
      getBlockHeight(block: CardBlock): number {
        // Keyed by content, so that a changed block never has a stale height.
        const key = JSON.stringify(block);
        blocksByKey.set(key, block);
        return heights[key] ?? 0;
      },
    };
    const layout = layOutCard(blocks, metrics, isPaginationRequested);
    const isMeasured = [...FRAME_KEYS, ...blocksByKey.keys()].every(key => key in heights);
    return { layout: isMeasured ? layout : null, blocksByKey, onMeasure };
  }, [blocks, heights, isPaginationRequested, onMeasure]);
}
