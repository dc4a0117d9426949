import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { EntrySources } from '@/components/content/EntrySources';
import { EntryTitle } from '@/components/content/EntryTitle';
import { ReadingBody } from '@/components/content/ReadingBody';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import type { GlossaryTerm } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { ReadingOptionsButton } from '../components/ReadingOptionsButton';
import { RelatedItems } from '../components/RelatedItems';

export function TermScreen({ term }: { term: GlossaryTerm }): ReactNode {
  const t = useTranslator();
  return (
    <Screen isPage>
      <TopBar>
        <ReadingOptionsButton />
        <FavoriteButton contentId={term.id} placement="topBar" />
      </TopBar>
      <ReadingBody contentId={term.id}>
        <EntryTitle entry={term} overline={t('chapters.glossary')} />
        <Text selectable variant="reading">
          {term.definition}
        </Text>
        <EntrySources entry={term} />
        <RelatedItems itemIds={term.itemIds} />
      </ReadingBody>
    </Screen>
  );
}
