import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../theme';
import { checkInRoutes } from './routes/checkInRoutes';
import { creationRoutes } from './routes/creationRoutes';
import { editorRoutes } from './routes/editorRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { outboxRoutes } from './routes/outboxRoutes';
import { responseRoutes } from './routes/responseRoutes';
import { runnerRoutes } from './routes/runnerRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './stack';

export interface NavigatorProps {
  initialState?: InitialState;
}

/** Every screen of a signed-in owner. */
export function StackNavigator({ initialState }: NavigatorProps): ReactNode {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        initialRouteName="Home"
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
      <ToastHost />
    </NavigationContainer>
  );
}
