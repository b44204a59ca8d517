import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSubmitResponse } from '../../hooks/useSubmitResponse';
import type { NewSubmission } from '../../outbox/submission';
import { FormSession, type FilledResponse } from '../../runner/FormSession';
import type { RunnableForm } from '../../runner/readiness';
import { Banner, ConfirmSheet } from '../ui';
import { FormRunner } from './FormRunner';
import { OmittedAnswerList, RejectedAnswersCard } from './OmittedAnswers';

interface Props {
  runnableForm: RunnableForm;
  /** An unfinished response, or the rejected submission when `isCorrection` is true. */
  storedResponse: FilledResponse | null;
  isCorrection: boolean;
  source: NewSubmission['source'];
  /** Runs on each change. It must keep its identity, because a new one restarts the response. */
  onEdit: (runnableForm: RunnableForm) => void;
  onStartOver: () => void;
  onQueued: () => void;
}

/** One response that the owner enters or corrects. */
export function OfflineFillForm({
  runnableForm,
  storedResponse,
  isCorrection,
  source,
  onEdit,
  onStartOver,
  onQueued,
}: Props): ReactNode {
  const { fillDrafts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const session = useMemo(() => {
    const newSession = new FormSession(runnableForm);
    if (storedResponse) {
      newSession.restoreResponse(storedResponse);
    }
    if (isCorrection) {
      newSession.validateResponse();
    } else {
      fillDrafts.trackSession(newSession);
    }
    newSession.subscribe(() => onEdit(runnableForm));
    return newSession;
  }, [runnableForm, storedResponse, isCorrection, fillDrafts, onEdit]);
  const submitResponse = useSubmitResponse(session, {
    source,
    replacesLocalId: isCorrection ? storedResponse?.localId : undefined,
    onQueued,
  });

  function requestSubmit(): void {
    if (session.listOmittedAnswers().length === 0) {
      submitResponse();
    } else if (session.validateResponse()) {
      setIsConfirming(true);
    }
  }

  return (
    <>
      <FormRunner
        session={session}
        isSharedDevice={false}
        notice={
          <>
            {storedResponse && !isCorrection && (
              <Banner
                icon={History}
                tone="primary"
                message="Restored the response you hadn’t finished."
                isInset
              />
            )}
            <RejectedAnswersCard answers={session.getRejectedAnswers()} />
          </>
        }
        onSubmit={requestSubmit}
        onStartOver={isCorrection ? undefined : onStartOver}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Submit without these answers?"
        message="They no longer fit the form, or are on a page that is now skipped. They’ll be deleted."
        confirmLabel="Submit anyway"
        onConfirm={() => {
          setIsConfirming(false);
          submitResponse();
        }}
        onCancel={() => setIsConfirming(false)}
      >
        <OmittedAnswerList answers={session.listOmittedAnswers()} />
      </ConfirmSheet>
    </>
  );
}
