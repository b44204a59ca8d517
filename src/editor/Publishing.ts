import type { FormServices } from '../forms/startFormServices';
import type { AccountContext } from '../services/serviceContext';
import { isOutcomeUnknown } from './writeOutcome';

/** Opens and closes forms. Publishing does not change a form's revisionId. */
export class Publishing {
  constructor(private readonly context: AccountContext & FormServices) {}

  async setAcceptingResponses(
    formId: string,
    isAccepting: boolean,
  ): Promise<void> {
    const { api, formCache } = this.context;
    try {
      const publishFields = await api.sendRequest(client =>
        client.PUT('/forms/{formId}/publishState', {
          params: { path: { formId } },
          body: { acceptingResponses: isAccepting },
        }),
      );
      const form =
        (await formCache.loadForm(formId)) ??
        (await formCache.fetchForm(formId));
      formCache.storeForm({ ...form, ...publishFields }, 'write');
    } catch (error) {
      const isApplied =
        isOutcomeUnknown(error) &&
        (await formCache.fetchForm(formId)).acceptingResponses === isAccepting;
      if (!isApplied) {
        throw error;
      }
    }
  }
}
