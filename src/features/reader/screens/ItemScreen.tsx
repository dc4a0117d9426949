import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Footer, Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { EntrySources } from '@/components/content/EntrySources';
import { EntryTitle } from '@/components/content/EntryTitle';
import { ReadingBody } from '@/components/content/ReadingBody';
import { ScenarioRow } from '@/components/content/ScenarioRow';
import { ShareButton } from '@/components/content/ShareButton';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { getChapter } from '@/domain/content/library';
import type { AdviceItem } from '@/domain/content/types';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useOpenEditor } from '@/hooks/useOpenContent';
import { useActionForItem } from '@/hooks/useRecords';
import { AdjacentItems } from '../components/AdjacentItems';
import { EmergencyLinks } from '../components/EmergencyLinks';
import { ItemFacts } from '../components/ItemFacts';
import { MarkdownBody } from '../components/MarkdownBody';
import { ReadingOptionsButton } from '../components/ReadingOptionsButton';
import { ReadToggle } from '../components/ReadToggle';

interface ItemScreenProps {
  item: AdviceItem;
  onReplace: (contentId: string) => void;
}

export function ItemScreen({ item, onReplace }: ItemScreenProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const { title: chapterTitle, itemIds } = getChapter(library, item.chapterId);
  const index = itemIds.indexOf(item.id);
  const scenarios = library.ordinaryScenarios.filter(scenario =>
    scenario.itemIds.includes(item.id),
  );

  return (
    <Screen isPage>
      <TopBar>
        <ReadingOptionsButton />
        <ShareButton contentId={item.id} />
      </TopBar>
      <ReadingBody contentId={item.id}>
        <EntryTitle
          entry={item}
          overline={t('reader.position', {
            chapter: chapterTitle,
            position: index + 1,
            totalCount: itemIds.length,
          })}
        />
        <EmergencyLinks itemId={item.id} />
        <MarkdownBody markdown={item.body} afterLead={<ItemFacts item={item} />} />
        <Section title={t('content.conditions')}>
          <Text selectable variant="reading" className="-mt-1">
            {item.conditions}
          </Text>
        </Section>
        <EntrySources entry={item} />
        {scenarios.length > 0 && (
          <Section title={t('reader.usedIn')}>
            <RowGroup>
              {scenarios.map(scenario => (
                <ScenarioRow key={scenario.id} scenario={scenario} />
              ))}
            </RowGroup>
          </Section>
        )}
        <AdjacentItems
          previousId={itemIds[index - 1]}
          nextId={itemIds[index + 1]}
          onSelect={onReplace}
        />
      </ReadingBody>
      <Footer>
        <FavoriteButton contentId={item.id} placement="footer" />
        <ReadToggle contentId={item.id} />
        <ListButton itemId={item.id} />
      </Footer>
    </Screen>
  );
}

function ListButton({ itemId }: { itemId: string }): ReactNode {
  const t = useTranslator();
  const { addItem } = useActionCommands();
  const openEditor = useOpenEditor();
  return useActionForItem(itemId) ? (
    <Button
      label={t('actions.edit')}
      icon="create-outline"
      variant="tonal"
      className="flex-1"
      onPress={() => openEditor(itemId)}
    />
  ) : (
    <Button
      label={t('actions.add')}
      icon="add"
      className="flex-1"
      onPress={() => addItem(itemId)}
    />
  );
}
