import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { ThemedInput } from '@/components/common/TextField';
import { useTranslator } from '@/hooks/useLanguage';

interface TimeStepperProps {
  label: string;
  text: string;
  step: number;
  /** The value at which stepping wraps to 0. */
  modulus: number;
  onChange: (text: string) => void;
}

/** An hour or a minute that can be typed or stepped. */
export function TimeStepper({ label, text, step, modulus, onChange }: TimeStepperProps): ReactNode {
  const t = useTranslator();

  function addToValue(delta: number): void {
    const value = (Number.parseInt(text, 10) || 0) + delta;
    onChange(String((value + modulus) % modulus).padStart(2, '0'));
  }

  return (
    <View className="flex-1 gap-1">
      <Text variant="caption" color="tertiary">
        {label}
      </Text>
      <Card className="flex-row items-center">
        <IconButton
          icon="remove"
          label={t('reminders.decrease', { field: label })}
          color="primary"
          onPress={() => addToValue(-step)}
        />
        <ThemedInput
          aria-label={label}
          inputMode="numeric"
          maxLength={2}
          selectTextOnFocus
          value={text}
          onChangeText={onChange}
          className="min-h-12 min-w-0 flex-1 p-0 text-center"
        />
        <IconButton
          icon="add"
          label={t('reminders.increase', { field: label })}
          color="primary"
          onPress={() => addToValue(step)}
        />
      </Card>
    </View>
  );
}
