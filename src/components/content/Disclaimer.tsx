import type { ReactNode } from 'react';
import { useTranslator } from '@/hooks/useLanguage';
import { Text } from '../common/Text';

export function Disclaimer(): ReactNode {
  const t = useTranslator();
  return (
    <Text variant="caption" color="tertiary" className="px-2 pt-2 text-center">
      {t('content.disclaimer')}
    </Text>
  );
}
