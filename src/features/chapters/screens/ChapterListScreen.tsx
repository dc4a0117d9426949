import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { GroupedList } from '@/components/common/GroupedList';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { TabTitle } from '@/components/common/TabTitle';
import { ChapterRow } from '@/components/content/ChapterRow';
import { TopicFilter } from '@/components/content/TopicFilter';
import { TOPICS, type TopicKey } from '@/domain/content/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';

export function ChapterListScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { chapters, items, articles, terms } = useLibrary();
  const [selectedTopic, setSelectedTopic] = useState<TopicKey | null>(null);
  const sections = (selectedTopic ? [selectedTopic] : TOPICS).map(topic => ({
    key: topic,
    title: t(`topics.${topic}`),
    rows: chapters.filter(chapter => chapter.topic === topic),
  }));

  const header = (
    <View className="-mb-2 gap-2">
      <TabTitle
        overline={t('chapters.summary', { chapterCount: chapters.length, itemCount: items.length })}
        title={t('tabs.chapters')}
      >
        <SearchButton isBordered />
      </TabTitle>
      <View className="flex-row flex-wrap gap-2">
        <ShortcutCard
          title={t('chapters.articles')}
          subtitle={t('chapters.articleCount', { count: articles.length })}
          leading={<TintedIcon name="newspaper-outline" color="violet" size={32} />}
          onPress={() => navigation.navigate('Articles')}
        />
        <ShortcutCard
          title={t('chapters.glossary')}
          subtitle={t('chapters.termCount', { count: terms.length })}
          leading={<TintedIcon name="text-outline" color="cyan" size={32} />}
          onPress={() => navigation.navigate('Glossary')}
        />
      </View>
      <TopicFilter selectedTopic={selectedTopic} onSelect={setSelectedTopic} />
    </View>
  );
  return (
    <Screen>
      <GroupedList
        header={header}
        sections={sections}
        getRowKey={chapter => chapter.id}
        renderRow={chapter => <ChapterRow chapter={chapter} />}
      />
    </Screen>
  );
}

function ShortcutCard(props: ListRowProps): ReactNode {
  return (
    <Card className={useIsCompact() ? 'w-full' : 'flex-1'}>
      <ListRow trailing={null} className="pr-1" {...props} />
    </Card>
  );
}
