import type { ReactNode } from 'react';
import { OutboxScreen } from '../../screens/OutboxScreen';
import { Stack, type RouteProps } from '../stack';

function OutboxRoute({ navigation }: RouteProps<'Outbox'>): ReactNode {
  return (
    <OutboxScreen
      onBack={navigation.goBack}
      onEditAnswers={(formId, localId) =>
        navigation.navigate('OfflineFill', { formId, localId })
      }
      onOpenResponses={formId => navigation.navigate('Responses', { formId })}
    />
  );
}

export const outboxRoutes = (
  <Stack.Group>
    <Stack.Screen name="Outbox" component={OutboxRoute} />
  </Stack.Group>
);
