import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../components/DiscardGuard';
import { ErrorView } from '../components/ErrorView';
import { NotReadyView } from '../components/runner/NotReadyView';
import { OfflineFillForm } from '../components/runner/OfflineFillForm';
import {
  AppBar,
  Banner,
  Button,
  Screen,
  ScrollColumn,
  Skeleton,
  StatusView,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsPro } from '../hooks/useIsPro';
import { useProGate } from '../hooks/useProGate';
import { useReadiness, type Readiness } from '../hooks/useReadiness';
import { useServices } from '../hooks/useServices';
import type { FilledResponse } from '../runner/FormSession';
import type { RunnableForm } from '../runner/readiness';
import { formatCount } from '../utils/text';

interface Props {
  formId: string;
  /** The rejected submission to correct. */
  localId?: string;
  onBack: () => void;
  /** Runs once a response is durably in the Outbox. */
  onSubmitted?: (response: FilledResponse) => void;
}

export function OfflineFillScreen({
  formId,
  localId,
  onBack,
  onSubmitted,
}: Props): ReactNode {
  const { fillDrafts, outbox } = useServices();
  const isOnline = useIsOnline();
  const readiness = useReadiness(formId);
  const [resetCount, setResetCount] = useState(0);
  const [savedCount, setSavedCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const isCorrection = localId !== undefined;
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

  function handleQueued(response: FilledResponse): void {
    setSavedCount(savedCount + 1);
    setIsSaved(true);
    onSubmitted?.(response);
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
        <StatusView
          icon={Check}
          title={isSaved ? 'Answers updated' : 'Nothing to correct'}
          message={
            isSaved
              ? 'The Outbox will send them again.'
              : 'This response has already been sent or deleted.'
          }
        >
          <Button label="Done" onPress={onBack} />
        </StatusView>
      );
    }
    if (isSaved) {
      return (
        <StatusView
          icon={Check}
          title="Response saved"
          message={`${formatCount(savedCount, 'response')} filled so far.`}
        >
          <Button label="Done" variant="secondary" onPress={onBack} />
          <Button label="Fill another" onPress={startBlankResponse} />
        </StatusView>
      );
    }
    return (
      <GatedForm
        key={resetCount}
        readiness={readiness}
        storedResponse={resetCount === 0 ? stored.data : null}
        isCorrection={isCorrection}
        onStartOver={startBlankResponse}
        onQueued={handleQueued}
      />
    );
  }

  return (
    <Screen>
      <AppBar
        title={isCorrection ? 'Edit answers' : 'Offline fill'}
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

interface GatedFormProps {
  readiness: Readiness;
  /** Undefined while it is being read. */
  storedResponse: FilledResponse | null | undefined;
  isCorrection: boolean;
  onStartOver: () => void;
  onQueued: (response: FilledResponse) => void;
}

/** Refuses before the first edit. After it, the response keeps its form whatever else changes. */
function GatedForm({
  readiness,
  storedResponse,
  ...formProps
}: GatedFormProps): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  const [editedForm, setEditedForm] = useState<RunnableForm | null>(null);
  const runnableForm = editedForm ?? readiness.runnableForm;

  if (!isPro && !formProps.isCorrection && !editedForm) {
    return (
      <StatusView
        icon={Sparkles}
        title="Offline fill needs Pro"
        message="Responses that you already saved will still be sent."
      >
        <Button
          label="See Pro"
          onPress={() => requirePro('offlineFill', readiness.checkAgain)}
        />
      </StatusView>
    );
  }
  if (!runnableForm || storedResponse === undefined) {
    return (
      <ScrollColumn>
        {runnableForm ? <Skeleton /> : <NotReadyView readiness={readiness} />}
      </ScrollColumn>
    );
  }
  return (
    <>
      <OfflineFillForm
        {...formProps}
        runnableForm={runnableForm}
        storedResponse={storedResponse}
        onEdit={setEditedForm}
      />
      <DiscardGuard
        isDirty={formProps.isCorrection && editedForm !== null}
        title="Discard your changes?"
        message="The original answers stay in the Outbox."
      />
    </>
  );
}
