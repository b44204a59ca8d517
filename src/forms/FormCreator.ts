import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import type { AccountContext } from '../services/serviceContext';
import type { RecordFormat } from '../services/storage/recordFormat';
import { runInBackground } from '../utils/logging';
import { serializeDraft } from './drafts';
import type { FormCache } from './FormCache';
import type { FormList } from './FormList';
import type { Form, FormDraft } from './types';

// The server makes four Google calls in sequence: create, fill, publish and share.
const CREATION_TIMEOUT_MS = 30_000;
/** How long the server remembers an idempotency key. */
export const KEY_RETENTION_MS = 7 * millisecondsInDay;

const pendingCreationSchema = v.object({
  idempotencyKey: v.string(),
  /** Null once the key was sent with two drafts, since the server could hold either one. */
  draftJson: v.nullable(v.string()),
  sentAtMs: v.number(),
});

/** A request without a successful reply. Its form may exist in Drive. */
type PendingCreation = v.InferOutput<typeof pendingCreationSchema>;

const STORAGE_KEY = 'pendingCreations';
const STORAGE_FORMAT: RecordFormat<PendingCreation[]> = {
  version: 1,
  schema: v.array(pendingCreationSchema),
};

interface Dependencies extends Pick<AccountContext, 'api' | 'storage'> {
  formCache: FormCache;
  formList: FormList;
}

/** Creates forms. A repeat of an unconfirmed draft reuses its idempotency key, also after a restart. */
export class FormCreator {
  private pendingCreations: PendingCreation[] = [];

  constructor(private readonly context: Dependencies) {}

  async loadFromStorage(): Promise<void> {
    const { storage } = this.context;
    const creations = await storage.readRecord(STORAGE_KEY, STORAGE_FORMAT);
    this.pendingCreations = (creations ?? []).filter(
      ({ sentAtMs }) => Date.now() - sentAtMs < KEY_RETENTION_MS,
    );
  }

  /** `defaultKey` is the idempotency key, unless an equal draft is pending under another one. */
  async createForm(draft: FormDraft, defaultKey: string): Promise<Form> {
    const { formCache, formList } = this.context;
    const listedFormIds = formList.getState().map(({ formId }) => formId);
    const draftJson = serializeDraft(draft);
    const idempotencyKey = this.reserveKey(draftJson, defaultKey);
    const form = await this.sendDraft(JSON.parse(draftJson), idempotencyKey);
    this.storePendingCreations(this.listOtherCreations(idempotencyKey));

    // The user has already imported the earlier form, so this request is for a second one.
    if (idempotencyKey !== defaultKey && listedFormIds.includes(form.formId)) {
      return this.createForm(draft, defaultKey);
    }
    formList.addForm(form);
    formList.markResponsesSeen(form.formId, 0);
    formCache.storeForm(form, 'write');
    return form;
  }

  private sendDraft(draft: FormDraft, idempotencyKey: string): Promise<Form> {
    return this.context.api.sendRequest(
      client => client.POST('/forms', { body: { ...draft, idempotencyKey } }),
      { timeoutMs: CREATION_TIMEOUT_MS },
    );
  }

  private reserveKey(draftJson: string, defaultKey: string): string {
    const equalCreation = this.pendingCreations.find(
      creation => creation.draftJson === draftJson,
    );
    if (equalCreation) {
      return equalCreation.idempotencyKey;
    }
    const isKeyInUse = this.pendingCreations.some(
      creation => creation.idempotencyKey === defaultKey,
    );
    this.storePendingCreations([
      ...this.listOtherCreations(defaultKey),
      {
        idempotencyKey: defaultKey,
        draftJson: isKeyInUse ? null : draftJson,
        sentAtMs: Date.now(),
      },
    ]);
    return defaultKey;
  }

  private listOtherCreations(excludedKey: string): PendingCreation[] {
    return this.pendingCreations.filter(
      creation => creation.idempotencyKey !== excludedKey,
    );
  }

  private storePendingCreations(creations: PendingCreation[]): void {
    this.pendingCreations = creations;
    runInBackground(
      'storePendingCreations',
      this.context.storage.writeRecord(STORAGE_KEY, STORAGE_FORMAT, creations),
    );
  }
}
