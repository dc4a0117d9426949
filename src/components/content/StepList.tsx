import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { splitStep } from '@/domain/content/library';
import type { Scenario } from '@/domain/content/types';
import { useIsCompact } from '@/hooks/useLayout';
import { Text } from '../common/Text';

/** A scenario's numbered steps, in large type for an emergency. */
export function StepList({ scenario }: { scenario: Scenario }): ReactNode {
  const { steps, isEmergency } = scenario;
  const isStacked = useIsCompact() && isEmergency;
  return (
    <View className={isEmergency ? 'gap-6' : 'gap-4'}>
      {steps.map(splitStep).map(({ command, detail }, index) => (
        <View key={command} accessible className={isStacked ? 'gap-2' : 'flex-row gap-3'}>
          <View
            className={clsx(
              'items-center justify-center self-start rounded-full',
              isEmergency
                ? 'min-h-10 min-w-10 border border-danger-border bg-danger-fill'
                : 'min-h-7 min-w-7 bg-primary-fill',
            )}
          >
            <Text
              variant={isEmergency ? 'large' : 'caption'}
              weight="bold"
              color={isEmergency ? 'danger' : 'primary'}
            >
              {index + 1}
            </Text>
          </View>
          <View className="shrink gap-1 pt-[3px]">
            <Text variant={isEmergency ? 'hero' : 'heading'} weight="bold">
              {command}
            </Text>
            <Text variant={isEmergency ? 'large' : 'row'} color="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
