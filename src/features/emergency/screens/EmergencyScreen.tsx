import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ScrollBody } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Heading, Text } from '@/components/common/Text';
import { Disclaimer } from '@/components/content/Disclaimer';
import { EntryRow } from '@/components/content/EntryRow';
import { EntrySources } from '@/components/content/EntrySources';
import { ShareButton } from '@/components/content/ShareButton';
import { StepList } from '@/components/content/StepList';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getEntry } from '@/domain/content/library';
import type { EmergencyScenario } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { CompressionPacer } from '../components/CompressionPacer';
import { EmergencyLayout } from '../components/EmergencyLayout';

/** The quick-reference layout. It always opens at the first step, and has no add or tick control. */
export function EmergencyScreen({ emergency }: { emergency: EmergencyScenario }): ReactNode {
  const t = useTranslator();
  const isCompact = useIsCompact();
  // In large text the intro follows the steps, so that the first one stays in view. A hazard's
  // intro always leads, because it says to get out before calling.
  const isIntroFirst = !isCompact || emergency.emergencyGroup === 'hazard';
  const intro = <Text color="secondary">{emergency.intro}</Text>;
  return (
    <EmergencyLayout
      phoneNumbers={emergency.phoneNumbers}
      topBarButtons={
        <>
          <FavoriteButton contentId={emergency.id} placement="topBar" color="on-emergency" />
          <ShareButton contentId={emergency.id} color="on-emergency" />
        </>
      }
    >
      <ScrollBody columnClassName="max-w-reading px-5" contentContainerClassName="pt-3">
        <View className="gap-1.5">
          <Heading variant={isCompact ? 'heading' : 'title'}>{emergency.title}</Heading>
          {isIntroFirst && intro}
        </View>
        <StepList scenario={emergency} />
        <WarningList warnings={emergency.warnings} />
        {!isIntroFirst && intro}
        <LinkSection title={t('emergency.related')} contentIds={emergency.relatedIds} />
        <LinkSection title={t('emergency.background')} contentIds={emergency.itemIds} />
        <EntrySources entry={emergency} />
        <Disclaimer />
      </ScrollBody>
      {emergency.hasPacer && <CompressionPacer />}
    </EmergencyLayout>
  );
}

function WarningList({ warnings }: { warnings: string[] }): ReactNode {
  const t = useTranslator();
  return (
    <View className="mt-2 gap-2.5 rounded-card border border-danger-border bg-danger-fill p-4">
      <Heading color="danger">{t('emergency.warnings')}</Heading>
      {warnings.map(warning => (
        <View key={warning} className="flex-row gap-2">
          <View className="pt-[3px]">
            <Icon name="close-circle" color="danger" size={22} />
          </View>
          <Text variant="large" className="flex-1">
            {warning}
          </Text>
        </View>
      ))}
    </View>
  );
}

function LinkSection({ title, contentIds }: { title: string; contentIds: string[] }): ReactNode {
  const library = useLibrary();
  return (
    contentIds.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {contentIds.map(id => (
            <EntryRow key={id} entry={getEntry(library, id)} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
