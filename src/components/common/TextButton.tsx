import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** Its negative margin keeps a 44 pt touch target from enlarging the line that holds it. */
export function TextButton({ label, color = 'primary', onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mx-2 -my-2.5 min-h-11 min-w-11 justify-center px-2 active:opacity-60"
    >
      <Text weight="semibold" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
