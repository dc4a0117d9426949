import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTokens } from '@/hooks/useTokens';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  label?: string;
}

export function ProgressBar({ ratio, color = 'accent', label }: ProgressBarProps): ReactNode {
  const { colors } = useTokens();
  return (
    <View className="min-h-3 flex-row items-center gap-3">
      <View className="h-[5px] min-w-6 flex-1 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full"
          style={{ width: `${ratio * 100}%`, backgroundColor: colors[color] }}
        />
      </View>
      {label && (
        <Text variant="caption" color="tertiary" className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
}
