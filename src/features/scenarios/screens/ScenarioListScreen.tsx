import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupedList } from '@/components/common/GroupedList';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { TabTitle } from '@/components/common/TabTitle';
import { ScenarioRow } from '@/components/content/ScenarioRow';
import { TopicFilter } from '@/components/content/TopicFilter';
import { getScenariosByTheme } from '@/domain/content/library';
import { TOPICS, type TopicKey } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { EmergencyShortcuts } from '../components/EmergencyShortcuts';

export function ScenarioListScreen(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const [selectedTheme, setSelectedTheme] = useState<TopicKey | null>(null);
  const sections = (selectedTheme ? [selectedTheme] : TOPICS).map(theme => {
    const rows = getScenariosByTheme(library, theme);
    return {
      key: theme,
      title: t(`topics.${theme}`),
      caption: t('scenarios.scenarioCount', { count: rows.length }),
      rows,
    };
  });

  const header = (
    <View className="-mb-2 gap-2">
      <TabTitle overline={t('scenarios.subtitle')} title={t('tabs.scenarios')}>
        <SearchButton isBordered />
      </TabTitle>
      <EmergencyShortcuts />
      <TopicFilter selectedTopic={selectedTheme} onSelect={setSelectedTheme} />
    </View>
  );
  return (
    <Screen>
      <GroupedList
        header={header}
        sections={sections}
        getRowKey={scenario => scenario.id}
        renderRow={scenario => <ScenarioRow scenario={scenario} />}
      />
    </Screen>
  );
}
