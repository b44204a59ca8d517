import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ErrorView } from '../components/ErrorView';
import { OfflineFillGate } from '../components/runner/OfflineFillGate';
import {
  AppBar,
  Banner,
  Button,
  Screen,
  ScrollingStatusView,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useReadiness } from '../hooks/useReadiness';
import { useServices } from '../hooks/useServices';
import { formatCount } from '../utils/text';

const SOURCE_TEXTS = {
  offlineFill: {
    title: 'Offline fill',
    savedTitle: 'Response saved',
    formatTotal: (count: number) =>
      `${formatCount(count, 'response')} filled so far.`,
    repeatLabel: 'Fill another',
  },
  walkIn: {
    title: 'Add walk-in',
    savedTitle: 'Walk-in checked in',
    formatTotal: (count: number) =>
      `${formatCount(count, 'walk-in')} added so far.`,
    repeatLabel: 'Add another',
  },
};

interface Props {
  formId: string;
  /** The rejected submission to correct. */
  localId?: string;
  /** Each response also checks a guest in. */
  isWalkIn?: boolean;
  onBack: () => void;
}

export function OfflineFillScreen({
  formId,
  localId,
  isWalkIn,
  onBack,
}: Props): ReactNode {
  const { fillDrafts, outbox } = useServices();
  const isOnline = useIsOnline();
  // RSVPs usually close before the event, and a walk-in must still be counted.
  const readiness = useReadiness(formId, { allowsClosedForm: isWalkIn });
  const [resetCount, setResetCount] = useState(0);
  const [savedCount, setSavedCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const isCorrection = localId !== undefined;
  const source = isWalkIn ? 'walkIn' : 'offlineFill';
  const texts = SOURCE_TEXTS[source];
  const stored = useQuery({
    queryKey: ['storedResponse', formId, localId],
    queryFn: async () =>
      isCorrection
        ? outbox.getSubmission(localId)
        : fillDrafts.loadDraft(formId),
    // It is read once per visit, since a second result would restart the response.
    staleTime: 'static',
    gcTime: 0,
  });

  function startBlankResponse(): void {
    fillDrafts.deleteDraft(formId);
    setResetCount(resetCount + 1);
    setIsSaved(false);
  }

  function handleQueued(): void {
    setSavedCount(savedCount + 1);
    setIsSaved(true);
  }

  function renderContent(): ReactNode {
    if (stored.error) {
      return (
        <ErrorView
          title="Couldn’t read your unfinished response"
          error={stored.error}
          onRetry={stored.refetch}
        />
      );
    }
    if (isCorrection && (isSaved || stored.data === null)) {
      return (
        <ScrollingStatusView
          icon={Check}
          title={isSaved ? 'Answers updated' : 'Nothing to correct'}
          message={
            isSaved
              ? 'The Outbox will send them again.'
              : 'This response was sent or deleted.'
          }
        >
          <Button label="Done" onPress={onBack} />
        </ScrollingStatusView>
      );
    }
    if (isSaved) {
      return (
        <ScrollingStatusView
          icon={Check}
          title={texts.savedTitle}
          message={texts.formatTotal(savedCount)}
        >
          <Button label="Done" variant="secondary" onPress={onBack} />
          <Button label={texts.repeatLabel} onPress={startBlankResponse} />
        </ScrollingStatusView>
      );
    }
    return (
      <OfflineFillGate
        key={resetCount}
        readiness={readiness}
        storedResponse={resetCount === 0 ? stored.data : null}
        isCorrection={isCorrection}
        source={source}
        onStartOver={startBlankResponse}
        onQueued={handleQueued}
      />
    );
  }

  return (
    <Screen>
      <AppBar
        title={isCorrection ? 'Edit answers' : texts.title}
        onBack={onBack}
      />
      {!isOnline && readiness.runnableForm && (
        <Banner
          icon={WifiOff}
          message="You’re offline. Responses send when you reconnect."
        />
      )}
      {renderContent()}
    </Screen>
  );
}
