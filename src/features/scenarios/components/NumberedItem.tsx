import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_TONES } from '@/components/actions/ActionBadges';
import { AddableItemRow } from '@/components/actions/AddableItemRow';
import { BADGE_TONES } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { AdviceItem } from '@/domain/content/types';
import { useActionForItem } from '@/hooks/useRecords';

interface NumberedItemProps {
  item: AdviceItem;
  position: number;
  now: Date;
}

/** A scenario's item beside its number, which takes the colour of the item's status. */
export function NumberedItem({ item, position, now }: NumberedItemProps): ReactNode {
  const status = useActionForItem(item.id)?.status ?? 'todo';
  const { fillClass, color } = BADGE_TONES[STATUS_TONES[status]];
  const isDone = status === 'done';
  return (
    <View className="flex-row items-center gap-2.5">
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-full border',
          isDone ? 'border-primary bg-primary' : ['border-border', fillClass],
        )}
      >
        {isDone ? (
          <Icon name="checkmark" color="on-primary" size={18} />
        ) : (
          <Text variant="badge" weight="bold" color={color} maxFontSizeMultiplier={1.2}>
            {position}
          </Text>
        )}
      </View>
      <Card className="flex-1">
        <AddableItemRow item={item} now={now} />
      </Card>
    </View>
  );
}
