import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../services/api/errorMessages';
import { Button, StatusView } from './ui';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** The error or offline state of a screen that has nothing cached to show. */
export function ErrorView({ title, error, onRetry }: Props): ReactNode {
  const isOnline = useIsOnline();
  const retryButton = (
    <Button label="Try again" variant="secondary" onPress={onRetry} />
  );
  return isOnline ? (
    <StatusView
      icon={CircleAlert}
      tone="error"
      title={title}
      message={getErrorMessage(error)}
    >
      {retryButton}
    </StatusView>
  ) : (
    <StatusView
      icon={WifiOff}
      tone="warning"
      title="You’re offline"
      message="Reconnect to load this."
    >
      {retryButton}
    </StatusView>
  );
}
