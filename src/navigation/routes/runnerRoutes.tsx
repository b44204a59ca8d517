import type { ReactNode } from 'react';
import { OfflineFillScreen } from '../../screens/OfflineFillScreen';
import { Stack, type RouteProps } from '../stack';

function OfflineFillRoute({
  navigation,
  route,
}: RouteProps<'OfflineFill'>): ReactNode {
  return <OfflineFillScreen {...route.params} onBack={navigation.goBack} />;
}

export const runnerRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="OfflineFill"
      component={OfflineFillRoute}
      // A swipe from anywhere on the screen would compete with a scale's slider.
      options={{ fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
