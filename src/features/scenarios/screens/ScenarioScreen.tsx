import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReminderNotice } from '@/components/actions/ReminderNotice';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { EntrySources } from '@/components/content/EntrySources';
import { EntryTitle } from '@/components/content/EntryTitle';
import { ReadingBody } from '@/components/content/ReadingBody';
import { ScenarioProgress } from '@/components/content/ScenarioRow';
import { ShareButton } from '@/components/content/ShareButton';
import { StepList } from '@/components/content/StepList';
import { CallButtons } from '@/components/emergency/CallButtons';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getItems } from '@/domain/content/library';
import type { OrdinaryScenario } from '@/domain/content/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { NumberedItem } from '../components/NumberedItem';
import { ScenarioFooter } from '../components/ScenarioFooter';

export function ScenarioScreen({ scenario }: { scenario: OrdinaryScenario }): ReactNode {
  const t = useTranslator();
  const now = useCurrentTime();
  const items = getItems(useLibrary(), scenario.itemIds);
  return (
    <Screen>
      <TopBar>
        <FavoriteButton contentId={scenario.id} placement="topBar" />
        <ShareButton contentId={scenario.id} />
      </TopBar>
      {scenario.phoneNumbers.length > 0 && (
        <View className="w-full max-w-reading self-center px-5 pb-2">
          <CallButtons phoneNumbers={scenario.phoneNumbers} />
        </View>
      )}
      <ReadingBody contentId={scenario.id}>
        <EntryTitle entry={scenario} overline={t(`topics.${scenario.theme}`)} />
        <Text variant="reading" color="secondary" className="-mt-1.5">
          {scenario.intro}
        </Text>
        <ReminderNotice itemIds={scenario.itemIds} />
        {scenario.steps.length > 0 && (
          <Section title={t('scenarios.steps')}>
            <Card className="p-3.5">
              <StepList scenario={scenario} />
            </Card>
          </Section>
        )}
        <Section title={t('scenarios.items')}>
          <ScenarioProgress scenario={scenario} />
          {items.map((item, index) => (
            <NumberedItem key={item.id} item={item} position={index + 1} now={now} />
          ))}
        </Section>
        <EntrySources entry={scenario} />
      </ReadingBody>
      <ScenarioFooter scenario={scenario} />
    </Screen>
  );
}
