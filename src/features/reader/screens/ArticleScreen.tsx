import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Footer, Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { EntrySources } from '@/components/content/EntrySources';
import { EntryTitle } from '@/components/content/EntryTitle';
import { ReadingBody } from '@/components/content/ReadingBody';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import type { Article } from '@/domain/content/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { MarkdownBody } from '../components/MarkdownBody';
import { ReadingOptionsButton } from '../components/ReadingOptionsButton';
import { ReadToggle } from '../components/ReadToggle';
import { RelatedItems } from '../components/RelatedItems';

export function ArticleScreen({ article }: { article: Article }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Screen isPage>
      <TopBar>
        <ReadingOptionsButton />
      </TopBar>
      <ReadingBody contentId={article.id}>
        <EntryTitle
          entry={article}
          overline={`${t('content.article')} · ${t(`topics.${article.topic}`)}`}
        />
        <MarkdownBody markdown={article.body} />
        <EntrySources entry={article} />
        <RelatedItems itemIds={article.itemIds} />
      </ReadingBody>
      <Footer>
        <FavoriteButton contentId={article.id} placement="footer" />
        <ReadToggle contentId={article.id} />
        <Button
          label={t('common.share')}
          icon="share-outline"
          className="flex-1"
          onPress={() => navigation.navigate('Share', { contentId: article.id })}
        />
      </Footer>
    </Screen>
  );
}
