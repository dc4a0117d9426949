import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { SearchButton } from '@/components/common/SearchButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StorageNotice } from '@/components/common/StorageNotice';
import { TabTitle } from '@/components/common/TabTitle';
import type { TabRoutes } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { ActionList } from '../components/ActionList';
import { FavoriteList } from '../components/FavoriteList';

const SEGMENTS = ['actions', 'favorites'] as const;

export function MyListScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'MyList'>): ReactNode {
  const t = useTranslator();
  const segment = route.params?.segment ?? 'actions';
  const header = (
    <View className="gap-2">
      <TabTitle title={t('tabs.myList')}>
        <SearchButton isBordered />
      </TabTitle>
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={value => t(`${value}.segment`)}
        onSelect={value => navigation.setParams({ segment: value })}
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
