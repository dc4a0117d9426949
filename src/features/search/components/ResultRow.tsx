import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { SelectionBar } from '@/components/common/SelectionBar';
import { Text } from '@/components/common/Text';
import { ItemBadges } from '@/components/content/ItemBadges';
import { getEntryTopic } from '@/domain/content/library';
import type { ContentEntry } from '@/domain/content/types';
import { createExcerpt } from '@/domain/search/excerpt';
import type { SearchResult } from '@/domain/search/types';
import { isUrgentHelp } from '@/domain/search/urgentHelp';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { useIsSelected, useOpenContent } from '@/hooks/useOpenContent';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { HighlightedText } from './HighlightedText';

export const ResultRow = memo(({ result }: { result: SearchResult }): ReactNode => {
  const { entry } = result;
  const t = useTranslator();
  const openContent = useOpenContent();
  const isCompact = useIsCompact();
  const isSelected = useIsSelected(entry.id);
  const { title, snippet, keywords } = createExcerpt(useSearchIndex(), result);

  function openResult(): void {
    Keyboard.dismiss();
    openContent(entry.id);
  }

  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={openResult}
      className={clsx(
        'flex-row gap-3 px-3.5 py-3 active:opacity-60',
        isUrgentHelp(entry) ? 'bg-danger-fill' : isSelected && 'bg-tint',
      )}
    >
      {isSelected && <SelectionBar />}
      {isUrgentHelp(entry) && !isCompact && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-emergency">
          <Icon name="medkit" color="on-emergency" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <TypeLabel entry={entry} />
        <HighlightedText segments={title} weight="semibold" />
        <HighlightedText segments={snippet} variant="caption" color="secondary" />
        {keywords.length > 0 && (
          <HighlightedText
            prefix={t('search.matchedKeywords')}
            segments={keywords}
            variant="caption"
            color="tertiary"
          />
        )}
        {entry.type === 'item' && (
          <View className="pt-1">
            <ItemBadges item={entry} />
          </View>
        )}
      </View>
    </Pressable>
  );
});

function TypeLabel({ entry }: { entry: ContentEntry }): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  if (entry.type === 'scenario' && isUrgentHelp(entry)) {
    const [{ label, number }] = entry.phoneNumbers;
    return (
      <Text variant="caption" weight="semibold" color="danger">
        {`${t(entry.isEmergency ? 'content.emergency' : 'content.scenario')} · ${label} ${number}`}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="tertiary">
      {`${t(`content.${entry.type}`)} · ${t(`topics.${getEntryTopic(library, entry)}`)}`}
    </Text>
  );
}
