import { getDisplayTitle } from '../forms/formRef';
import type { NewSubmission } from '../outbox/submission';
import type { FormSession } from '../runner/FormSession';
import { useServices } from './useServices';

interface Options {
  source: NewSubmission['source'];
  replacesLocalId?: string;
  /** Runs once the response is durably in the Outbox. */
  onQueued: () => void;
}

/** Returns the function that validates the session's response and puts it in the Outbox. */
export function useSubmitResponse(
  session: FormSession,
  { source, replacesLocalId, onQueued }: Options,
): () => Promise<void> {
  const { outbox, platform } = useServices();
  return async () => {
    const queuedResponse = await session.submitResponse(response =>
      outbox.enqueueSubmission({
        ...response,
        formId: session.form.formId,
        formTitle: getDisplayTitle(session.form),
        source,
        replacesLocalId,
      }),
    );
    if (queuedResponse) {
      platform.playHaptic();
      onQueued();
    }
  };
}
