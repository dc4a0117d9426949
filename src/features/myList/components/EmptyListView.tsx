import type { ReactNode } from 'react';
import { MessageView } from '@/components/common/MessageView';
import type { IconName } from '@/domain/content/types';
import type { CollectionName } from '@/domain/records/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsUnreadable } from '@/hooks/useRecords';

interface EmptyListViewProps {
  collectionName: CollectionName;
  icon: IconName;
  message: string;
}

/** Shows nothing for an unreadable collection, which may not be empty. */
export function EmptyListView({ collectionName, icon, message }: EmptyListViewProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  if (useIsUnreadable(collectionName)) {
    return null;
  }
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
