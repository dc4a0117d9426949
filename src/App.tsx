import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from '@/components/common/DialogProvider';
import { RenderErrorView } from '@/components/common/RenderErrorView';
import { ToastHost } from '@/components/common/ToastHost';
import { TokensProvider } from '@/components/common/TokensProvider';
import { AppContext } from '@/hooks/useAppContext';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createAppStore';

export function App({ services }: { services: Services }): ReactNode {
  const [context] = useState(() => ({ services, store: createAppStore(services) }));

  useEffect(() => {
    context.store.loadData();
    return context.services.device.subscribeToLifecycle(event => {
      if (event === 'foreground') {
        context.store.refreshDevice();
      }
    });
  }, [context]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <TokensProvider>
              <DialogProvider>
                <ErrorBoundary FallbackComponent={RenderErrorView}>
                  <AppNavigation />
                </ErrorBoundary>
              </DialogProvider>
              <ToastHost />
            </TokensProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
