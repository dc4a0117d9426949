import type { ReactNode } from 'react';
import { GroupedList, type ListSection } from '@/components/common/GroupedList';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { TopBar } from '@/components/common/TopBar';
import { ChapterRow } from '@/components/content/ChapterRow';
import { ScenarioRow } from '@/components/content/ScenarioRow';
import { getScenariosByTheme } from '@/domain/content/library';
import type { Chapter, Scenario } from '@/domain/content/types';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const { topic } = route.params;
  const t = useTranslator();
  const library = useLibrary();
  const sections: ListSection<Chapter | Scenario>[] = [
    {
      key: 'chapters',
      title: t('tabs.chapters'),
      rows: library.chapters.filter(chapter => chapter.topic === topic),
    },
    { key: 'scenarios', title: t('tabs.scenarios'), rows: getScenariosByTheme(library, topic) },
  ];
  return (
    <Screen>
      <TopBar title={t(`topics.${topic}`)}>
        <SearchButton />
      </TopBar>
      <GroupedList
        sections={sections}
        getRowKey={row => row.id}
        renderRow={row =>
          'theme' in row ? <ScenarioRow scenario={row} /> : <ChapterRow chapter={row} />
        }
      />
    </Screen>
  );
}
