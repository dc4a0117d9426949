import type { ReactNode } from 'react';
import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { ItemRow } from '@/components/content/EntryRow';
import { getItems } from '@/domain/content/library';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

export function RelatedItems({ itemIds }: { itemIds: string[] }): ReactNode {
  const t = useTranslator();
  const items = getItems(useLibrary(), itemIds);
  return (
    <Section title={t('reader.relatedItems')}>
      <RowGroup>
        {items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
