import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

export const BADGE_TONES = {
  neutral: { fillClass: 'bg-muted', color: 'secondary' },
  primary: { fillClass: 'bg-primary-fill', color: 'primary' },
  info: { fillClass: 'bg-info-fill', color: 'info' },
  warning: { fillClass: 'bg-warning-fill', color: 'warning' },
  danger: { fillClass: 'bg-danger-fill', color: 'danger' },
  hero: { fillClass: 'bg-hero-badge', color: 'on-hero' },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

export type BadgeTone = keyof typeof BADGE_TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  /** Drawn before the label, in place of an icon. */
  leading?: ReactNode;
}

export function Badge({ label, tone = 'neutral', icon, leading }: BadgeProps): ReactNode {
  const { fillClass, color } = BADGE_TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-badge px-2 py-[3px]',
        fillClass,
      )}
    >
      {icon ? <Icon name={icon} color={color} size={13} /> : leading}
      <Text variant="badge" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: PropsWithChildren): ReactNode {
  return <View className="shrink flex-row flex-wrap items-center gap-1.5">{children}</View>;
}
