import type { ReactNode } from 'react';
import { HomeScreen } from '../../screens/HomeScreen';
import { Stack, type RouteProps } from '../stack';

function HomeRoute({ navigation }: RouteProps<'Home'>): ReactNode {
  return (
    <HomeScreen
      onCreateForm={() => navigation.navigate('NewForm')}
      onImportForm={() => navigation.navigate('Import')}
    />
  );
}

export const homeRoutes = (
  <Stack.Group>
    <Stack.Screen name="Home" component={HomeRoute} />
  </Stack.Group>
);
