import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTokens } from '@/hooks/useTokens';
import { Icon } from './Icon';
import { MAX_SYSTEM_FONT_SCALE, Text } from './Text';

/** A TextInput in the app's font and colours, without a frame. */
export function ThemedInput({
  className,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, fontFamilies } = useTokens();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      placeholderTextColor={colors.tertiary}
      cursorColor={colors.primary}
      // iOS misaligns the text of a single-line input that has a line height.
      className={clsx(
        props.multiline ? 'text-heading' : 'text-[length:var(--font-size-heading)]',
        'text-foreground',
        className,
      )}
      style={[styles.input, { fontFamily: fontFamilies.regular }]}
      {...props}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  counter?: string;
}

export function TextField({
  label,
  error,
  counter,
  multiline,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="heading" weight="bold">
        {label}
      </Text>
      {error && <FieldError message={error} />}
      <View
        className={clsx(
          'rounded-card border bg-surface',
          error ? 'border-danger' : 'border-border',
        )}
      >
        <ThemedInput
          aria-label={label}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={clsx('px-3.5 py-3', multiline ? 'h-36' : 'min-h-12')}
          {...props}
        />
        {counter && (
          <Text
            variant="caption"
            color={error ? 'danger' : 'tertiary'}
            className="px-3.5 pb-2.5 text-right"
          >
            {counter}
          </Text>
        )}
      </View>
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" color="danger" size={16} />
      <Text role="alert" aria-live="polite" variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

// On Android, the font padding of Noto Sans would nearly triple the input's height.
const styles = StyleSheet.create({ input: { includeFontPadding: false } });
