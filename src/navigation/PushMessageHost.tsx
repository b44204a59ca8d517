import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { dequal } from 'dequal';
import { useEffect, type ReactNode } from 'react';
import { NewResponseBanner } from '../components/NewResponseBanner';
import { getDisplayTitle } from '../forms/formRef';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import type { RouteParams } from './stack';

export const BANNER_DURATION_MS = 8_000;

type Navigation = NavigationContainerRef<RouteParams>;

function isShowingResponses(navigation: Navigation, formId: string): boolean {
  const route = navigation.getCurrentRoute();
  return route?.name === 'Responses' && dequal(route.params, { formId });
}

/** Shows a message as a banner, and opens a tapped one. Mount it once `navigation` is ready. */
export function PushMessageHost({
  navigation,
}: {
  navigation: Navigation;
}): ReactNode {
  const { notifications, formList } = useServices();
  const message = useStore(notifications);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const { formId, isTapped } = message;
    if (!isTapped) {
      const timer = setTimeout(
        notifications.dismissMessage,
        BANNER_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
    notifications.dismissMessage();
    if (!isShowingResponses(navigation, formId)) {
      navigation.dispatch(StackActions.push('Responses', { formId }));
    }
    return undefined;
  }, [message, navigation, notifications]);

  const formRef =
    message && !message.isTapped && formList.getFormRef(message.formId);
  if (!formRef || isShowingResponses(navigation, formRef.formId)) {
    return null;
  }
  return (
    <NewResponseBanner
      formTitle={getDisplayTitle(formRef)}
      onPress={() =>
        notifications.receiveMessage({ formId: formRef.formId, isTapped: true })
      }
      onDismiss={notifications.dismissMessage}
    />
  );
}
