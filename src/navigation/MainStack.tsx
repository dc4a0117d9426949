import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ActionEditorScreen } from '@/features/actions/screens/ActionEditorScreen';
import { ChapterScreen } from '@/features/chapters/screens/ChapterScreen';
import { EmergenciesScreen } from '@/features/emergency/screens/EmergenciesScreen';
import { TopicScreen } from '@/features/home/screens/TopicScreen';
import { GroupsScreen } from '@/features/myList/screens/GroupsScreen';
import { PlanScreen } from '@/features/scenarios/screens/PlanScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ShareScreen } from '@/features/share/screens/ShareScreen';
import type { ScreenProps, StackRoutes } from '@/hooks/useAppNavigation';
import { ContentScreen } from './ContentScreen';
import { renderListDetailLayout } from './ListDetailLayout';
import { MainTabs } from './MainTabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactNode {
  const screenOptions = useStackOptions('default');
  const modalOptions = useStackOptions('slide_from_bottom');
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen
        name="Content"
        component={ContentRoute}
        getId={({ params }) => params.contentId}
      />
      <Stack.Screen name="Emergencies" component={EmergenciesScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenLayout={renderListDetailLayout}>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Chapter" component={ChapterScreen} />
      </Stack.Group>
      {/* Not `presentation: 'modal'`: on iOS a native modal would cover toasts and block dialogs. */}
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen
          name="ActionEditor"
          component={ActionEditorRoute}
          getId={({ params }) => params.contentId}
        />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

function ContentRoute({ route, navigation }: ScreenProps<'Content'>): ReactNode {
  const { contentId } = route.params;
  return (
    <ContentScreen
      key={contentId}
      contentId={contentId}
      onReplace={nextId => navigation.setParams({ contentId: nextId })}
    />
  );
}

function ActionEditorRoute({ route }: ScreenProps<'ActionEditor'>): ReactNode {
  return <ActionEditorScreen contentId={route.params.contentId} />;
}
