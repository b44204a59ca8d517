import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useOutboxAction,
  useReopenAndSend,
  useRetrySubmission,
} from '../../hooks/useOutboxActions';
import { useServices } from '../../hooks/useServices';
import {
  hasFailedWith,
  isAmbiguous,
  isCorrectable,
  type UnsentSubmission,
} from '../../outbox/submission';
import { Button } from '../ui';

export interface SubmissionLinks {
  onEditAnswers: (formId: string, localId: string) => void;
  onOpenResponses: (formId: string) => void;
}

interface Props extends SubmissionLinks {
  submission: UnsentSubmission;
}

/** The buttons that can resolve the failure of `submission`. */
export function FailedSubmissionActions({
  submission,
  onEditAnswers,
  onOpenResponses,
}: Props): ReactNode {
  const { outbox, formCache } = useServices();
  const isOnline = useIsOnline();
  const { formId, localId } = submission;
  const reopen = useReopenAndSend(submission);
  const retry = useRetrySubmission(submission);
  const resend = useOutboxAction('Couldn’t send it again.', () =>
    outbox.resendSubmission(localId),
  );
  // The cached form is the one that these answers fitted, so it would show nothing to correct.
  const edit = useOutboxAction('Couldn’t load the form.', async () => {
    await formCache.fetchForm(formId);
    onEditAnswers(formId, localId);
  });

  if (isAmbiguous(submission)) {
    // Resending can record a duplicate, so it is the secondary action.
    return (
      <>
        <Button
          isCompact
          label="Responses"
          onPress={() => onOpenResponses(formId)}
        />
        <Button
          isCompact
          variant="secondary"
          label="Send again"
          onPress={resend.runAction}
        />
      </>
    );
  }
  return (
    <>
      {hasFailedWith(submission, 'form_closed') && (
        <Button
          isCompact
          label="Reopen and send"
          isBusy={reopen.isPending}
          isDisabled={!isOnline}
          onPress={reopen.runAction}
        />
      )}
      {isCorrectable(submission) && (
        <Button
          isCompact
          label="Edit answers"
          isBusy={edit.isPending}
          isDisabled={!isOnline}
          onPress={edit.runAction}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label="Retry"
        isDisabled={edit.isPending}
        onPress={retry.runAction}
      />
    </>
  );
}
