import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '@/components/common/Badge';
import { EntryRow } from '@/components/content/EntryRow';
import { ReadBadge } from '@/components/content/ItemBadges';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { EntryListLayout } from '../components/EntryListLayout';

export function ArticlesScreen(): ReactNode {
  const t = useTranslator();
  const { articles } = useLibrary();
  return (
    <EntryListLayout
      title={t('chapters.articles')}
      entries={articles}
      renderRow={article => (
        <EntryRow entry={article}>
          <BadgeRow>
            <Badge label={t(`topics.${article.topic}Short`)} />
            <ReadBadge contentId={article.id} />
          </BadgeRow>
        </EntryRow>
      )}
    />
  );
}
