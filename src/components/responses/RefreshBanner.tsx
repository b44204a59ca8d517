import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResponsesResult } from '../../hooks/useResponses';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Banner } from '../ui';

const INCOMPLETE_MESSAGE = 'Only some responses have loaded.';

/** Says why the responses on screen could not be refreshed. */
export function RefreshBanner({
  updatedAtMs,
  error,
  startRefresh,
}: ResponsesResult): ReactNode {
  const isOnline = useIsOnline();
  const isIncomplete = updatedAtMs === null;
  if (!isOnline) {
    const outcome = isIncomplete
      ? INCOMPLETE_MESSAGE
      : 'Showing saved responses.';
    return <Banner icon={WifiOff} message={`You’re offline. ${outcome}`} />;
  }
  return (
    error && (
      <Banner
        icon={CircleAlert}
        message={isIncomplete ? INCOMPLETE_MESSAGE : getErrorMessage(error)}
        action={{ label: 'Retry', onPress: startRefresh }}
      />
    )
  );
}
