import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import { useUnsentCheckInCount } from '../../hooks/useUnsentCheckInCount';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import { getErrorMessage } from '../../services/api/errorMessages';
import { deleteAccount, signOut } from '../../services/session/signOut';
import { formatCount } from '../../utils/text';
import { AppText, Banner, ConfirmSheet } from '../ui';

const ACTIONS = {
  signOut: {
    title: 'Sign out?',
    message:
      'This clears your form list and saved responses from this phone. Your forms and their responses stay in Google Drive.',
    confirmLabel: 'Sign out',
    runAction: signOut,
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'Formfern gives up its access to your Google account, deletes everything it holds about you, including check-ins, and signs you out everywhere. Your forms and their responses stay in Google Drive.',
    confirmLabel: 'Delete',
    runAction: deleteAccount,
  },
};

export type SignOutAction = keyof typeof ACTIONS;

interface Props {
  action: SignOutAction;
  isOpen: boolean;
  onClose: () => void;
  onOpenOutbox: () => void;
}

/** Confirms signing out or deleting the account, and warns about what exists only on this phone. */
export function SignOutSheet({
  action,
  isOpen,
  onClose,
  onOpenOutbox,
}: Props): ReactNode {
  const services = useServices();
  const { grantedBy } = useStore(services.entitlement);
  const { runAction, ...texts } = ACTIONS[action];
  const mutation = useMutation({ mutationFn: () => runAction(services) });
  const hasSubscription = grantedBy !== null && grantedBy !== 'operator';

  // A request that has been sent cannot be cancelled, so the sheet stays until it ends.
  function closeIfIdle(): void {
    if (!mutation.isPending) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen={isOpen}
      isDestructive
      isBusy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={mutation.mutate}
      onCancel={closeIfIdle}
      onClosed={mutation.reset}
    >
      {action === 'deleteAccount' && hasSubscription && (
        <AppText>
          Your Pro subscription continues until you cancel it in the store.
        </AppText>
      )}
      <UnsentWarnings onOpenOutbox={onOpenOutbox} />
      {action === 'signOut' && <OfflineEmailWarning />}
    </ConfirmSheet>
  );
}

/** One warning for each kind of data that has not reached the server. */
function UnsentWarnings({
  onOpenOutbox,
}: Pick<Props, 'onOpenOutbox'>): ReactNode {
  const responseCount = useUnsentCount();
  const checkInCount = useUnsentCheckInCount();
  const responses = formatCount(responseCount, 'unsent response');
  const checkIns = formatCount(checkInCount, 'check-in');
  return (
    <>
      {responseCount > 0 && (
        <Banner
          isInset
          icon={TriangleAlert}
          message={`${responses} in the Outbox will be lost.`}
          action={{ label: 'Review', onPress: onOpenOutbox }}
        />
      )}
      {checkInCount > 0 && (
        <Banner
          isInset
          icon={TriangleAlert}
          message={`${checkIns} not yet sent will be lost.`}
        />
      )}
    </>
  );
}

/** An offline sign-out leaves this device's registrations on the server. */
function OfflineEmailWarning(): ReactNode {
  const isOnline = useIsOnline();
  const hasWatches = useStoreSelector(
    useServices().watches,
    state => state.registrationsByFormId.size > 0,
  );
  if (isOnline || !hasWatches) {
    return null;
  }
  return (
    <Banner
      isInset
      icon={Mail}
      message="Reconnect first, or emails about new responses will keep coming."
    />
  );
}
