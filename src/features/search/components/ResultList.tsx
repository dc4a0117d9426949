import { memo, type ReactNode } from 'react';
import { GroupedList } from '@/components/common/GroupedList';
import type { SearchResult } from '@/domain/search/types';
import { useTranslator } from '@/hooks/useLanguage';
import { ResultRow } from './ResultRow';

/** Memoized, so that a keystroke updates the field without waiting for the rows. */
export const ResultList = memo(({ results }: { results: SearchResult[] }): ReactNode => {
  const t = useTranslator();
  const title = t('search.resultCount', { count: results.length });
  return (
    <GroupedList
      sections={[{ key: 'results', title, rows: results }]}
      getRowKey={result => result.entry.id}
      renderRow={result => <ResultRow result={result} />}
    />
  );
});
