import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Footer, Screen } from '@/components/common/Screen';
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
import { useActionCommands } from '@/hooks/useActionCommands';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useVisibleActions } from '@/hooks/useRecords';
import { NumberedItem } from '../components/NumberedItem';

export function ScenarioScreen({ scenario }: { scenario: OrdinaryScenario }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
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
        {scenario.schedule && (
          <View className="rounded-card border border-primary-fill bg-tint">
            <ListRow
              title={t('plan.title')}
              subtitle={t('plan.entryDetail')}
              leading={<TintedIcon name="calendar-outline" />}
              onPress={() => navigation.navigate('Plan', { scenarioId: scenario.id })}
            />
          </View>
        )}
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
      <Footer>
        <AddRemainingButton itemIds={scenario.itemIds} />
      </Footer>
    </Screen>
  );
}

function AddRemainingButton({ itemIds }: { itemIds: string[] }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { addItems } = useActionCommands();
  const entries = useVisibleActions();
  const remainingIds = itemIds.filter(itemId => !entries.some(entry => entry.contentId === itemId));
  const count = remainingIds.length;
  if (count === 0) {
    return (
      <Button
        label={t('scenarios.allAdded')}
        icon="checkmark"
        variant="tonal"
        className="flex-1"
        onPress={() => navigation.popTo('Tabs', { screen: 'MyList' })}
      />
    );
  }
  return (
    <Button
      label={t(count === itemIds.length ? 'scenarios.addAll' : 'scenarios.addRemaining', { count })}
      icon="add"
      className="flex-1"
      onPress={() => addItems(remainingIds.map(contentId => ({ contentId })))}
    />
  );
}
