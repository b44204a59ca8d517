import type { ReactNode } from 'react';
import { AboutScreen } from '../../screens/AboutScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { Stack, type RouteProps } from '../stack';

function SettingsRoute({ navigation }: RouteProps<'Settings'>): ReactNode {
  return (
    <SettingsScreen
      onBack={navigation.goBack}
      onOpenNotifications={() => navigation.navigate('Notifications')}
      onOpenOutbox={() => navigation.navigate('Outbox')}
      onOpenAbout={() => navigation.navigate('About')}
    />
  );
}

function NotificationsRoute({
  navigation,
}: RouteProps<'Notifications'>): ReactNode {
  return <NotificationsScreen onBack={navigation.goBack} />;
}

function AboutRoute({ navigation }: RouteProps<'About'>): ReactNode {
  return <AboutScreen onBack={navigation.goBack} />;
}

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsRoute} />
    <Stack.Screen name="Notifications" component={NotificationsRoute} />
    <Stack.Screen name="About" component={AboutRoute} />
  </Stack.Group>
);
