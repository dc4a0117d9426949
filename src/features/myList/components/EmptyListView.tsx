import type { ReactNode } from 'react';
import { MessageView } from '@/components/common/MessageView';
import type { IconName } from '@/domain/content/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';

export function EmptyListView({ icon, message }: { icon: IconName; message: string }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <MessageView
      icon={icon}
      title={t('actions.empty')}
      message={message}
      action={{
        label: t('actions.browseScenarios'),
        icon: 'compass-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Scenarios' }),
      }}
    />
  );
}
