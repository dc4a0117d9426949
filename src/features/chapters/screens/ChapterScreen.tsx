import type { ReactNode } from 'react';
import { ChapterProgress } from '@/components/content/ChapterRow';
import { ItemRow } from '@/components/content/EntryRow';
import { getChapter, getItems } from '@/domain/content/library';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useLibrary } from '@/hooks/useLanguage';
import { EntryListLayout } from '../components/EntryListLayout';

export function ChapterScreen({ route }: ScreenProps<'Chapter'>): ReactNode {
  const library = useLibrary();
  const chapter = getChapter(library, route.params.chapterId);
  return (
    <EntryListLayout
      title={chapter.title}
      entries={getItems(library, chapter.itemIds)}
      renderRow={item => <ItemRow item={item} />}
    >
      <ChapterProgress chapter={chapter} />
    </EntryListLayout>
  );
}
