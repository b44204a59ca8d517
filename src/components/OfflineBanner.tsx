import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './ui';

/** Shows `message` below the app bar while the device is offline. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  return useIsOnline() ? null : <Banner icon={WifiOff} message={message} />;
}
