import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { useIsShort } from '@/hooks/useLayout';
import { Button, type ButtonProps } from './Button';
import { TintedIcon } from './Icon';
import { Heading, Text } from './Text';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state that says what to do next. */
export function MessageView({ icon, title, message, action }: MessageViewProps): ReactNode {
  const isShort = useIsShort();
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-4 py-8">
      {!isShort && (
        <View className="mb-3 rounded-full bg-tint p-[18px]">
          <TintedIcon name={icon} size={84} />
        </View>
      )}
      <Heading variant="large" className="text-center">
        {title}
      </Heading>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button className="mt-3 min-w-40 max-w-full" {...action} />}
    </View>
  );
}
