import * as v from 'valibot';
import type { OutboxServices } from '../outbox/startOutboxServices';
import type { AccountContext } from '../services/serviceContext';
import type { RecordFormat } from '../services/storage/recordFormat';
import { runInBackground } from '../utils/logging';
import type { FilledResponse, FormSession } from './FormSession';

const KEY_PREFIX = 'fillDraft/';
const DRAFT_FORMAT: RecordFormat<FilledResponse> = {
  version: 1,
  schema: v.object({
    localId: v.string(),
    answers: v.record(v.string(), v.array(v.string())),
    pageHistory: v.array(v.number()),
    email: v.optional(v.string()),
  }),
};

/** The unfinished Offline fill response of each form. The kiosk never stores one. */
export class FillDrafts {
  constructor(
    private readonly context: Pick<AccountContext, 'storage'> &
      Pick<OutboxServices, 'outbox'>,
  ) {}

  /** Runs at launch: the app can be killed after it queues a response and before it deletes the draft. */
  async deleteQueuedDrafts(): Promise<void> {
    const { storage, outbox } = this.context;
    const keys = await storage.listKeys(KEY_PREFIX);
    const { values } = await storage.readRecords(keys, DRAFT_FORMAT);
    values.forEach(({ localId }, key) => {
      if (outbox.hasSubmission(localId)) {
        this.deleteDraft(key.slice(KEY_PREFIX.length));
      }
    });
  }

  /** Ignores a draft that is already in the Outbox, which remains when its deletion failed. */
  async loadDraft(formId: string): Promise<FilledResponse | null> {
    const { storage, outbox } = this.context;
    const draft = await storage.readRecord(KEY_PREFIX + formId, DRAFT_FORMAT);
    return draft && !outbox.hasSubmission(draft.localId) ? draft : null;
  }

  deleteDraft(formId: string): void {
    runInBackground(
      'deleteDraft',
      this.context.storage.deleteRecords([KEY_PREFIX + formId]),
    );
  }

  /** Stores each later change to `session`, and deletes the draft once it is submitted or blank. */
  trackSession(session: FormSession): void {
    const { formId } = session.form;
    session.subscribe(() => {
      if (session.getState().status === 'submitted' || !session.hasInput()) {
        this.deleteDraft(formId);
        return;
      }
      runInBackground(
        'storeDraft',
        this.context.storage.writeRecord(
          KEY_PREFIX + formId,
          DRAFT_FORMAT,
          session.getDraft(),
        ),
      );
    });
  }
}
