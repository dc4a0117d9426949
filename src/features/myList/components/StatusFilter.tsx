import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { STATUS_TONES } from '@/components/actions/ActionBadges';
import { BADGE_TONES } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { IconName } from '@/domain/content/types';
import { ACTION_STATUSES, type ActionEntry, type ActionStatus } from '@/domain/records/types';
import { useTranslator } from '@/hooks/useLanguage';

const STATUS_ICONS: Record<ActionStatus, IconName> = {
  todo: 'ellipse-outline',
  doing: 'contrast',
  paused: 'pause',
  done: 'checkmark',
};

interface StatusFilterProps {
  entries: ActionEntry[];
  selectedStatus: ActionStatus | null;
  onSelect: (status: ActionStatus | null) => void;
}

/** The count of each status. A press filters by it, and a second press clears the filter. */
export function StatusFilter({ entries, selectedStatus, onSelect }: StatusFilterProps): ReactNode {
  const t = useTranslator();
  return (
    <Card className="flex-row flex-wrap p-1">
      {ACTION_STATUSES.map(status => {
        const label = t(`actions.${status}`);
        const count = entries.filter(entry => entry.status === status).length;
        const isSelected = status === selectedStatus;
        return (
          <Pressable
            key={status}
            role="button"
            aria-label={`${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : status)}
            className={clsx(
              'min-w-[23%] grow items-center rounded-control border py-1.5 active:opacity-60',
              isSelected ? 'border-primary bg-tint' : 'border-transparent',
            )}
          >
            <TintedIcon
              name={STATUS_ICONS[status]}
              color={BADGE_TONES[STATUS_TONES[status]].color}
              size={28}
            />
            <Text variant="large" weight="bold">
              {count}
            </Text>
            <Text variant="badge" color="tertiary">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
