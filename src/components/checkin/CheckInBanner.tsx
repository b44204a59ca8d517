import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { countUnsentCheckIns } from '../../checkin/CheckInStore';
import type { GuestList } from '../../hooks/useGuestList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { getErrorMessage } from '../../services/api/errorMessages';
import { runInBackground } from '../../utils/logging';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

const SYNC_MESSAGES = {
  check_in_limit_reached: 'This account has reached its limit of check-ins.',
};

/** The most important problem with the list, if it has one. */
export function CheckInBanner({
  guestList,
}: {
  guestList: GuestList;
}): ReactNode {
  const { checkInStore, isStored, refreshError, startRefresh } = guestList;
  const isOnline = useIsOnline();
  const state = useStore(checkInStore);
  const unsentCount = countUnsentCheckIns(state);
  const unsentText = `${formatCount(unsentCount, 'check-in')} to send.`;

  if (state.unreadableCount > 0) {
    return (
      <Banner
        icon={CircleAlert}
        tone="error"
        message={`${formatCount(state.unreadableCount, 'check-in')} on this phone couldn’t be read, so the count may be off.`}
        action={{
          label: 'Dismiss',
          onPress: () =>
            runInBackground(
              'deleteUnreadableChanges',
              checkInStore.deleteUnreadableChanges(),
            ),
        }}
      />
    );
  }
  if (!isStored) {
    return (
      <Banner
        icon={CircleAlert}
        message="Couldn’t save this list for offline use. Free up some space."
        action={{ label: 'Retry', onPress: startRefresh }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        message={`You’re offline. ${unsentCount > 0 ? unsentText : 'Check-in still works.'}`}
      />
    );
  }
  if (state.syncError) {
    const outcome =
      unsentCount > 0
        ? unsentText
        : 'Check-ins from other phones may be missing.';
    return (
      <Banner
        icon={CloudOff}
        message={`${outcome} ${getErrorMessage(state.syncError, SYNC_MESSAGES)}`}
        action={{
          label: 'Retry',
          onPress: () =>
            runInBackground('syncCheckIns', checkInStore.syncCheckIns()),
        }}
      />
    );
  }
  return refreshError ? (
    <Banner
      icon={CircleAlert}
      message={`Couldn’t update the guest list. ${getErrorMessage(refreshError)}`}
      action={{ label: 'Retry', onPress: startRefresh }}
    />
  ) : null;
}
