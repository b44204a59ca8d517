import { useEffect, type ReactNode } from 'react';
import { useAppServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { HomeScreen } from '../../screens/HomeScreen';
import { ImportScreen } from '../../screens/ImportScreen';
import { Stack, type RouteProps } from '../stack';

function HomeRoute({ navigation }: RouteProps<'Home'>): ReactNode {
  const { pendingSharedText } = useAppServices();
  const sharedText = useStore(pendingSharedText);

  // Home stays mounted below every other screen, so it receives each share.
  useEffect(() => {
    if (sharedText !== null) {
      pendingSharedText.setState(null);
      navigation.navigate('Import', { sharedText });
    }
  }, [navigation, pendingSharedText, sharedText]);

  return (
    <HomeScreen
      onCreateForm={() => navigation.navigate('NewForm')}
      onImportForm={() => navigation.navigate('Import')}
      onOpenOutbox={() => navigation.navigate('Outbox')}
      onOpenSettings={() => navigation.navigate('Settings')}
      onOpenForm={formId => navigation.navigate('Editor', { formId })}
      onOpenResponses={formId => navigation.navigate('Responses', { formId })}
      onOpenOfflineFill={formId =>
        navigation.navigate('OfflineFill', { formId })
      }
      onOpenCheckIn={formId => navigation.navigate('CheckIn', { formId })}
    />
  );
}

function ImportRoute({ navigation, route }: RouteProps<'Import'>): ReactNode {
  const sharedText = route.params?.sharedText ?? '';
  return (
    <ImportScreen
      key={sharedText}
      initialText={sharedText}
      onBack={navigation.goBack}
      onImported={formId => navigation.replace('Editor', { formId })}
    />
  );
}

export const homeRoutes = (
  <Stack.Group>
    <Stack.Screen name="Home" component={HomeRoute} />
    <Stack.Screen name="Import" component={ImportRoute} />
  </Stack.Group>
);
