import type { ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import type { ColorName } from '@/theme/colors';
import { IconButton } from '../common/IconButton';

export function ShareButton({
  contentId,
  color,
}: {
  contentId: string;
  color?: ColorName;
}): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      color={color}
      onPress={() => navigation.navigate('Share', { contentId })}
    />
  );
}
