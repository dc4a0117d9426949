import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { useIsCompact } from '@/hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** A footer icon above its label. In a compact layout the label is for screen readers only. */
export function ToolbarButton({ icon, label, isSelected, onPress }: ToolbarButtonProps): ReactNode {
  const isCompact = useIsCompact();
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-12 min-w-11 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon name={icon} color={color} size={22} />
      {!isCompact && (
        <Text variant="badge" color={color} className="min-w-[60px] text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
