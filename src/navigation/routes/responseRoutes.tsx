import type { ReactNode } from 'react';
import { ResponsesScreen } from '../../screens/ResponsesScreen';
import { Stack, type RouteProps } from '../stack';

function ResponsesRoute({
  navigation,
  route,
}: RouteProps<'Responses'>): ReactNode {
  const { formId } = route.params;
  // A notification can point the open route at another form, which must not inherit the filters.
  return (
    <ResponsesScreen key={formId} formId={formId} onBack={navigation.goBack} />
  );
}

export const responseRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Responses"
      component={ResponsesRoute}
      // A swipe turns the page, so on iOS only the edge goes back.
      options={{ fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
