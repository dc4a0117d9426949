import type { ReactNode } from 'react';
import type { Chapter } from '@/domain/content/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { useReadCount } from '@/hooks/useRecords';
import { TOPIC_COLORS } from '@/theme/colors';
import { TintedIcon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

export function ChapterRow({ chapter }: { chapter: Chapter }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={chapter.title}
      leading={<TintedIcon name={chapter.icon} color={TOPIC_COLORS[chapter.topic]} />}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      <ChapterProgress chapter={chapter} />
    </ListRow>
  );
}

export function ChapterProgress({ chapter }: { chapter: Chapter }): ReactNode {
  const t = useTranslator();
  const readCount = useReadCount(chapter.itemIds);
  const totalCount = chapter.itemIds.length;
  return (
    <ProgressBar
      ratio={readCount / totalCount}
      color={TOPIC_COLORS[chapter.topic]}
      label={t('content.readProgress', { readCount, totalCount })}
    />
  );
}
