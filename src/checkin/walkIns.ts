import type { Answers } from '../forms/types';
import type { OutboxServices } from '../outbox/startOutboxServices';
import type { Submission } from '../outbox/submission';
import type { AccountContext } from '../services/serviceContext';
import { logError } from '../utils/logging';
import type { CheckInServices } from './startCheckInServices';

// A longer answer is neither a name nor a detail, and would only make the record large.
const MAX_ANSWER_LENGTH = 500;

/**
 * Checks in the guest of each walk-in submission. The Outbox record is the only input, so a launch
 * or a return to the app finishes what a kill or full storage interrupted.
 */
export function trackWalkIns(
  context: AccountContext & OutboxServices & CheckInServices,
): void {
  const { outbox, platform, toasts, onDispose } = context;

  function handleSubmission(submission: Submission): void {
    if (submission.source === 'walkIn') {
      recordWalkIn(context, submission).catch(error => {
        logError('recordWalkIn', error);
        toasts.showToast({
          message:
            'A walk-in is saved, but not on the guest list yet. Free up some space.',
          isError: true,
        });
      });
    }
  }

  function handleAllSubmissions(): void {
    outbox.listSubmissions().forEach(handleSubmission);
  }

  handleAllSubmissions();
  onDispose(platform.isForeground.subscribe(handleAllSubmissions));
  onDispose(outbox.onSubmissionInserted(handleSubmission));
}

async function recordWalkIn(
  { checkIns, guestLists }: CheckInServices,
  submission: Submission,
): Promise<void> {
  const { formId, localId, originalLocalId: guestId = localId } = submission;
  const store = checkIns.getStore(formId);
  await store.loadFromStorage();
  if (store.hasCheckIn(localId)) {
    return;
  }
  if (submission.state !== 'sent') {
    await guestLists.getStore(formId).saveWalkIn({
      responseId: guestId,
      answers: omitLongAnswers(submission.answers),
      email: submission.email,
    });
  }
  // A corrected submission has a new localId. Its check-in lets the server link the response,
  // and is undone from the start so that the original one still decides whether the guest is here.
  await store.recordChanges([
    {
      checkInId: localId,
      guestId,
      checkedInAtMs: submission.createdAtMs,
      isUndone: localId !== guestId && store.hasCheckIn(guestId),
      isWalkIn: true,
      responseId: '',
    },
  ]);
}

function omitLongAnswers(answers: Answers): Answers {
  return Object.fromEntries(
    Object.entries(answers).filter(
      ([, values]) => values.join().length <= MAX_ANSWER_LENGTH,
    ),
  );
}
