import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { countUnsent, type OutboxCounts } from '../../outbox/SubmissionIndex';
import { Banner } from '../ui';

export function OutboxBanner({ counts }: { counts: OutboxCounts }): ReactNode {
  const isOnline = useIsOnline();
  if (counts.sent > 0 && countUnsent(counts) === 0) {
    return (
      <Banner
        icon={CircleCheck}
        tone="primary"
        message="All sent. Google has every response."
      />
    );
  }
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      message={
        counts.queued > 0
          ? 'You’re offline. These send when you reconnect.'
          : 'You’re offline.'
      }
    />
  );
}
