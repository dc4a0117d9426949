import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StorageNotice } from '@/components/common/StorageNotice';
import { TabTitle } from '@/components/common/TabTitle';
import { useTranslator } from '@/hooks/useLanguage';
import { ActionList } from '../components/ActionList';
import { FavoriteList } from '../components/FavoriteList';

const SEGMENTS = ['actions', 'favorites'] as const;

export function MyListScreen(): ReactNode {
  const t = useTranslator();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('actions');
  const header = (
    <View className="gap-2">
      <TabTitle title={t('tabs.myList')}>
        <SearchButton isBordered />
      </TabTitle>
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={value => t(`${value}.segment`)}
        onSelect={setSegment}
      />
      <StorageNotice />
    </View>
  );
  return (
    <Screen>
      {segment === 'actions' ? <ActionList header={header} /> : <FavoriteList header={header} />}
    </Screen>
  );
}
