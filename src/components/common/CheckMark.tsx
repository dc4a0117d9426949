import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The round indicator of a radio or checkbox row. The row carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-control',
      )}
    >
      {isChecked && <Icon name="checkmark" color="on-primary" size={16} />}
    </View>
  );
}
