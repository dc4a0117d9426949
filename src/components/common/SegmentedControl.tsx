import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCompact } from '@/hooks/useLayout';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  /** For labels that are not in the app's language. */
  getFontFamily?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Its segments wrap onto a second line when large text does not fit on one. */
export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  getFontFamily,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const columnCount = useIsCompact() && values.length === 4 ? 2 : values.length;
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-card bg-border p-0.5">
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-xl px-2 active:opacity-60',
              isSelected && 'bg-page',
            )}
            style={{ minWidth: `${Math.floor(99 / columnCount)}%` }}
          >
            <Text
              weight="semibold"
              color={isSelected ? 'primary' : 'secondary'}
              style={getFontFamily && { fontFamily: getFontFamily(value) }}
            >
              {getLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
