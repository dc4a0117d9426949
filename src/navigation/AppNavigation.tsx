import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '@/components/common/AppMark';
import { LanguagePickerScreen } from '@/features/onboarding/screens/LanguagePickerScreen';
import { useSelector } from '@/hooks/useAppContext';
import type { StackRoutes } from '@/hooks/useAppNavigation';
import { useTokens } from '@/hooks/useTokens';
import type { Tokens } from '@/theme/createTokens';
import { MainStack } from './MainStack';
import { useDeepLinks } from './useDeepLinks';

export function AppNavigation(): ReactNode {
  const isLoaded = useSelector(state => state.isLoaded);
  const isOnboarded = useSelector(state => state.settings.onboarded);
  const tokens = useTokens();
  const insets = useSafeAreaInsets();
  const theme = useMemo(() => createNavigationTheme(tokens), [tokens]);
  const container = useNavigationContainerRef<StackRoutes>();
  const openPendingLink = useDeepLinks(container);

  if (!isLoaded) {
    return (
      <View className="flex-1 items-center justify-center">
        <AppMark size={96} />
      </View>
    );
  }
  return (
    <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {isOnboarded ? (
        <NavigationContainer ref={container} theme={theme} onReady={openPendingLink}>
          <MainStack />
        </NavigationContainer>
      ) : (
        <LanguagePickerScreen />
      )}
    </View>
  );
}

function createNavigationTheme({ colorScheme, colors }: Tokens): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
