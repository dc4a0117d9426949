import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { getEntry } from '@/domain/content/library';
import { recordView } from '@/domain/reading';
import { EmergencyScreen } from '@/features/emergency/screens/EmergencyScreen';
import { ArticleScreen } from '@/features/reader/screens/ArticleScreen';
import { ItemScreen } from '@/features/reader/screens/ItemScreen';
import { TermScreen } from '@/features/reader/screens/TermScreen';
import { ScenarioScreen } from '@/features/scenarios/screens/ScenarioScreen';
import { useAppStore } from '@/hooks/useAppContext';
import { useLibrary } from '@/hooks/useLanguage';

interface ContentScreenProps {
  contentId: string;
  /** Shows another entry without adding a screen to the stack. */
  onReplace: (contentId: string) => void;
}

/** Shows the screen for an entry of any type, and records the view. */
export function ContentScreen({ contentId, onReplace }: ContentScreenProps): ReactNode {
  const store = useAppStore();
  const entry = getEntry(useLibrary(), contentId);

  useFocusEffect(
    useCallback(() => {
      store.updateHistory(recordView(contentId));
    }, [contentId, store]),
  );

  switch (entry.type) {
    case 'item':
      return <ItemScreen item={entry} onReplace={onReplace} />;
    case 'article':
      return <ArticleScreen article={entry} />;
    case 'term':
      return <TermScreen term={entry} />;
    case 'scenario':
      return entry.isEmergency ? (
        <EmergencyScreen emergency={entry} />
      ) : (
        <ScenarioScreen scenario={entry} />
      );
  }
}
