import type { ReactNode } from 'react';
import { Text } from '@/components/common/Text';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { version as appVersion } from '../../../../package.json';

export function VersionLabel(): ReactNode {
  const t = useTranslator();
  const { contentVersion } = useLibrary();
  return (
    <Text variant="caption" color="tertiary" className="text-center">
      {t('settings.version', { appVersion, contentVersion })}
    </Text>
  );
}
