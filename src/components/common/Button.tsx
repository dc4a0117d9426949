import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { useTokens } from '@/hooks/useTokens';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'on-primary' },
  tonal: { fillClass: 'bg-primary-fill', color: 'primary' },
  neutral: { fillClass: 'bg-muted', color: 'foreground' },
  danger: { fillClass: 'bg-danger', color: 'on-danger' },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  className,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTokens();
  const { fillClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[50px] flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-80',
        fillClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="heading" weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
