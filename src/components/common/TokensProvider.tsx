import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useSelector, useServices } from '@/hooks/useAppContext';
import { TokensContext } from '@/hooks/useTokens';
import { createTokens } from '@/theme/createTokens';

/** Applies the reader's appearance, font step and language to everything below it. */
export function TokensProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const { appearance, fontStep, language } = useSelector(state => state.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const tokens = useMemo(
    () => createTokens(colorScheme, fontStep, language),
    [colorScheme, fontStep, language],
  );

  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);

  return (
    <TokensContext value={tokens}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={tokens.variables} className="flex-1 bg-background">
        {children}
      </View>
    </TokensContext>
  );
}
