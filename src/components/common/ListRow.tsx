import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Chevron } from './Icon';
import { SelectionBar } from './SelectionBar';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  /** A caption above the title. */
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  /** Drawn below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  leading,
  trailing = <Chevron />,
  isHighlighted,
  children,
  className,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={clsx(
        'min-h-14 flex-row items-center gap-3 px-3.5 py-3 active:opacity-60',
        isHighlighted && 'bg-tint',
        className,
      )}
      {...props}
    >
      {isHighlighted && <SelectionBar />}
      {leading}
      <View className="flex-1 gap-1">
        {overline && (
          <Text variant="caption" color="tertiary" className="-mb-0.5">
            {overline}
          </Text>
        )}
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="tertiary" className="-mt-0.5">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}
