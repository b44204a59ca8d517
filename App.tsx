import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppServicesProvider } from './src/components/AppServicesProvider';
import { SheetLayer } from './src/components/ui';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { PlatformServices } from './src/platform/PlatformServices';
import { CrashScreen } from './src/screens/CrashScreen';
import { ThemeProvider } from './src/theme';

interface Props {
  services: PlatformServices;
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: Props): ReactNode {
  const { SafeAreaProvider } = services.components;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {/* The system theme serves the launch and crash screens, which precede stored settings. */}
          <ThemeProvider appearance="system">
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppServicesProvider platform={services}>
                <SheetLayer>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <AppNavigator initialState={initialNavigationState} />
                  </ErrorBoundary>
                </SheetLayer>
              </AppServicesProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
