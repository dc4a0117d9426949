import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TintedIcon } from '@/components/common/Icon';
import { ScrollBody } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { getMainPhoneNumbers } from '@/domain/content/suggestions';
import { EMERGENCY_GROUPS, type EmergencyScenario } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { useOpenContent } from '@/hooks/useOpenContent';
import { EmergencyLayout } from '../components/EmergencyLayout';

export function EmergenciesScreen(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  return (
    <EmergencyLayout title={t('emergency.title')} phoneNumbers={getMainPhoneNumbers(library)}>
      <ScrollBody contentContainerClassName="pt-1.5">
        {EMERGENCY_GROUPS.map(group => (
          <Section key={group} title={t(`emergency.${group}`)}>
            <View className="-m-1 flex-row flex-wrap">
              {library.emergencies
                .filter(emergency => emergency.emergencyGroup === group)
                .map(emergency => (
                  <EmergencyTile key={emergency.id} emergency={emergency} />
                ))}
            </View>
          </Section>
        ))}
      </ScrollBody>
    </EmergencyLayout>
  );
}

function EmergencyTile({ emergency }: { emergency: EmergencyScenario }): ReactNode {
  const openContent = useOpenContent();
  const isCompact = useIsCompact();
  return (
    <View className={clsx('p-1', isCompact ? 'w-full' : 'w-1/2')}>
      <Pressable
        role="button"
        aria-label={emergency.shortTitle}
        onPress={() => openContent(emergency.id)}
        className="min-h-16 grow flex-row items-center gap-2 rounded-card border border-border bg-surface p-2 active:opacity-60"
      >
        <TintedIcon name={emergency.icon} color="danger" size={34} />
        <Text weight="semibold" className="flex-1">
          {emergency.shortTitle}
        </Text>
      </Pressable>
    </View>
  );
}
