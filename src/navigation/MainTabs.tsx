import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ArticlesScreen } from '@/features/chapters/screens/ArticlesScreen';
import { ChapterListScreen } from '@/features/chapters/screens/ChapterListScreen';
import { ChapterScreen } from '@/features/chapters/screens/ChapterScreen';
import { GlossaryScreen } from '@/features/chapters/screens/GlossaryScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { MyListScreen } from '@/features/myList/screens/MyListScreen';
import { ScenarioListScreen } from '@/features/scenarios/screens/ScenarioListScreen';
import type { StackRoutes, TabRoutes } from '@/hooks/useAppNavigation';
import { useIsWide } from '@/hooks/useLayout';
import { useSearchIndexPreload } from '@/hooks/useSearchIndex';
import { renderListDetailLayout } from './ListDetailLayout';
import { TabBar } from './TabBar';
import { useStackOptions } from './useStackOptions';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export function MainTabs(): ReactNode {
  const isWide = useIsWide();
  useSearchIndexPreload();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Chapters" component={ChaptersStack} />
      <Tab.Screen name="Scenarios" component={ScenarioListScreen} layout={renderListDetailLayout} />
      <Tab.Screen name="MyList" component={MyListScreen} layout={renderListDetailLayout} />
    </Tab.Navigator>
  );
}

/** Keeps the tab bar visible while the reader browses a chapter. */
function ChaptersStack(): ReactNode {
  const screenOptions = useStackOptions('default');
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="ChapterList" component={ChapterListScreen} />
      <Stack.Group screenLayout={renderListDetailLayout}>
        <Stack.Screen name="Chapter" component={ChapterScreen} />
        <Stack.Screen name="Articles" component={ArticlesScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
