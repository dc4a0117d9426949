import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TopicKey } from '@/domain/content/types';

export type TabRoutes = {
  Home: undefined;
  Chapters: undefined;
  Scenarios: undefined;
  MyList: { segment: 'actions' | 'favorites' } | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Topic: { topic: TopicKey };
  ChapterList: undefined;
  Chapter: { chapterId: string };
  Articles: undefined;
  Glossary: undefined;
  Content: { contentId: string };
  Emergencies: undefined;
  Search: undefined;
  Plan: { scenarioId: string };
  ActionEditor: { contentId: string };
  Groups: undefined;
  Share: { contentId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
