import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { UpgradeSheet } from '../components/pro/UpgradeSheet';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../theme';
import { PushMessageHost } from './PushMessageHost';
import { checkInRoutes } from './routes/checkInRoutes';
import { creationRoutes } from './routes/creationRoutes';
import { editorRoutes } from './routes/editorRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { outboxRoutes } from './routes/outboxRoutes';
import { responseRoutes } from './routes/responseRoutes';
import { runnerRoutes } from './routes/runnerRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack, type RouteParams } from './stack';

export interface NavigatorProps {
  initialState?: InitialState;
}

function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ToastHost>{children}</ToastHost>;
}

/** Every screen of a signed-in owner. */
export function StackNavigator({ initialState }: NavigatorProps): ReactNode {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={theme}
      initialState={initialState}
    >
      <Stack.Navigator
        initialRouteName="Home"
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        {homeRoutes}
        {creationRoutes}
        {editorRoutes}
        {responseRoutes}
        {runnerRoutes}
        {outboxRoutes}
        {checkInRoutes}
        {settingsRoutes}
      </Stack.Navigator>
      {isReady && <PushMessageHost navigation={navigation} />}
      <UpgradeSheet />
    </NavigationContainer>
  );
}
