import type { ReactNode } from 'react';
import { RowGroup } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { getTitleById } from '@/domain/content/library';
import { saveReadingPosition } from '@/domain/reading';
import { useAppStore } from '@/hooks/useAppContext';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

interface AdjacentItemsProps {
  previousId?: string;
  nextId?: string;
  onSelect: (contentId: string) => void;
}

export function AdjacentItems({ previousId, nextId, onSelect }: AdjacentItemsProps): ReactNode {
  const t = useTranslator();
  const { updateHistory } = useAppStore();
  const library = useLibrary();
  const links = [
    { contentId: previousId, label: t('reader.previous'), icon: 'arrow-back' },
    { contentId: nextId, label: t('reader.next'), icon: 'arrow-forward' },
  ] as const;

  /** These links end the page, so a page left through one has its end as the saved position. */
  async function openAtStart(contentId: string): Promise<void> {
    await updateHistory(saveReadingPosition(contentId, 0));
    onSelect(contentId);
  }

  return (
    <RowGroup className="mt-1.5">
      {links.map(
        ({ contentId, label, icon }) =>
          contentId && (
            <ListRow
              key={contentId}
              overline={label}
              title={getTitleById(library, contentId)}
              trailing={<TintedIcon name={icon} size={36} />}
              onPress={() => openAtStart(contentId)}
            />
          ),
      )}
    </RowGroup>
  );
}
