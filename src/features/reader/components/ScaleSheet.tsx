import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

export interface Scale {
  title: string;
  note: string;
  levels: { name: string; meaning: string; isCurrent: boolean; symbol?: ReactNode }[];
}

export function ScaleSheet({ scale, onClose }: { scale: Scale; onClose: () => void }): ReactNode {
  return (
    <Sheet title={scale.title} onClose={onClose}>
      <RowGroup>
        {scale.levels.map(({ name, meaning, isCurrent, symbol }) => (
          <View
            key={name}
            accessible
            aria-selected={isCurrent}
            className={clsx('flex-row items-center gap-3 px-3.5 py-3', isCurrent && 'bg-tint')}
          >
            {symbol}
            <View className="flex-1">
              <Text weight="semibold">{name}</Text>
              <Text variant="caption" color="secondary">
                {meaning}
              </Text>
            </View>
            {isCurrent && <Icon name="checkmark" color="primary" />}
          </View>
        ))}
      </RowGroup>
      <Text variant="caption" color="tertiary">
        {scale.note}
      </Text>
    </Sheet>
  );
}
