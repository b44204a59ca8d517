import BellOff from 'lucide-react-native/icons/bell-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { runInBackground } from '../../utils/logging';
import { Banner } from '../ui';

async function openSystemSettings(): Promise<void> {
  await Linking.openSettings();
}

/** Explains why the notification switches cannot be turned on. */
export function NotificationStatusBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isPermissionDenied = useStoreSelector(
    useServices().watches,
    state => state.isPermissionDenied,
  );
  if (!isOnline) {
    return (
      <Banner
        isInset
        icon={WifiOff}
        message="Reconnect to change notifications."
      />
    );
  }
  return (
    isPermissionDenied && (
      <Banner
        isInset
        icon={BellOff}
        message="Your phone’s settings block notifications from Formfern."
        action={{
          label: 'Allow',
          onPress: () =>
            runInBackground('openSystemSettings', openSystemSettings()),
        }}
      />
    )
  );
}
