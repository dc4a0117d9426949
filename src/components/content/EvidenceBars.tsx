import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Evidence } from '@/domain/content/types';
import { useTokens } from '@/hooks/useTokens';
import type { ColorName } from '@/theme/colors';

const BAR_HEIGHTS = [6, 9, 12];
const FILLED_BAR_COUNTS: Record<Evidence, number> = {
  strong: 3,
  moderate: 2,
  limited: 1,
  experience: 0,
};

export function EvidenceBars({
  evidence,
  color,
}: {
  evidence: Evidence;
  color: ColorName;
}): ReactNode {
  const { colors } = useTokens();
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={clsx(
            'w-[3px] rounded-sm',
            index >= FILLED_BAR_COUNTS[evidence] && 'opacity-25',
          )}
          style={{ height, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}
