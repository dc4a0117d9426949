import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { splitStep } from '@/domain/content/library';
import type { Scenario } from '@/domain/content/types';
import { useIsCompact } from '@/hooks/useLayout';
import { Text } from '../common/Text';

const ORDINARY_VARIANTS = { command: 'heading', detail: 'row' } as const;
const EMERGENCY_VARIANTS = { command: 'hero', detail: 'large' } as const;
const COMPACT_EMERGENCY_VARIANTS = { command: 'large', detail: 'heading' } as const;

/** A scenario's numbered steps, in large type for an emergency. */
export function StepList({ scenario }: { scenario: Scenario }): ReactNode {
  const { steps, isEmergency } = scenario;
  const emergencyVariants = useIsCompact() ? COMPACT_EMERGENCY_VARIANTS : EMERGENCY_VARIANTS;
  const variants = isEmergency ? emergencyVariants : ORDINARY_VARIANTS;
  return (
    <View className={isEmergency ? 'gap-6' : 'gap-4'}>
      {steps.map(splitStep).map(({ command, detail }, index) => (
        <View key={command} accessible className="flex-row gap-3">
          <View
            className={clsx(
              'items-center justify-center self-start rounded-full',
              isEmergency
                ? 'min-h-10 min-w-10 border border-danger-border bg-danger-fill'
                : 'min-h-7 min-w-7 bg-primary-fill',
            )}
          >
            <Text
              variant={isEmergency ? 'heading' : 'caption'}
              weight="bold"
              color={isEmergency ? 'danger' : 'primary'}
            >
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-1 pt-[3px]">
            <Text variant={variants.command} weight="bold">
              {command}
            </Text>
            <Text variant={variants.detail} color="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
