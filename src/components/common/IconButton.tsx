import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '@/domain/content/types';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isBordered?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color,
  isBordered,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        isBordered && 'border border-border bg-surface',
      )}
    >
      <Icon name={icon} color={color} size={22} />
    </Pressable>
  );
}
