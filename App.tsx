import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './src/components/app/AppShell';
import { StoreProvider } from './src/components/app/StoreProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <AppShell>
                <RootNavigator />
              </AppShell>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
