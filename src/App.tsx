import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui';
import { ErrorBoundary, RuntimeProvider } from '@/features/startup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/AppServices';
import { ThemeProvider } from '@/theme';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="light" />
          <RuntimeProvider services={services}>
            {/* Retry keeps the runtime: a second one would race with this one's pending writes. */}
            <ErrorBoundary>
              <RootNavigator />
              <Toast />
            </ErrorBoundary>
          </RuntimeProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
