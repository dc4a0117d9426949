import type { ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { IconButton } from './IconButton';

export function SearchButton({ isBordered }: { isBordered?: boolean }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search"
      label={t('common.search')}
      isBordered={isBordered}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
