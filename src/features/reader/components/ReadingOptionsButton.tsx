import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { ReadingPreferences } from '@/components/preferences/ReadingPreferences';
import { useTranslator } from '@/hooks/useLanguage';

export function ReadingOptionsButton(): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="text-outline"
        label={t('reader.readingOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reader.readingOptions')} onClose={() => setIsOpen(false)}>
          <ReadingPreferences />
        </Sheet>
      )}
    </>
  );
}
