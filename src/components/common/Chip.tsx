import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({ label, isSelected = false, trailingIcon, onPress }: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary-fill' : 'border-border bg-surface',
        )}
      >
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={color}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
      </View>
    </Pressable>
  );
}

/** A line of chips that scrolls to the edges of a parent with 16 pt of padding. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
