import { getDisplayTitle } from '../forms/formRef';
import type { FilledResponse, FormSession } from '../runner/FormSession';
import { useServices } from './useServices';

interface Options {
  source: 'kiosk' | 'offlineFill';
  replacesLocalId?: string;
  /** Runs once the response is durably in the Outbox. */
  onQueued: (response: FilledResponse) => void;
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
      onQueued(queuedResponse);
    }
  };
}
