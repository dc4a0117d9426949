import type { ReactNode } from 'react';
import { getEntryIcon, getEntryTitle, getEntryTopic, isEmergency } from '@/domain/content/library';
import type { AdviceItem, ContentEntry } from '@/domain/content/types';
import { useLibrary } from '@/hooks/useLanguage';
import { useIsSelected, useOpenContent } from '@/hooks/useOpenContent';
import { TOPIC_COLORS } from '@/theme/colors';
import { TintedIcon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { ItemBadges } from './ItemBadges';

function EntryIcon({ entry }: { entry: ContentEntry }): ReactNode {
  const library = useLibrary();
  return (
    <TintedIcon
      name={getEntryIcon(library, entry)}
      color={isEmergency(entry) ? 'danger' : TOPIC_COLORS[getEntryTopic(library, entry)]}
    />
  );
}

/** A row with an entry's icon and title that opens the entry. */
export function EntryRow({
  entry,
  ...props
}: Partial<ListRowProps> & { entry: ContentEntry }): ReactNode {
  const openContent = useOpenContent();
  const isSelected = useIsSelected(entry.id);
  return (
    <ListRow
      title={getEntryTitle(entry)}
      leading={<EntryIcon entry={entry} />}
      isHighlighted={isSelected}
      aria-selected={isSelected}
      onPress={() => openContent(entry.id)}
      {...props}
    />
  );
}

export function ItemRow({ item }: { item: AdviceItem }): ReactNode {
  return (
    <EntryRow entry={item} leading={null}>
      <ItemBadges item={item} />
    </EntryRow>
  );
}
