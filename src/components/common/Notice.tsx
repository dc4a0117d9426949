import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message?: string;
  action?: TextButtonProps;
}

export function Notice({ icon, title, message, action }: NoticeProps): ReactNode {
  return (
    <View className="flex-row gap-2.5 rounded-card border border-warning-border bg-warning-fill p-3">
      <Icon name={icon} color="warning" size={18} />
      <View className="flex-1 gap-0.5">
        {title && (
          <Text variant="caption" weight="semibold" color="warning">
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" color="warning">
            {message}
          </Text>
        )}
        {action && (
          <View className="flex-row items-center gap-1 pt-1.5">
            <TextButton color="warning" {...action} />
            <Icon name="chevron-forward" color="warning" size={14} />
          </View>
        )}
      </View>
    </View>
  );
}
