import { replaceEqualDeep } from '@tanstack/react-query';
import type { AccountContext } from '../services/serviceContext';
import type { RecordFormat } from '../services/storage/recordFormat';
import { runInBackground } from '../utils/logging';
import { Store } from '../utils/Store';
import { responderRulesSchema, type ResponderRules } from './responderRules';

export const RULES_FORMAT: RecordFormat<ResponderRules> = {
  version: 1,
  schema: responderRulesSchema,
};

export function getRulesKey(formId: string): string {
  return `responderRules/${formId}`;
}

/** What only Google's responder page reveals about each form, by form id. */
export class ResponderRulesCache extends Store<
  ReadonlyMap<string, ResponderRules>
> {
  private readonly latestFetches = new Map<string, Promise<void>>();

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
  ) {
    super(new Map());
  }

  /** Reads the stored rules into memory, without a request. */
  async loadRules(formId: string): Promise<void> {
    const rules = await this.context.storage.readRecord(
      getRulesKey(formId),
      RULES_FORMAT,
    );
    if (rules && !this.getState().has(formId)) {
      this.setState(new Map(this.getState()).set(formId, rules));
    }
  }

  fetchRules(formId: string): Promise<void> {
    const currentFetch: Promise<void> = this.context.api
      .sendRequest(client =>
        client.GET('/forms/{formId}/responderRules', {
          params: { path: { formId } },
        }),
      )
      .then(rules => {
        // A request that started later has seen a newer form.
        const isLatest = this.latestFetches.get(formId) === currentFetch;
        if (isLatest || !this.getState().has(formId)) {
          this.storeRules(formId, rules);
        }
      });
    this.latestFetches.set(formId, currentFetch);
    return currentFetch;
  }

  /** Settles as the most recent `fetchRules` call for `formId` does. */
  async waitForLatestFetch(formId: string): Promise<void> {
    await this.latestFetches.get(formId);
  }

  private storeRules(formId: string, receivedRules: ResponderRules): void {
    const rules = replaceEqualDeep(this.getState().get(formId), receivedRules);
    this.setState(new Map(this.getState()).set(formId, rules));
    runInBackground(
      'storeRules',
      this.context.storage.writeRecord(
        getRulesKey(formId),
        RULES_FORMAT,
        rules,
      ),
    );
  }
}
