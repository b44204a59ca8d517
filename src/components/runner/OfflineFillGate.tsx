import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import type { Readiness } from '../../hooks/useReadiness';
import type { NewSubmission } from '../../outbox/submission';
import type { FilledResponse } from '../../runner/FormSession';
import type { RunnableForm } from '../../runner/readiness';
import { DiscardGuard } from '../DiscardGuard';
import { Button, ScrollColumn, Skeleton, ScrollingStatusView } from '../ui';
import { NotReadyView } from './NotReadyView';
import { OfflineFillForm } from './OfflineFillForm';

interface Props {
  readiness: Readiness;
  /** Undefined while it is being read. */
  storedResponse: FilledResponse | null | undefined;
  isCorrection: boolean;
  source: NewSubmission['source'];
  onStartOver: () => void;
  onQueued: () => void;
}

/** Refuses before the first edit. After it, the response keeps its form whatever else changes. */
export function OfflineFillGate({
  readiness,
  storedResponse,
  ...formProps
}: Props): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  const [editedForm, setEditedForm] = useState<RunnableForm | null>(null);
  const runnableForm = editedForm ?? readiness.runnableForm;

  if (!isPro && !formProps.isCorrection && !editedForm) {
    return (
      <ScrollingStatusView
        icon={Sparkles}
        title="Offline fill needs Pro"
        message="Saved responses will still be sent."
      >
        <Button
          label="See Pro"
          onPress={() => requirePro('offlineFill', readiness.checkAgain)}
        />
      </ScrollingStatusView>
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
