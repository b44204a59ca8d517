import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { getDisplayTitle, type FormRef } from '../../forms/formRef';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import {
  getErrorMessage,
  type ErrorMessages,
} from '../../services/api/errorMessages';
import {
  hasLapsed,
  type WatchRegistration,
} from '../../services/notifications/watchRegistration';
import { ListItem, Switch } from '../ui';

const ERROR_MESSAGES: ErrorMessages = {
  pro_required: 'Notifications need Formfern Pro.',
  notifications_unavailable: 'Notifications aren’t set up on this server.',
  watch_limit_reached:
    'Too many forms have notifications on. Switch some off first.',
};

function getPausedMessage(
  registration: WatchRegistration,
  isPro: boolean,
): string | undefined {
  if (!isPro) {
    return 'Paused until you renew Pro.';
  }
  return hasLapsed(registration)
    ? 'Notifications paused; open the app to resume.'
    : undefined;
}

export function NotificationRow({ formRef }: { formRef: FormRef }): ReactNode {
  const { formId } = formRef;
  const { watches, toasts } = useServices();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const requirePro = useProGate();
  const registration = useStoreSelector(watches, state =>
    state.registrationsByFormId.get(formId),
  );
  const pendingValue = useStoreSelector(
    watches,
    state =>
      state.pendingChanges.find(change => change.formId === formId)?.isEnabled,
  );

  function saveSwitch(isEnabled: boolean): void {
    watches.setNotifications(formId, isEnabled).catch(error =>
      toasts.showToast({
        message: getErrorMessage(error, ERROR_MESSAGES),
        isError: true,
      }),
    );
  }

  const title = getDisplayTitle(formRef);
  const pausedMessage = registration && getPausedMessage(registration, isPro);
  return (
    <ListItem
      icon={pausedMessage ? BellOff : Bell}
      iconTone={pausedMessage ? 'warning' : 'primary'}
      title={title}
      detail={pausedMessage}
      accessory={
        <Switch
          label={`Notifications for ${title}`}
          value={pendingValue ?? registration !== undefined}
          isDisabled={!isOnline}
          onChange={isEnabled =>
            isEnabled
              ? requirePro('notifications', () => saveSwitch(true))
              : saveSwitch(false)
          }
        />
      }
    />
  );
}
