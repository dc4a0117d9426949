import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { EntryRow } from '@/components/content/EntryRow';
import { getEntry } from '@/domain/content/library';
import { findLatestPosition } from '@/domain/reading';
import { useSelector } from '@/hooks/useAppContext';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

export function ContinueReadingCard(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const positions = useSelector(state => state.records.readingPositions);
  const position = findLatestPosition(positions, library);
  return (
    position && (
      <Card>
        <EntryRow
          entry={getEntry(library, position.contentId)}
          overline={t('home.continueReading')}
        >
          <ProgressBar ratio={position.offsetRatio} />
        </EntryRow>
      </Card>
    )
  );
}
