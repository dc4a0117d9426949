import type { ReactNode } from 'react';
import { RowGroup } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { getEntry, getEntryTitle } from '@/domain/content/library';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

interface AdjacentItemsProps {
  previousId?: string;
  nextId?: string;
  onSelect: (contentId: string) => void;
}

export function AdjacentItems({ previousId, nextId, onSelect }: AdjacentItemsProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const links = [
    { contentId: previousId, label: t('reader.previous'), icon: 'arrow-back' },
    { contentId: nextId, label: t('reader.next'), icon: 'arrow-forward' },
  ] as const;
  return (
    <RowGroup className="mt-1.5">
      {links.map(
        ({ contentId, label, icon }) =>
          contentId && (
            <ListRow
              key={contentId}
              overline={label}
              title={getEntryTitle(getEntry(library, contentId))}
              trailing={<TintedIcon name={icon} size={36} />}
              onPress={() => onSelect(contentId)}
            />
          ),
      )}
    </RowGroup>
  );
}
