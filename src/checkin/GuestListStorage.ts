import * as v from 'valibot';
import { ResponseCache } from '../responses/ResponseCache';
import type { ResponseSnapshot } from '../responses/types';
import type { RecordFormat } from '../services/storage/recordFormat';
import type { RecordStorage } from '../services/storage/RecordStorage';
import type { GuestAnswers } from './guests';
import { setupSchema, type GuestListSetup } from './setup';

const SETUP_FORMAT: RecordFormat<GuestListSetup> = {
  version: 1,
  schema: setupSchema,
};
const WALK_IN_FORMAT: RecordFormat<GuestAnswers> = {
  version: 1,
  schema: v.object({
    responseId: v.string(),
    answers: v.record(v.string(), v.array(v.string())),
    email: v.optional(v.string()),
  }),
};

/** Whole responses, so that the set-up can be changed offline. */
export type GuestSnapshot = Pick<ResponseSnapshot, 'responses' | 'updatedAtMs'>;

export interface StoredGuestList {
  setup: GuestListSetup | null;
  snapshot: GuestSnapshot | null;
  /** The walk-ins entered on this phone. The Outbox erases their answers on delivery. */
  walkIns: readonly GuestAnswers[];
}

/** Guest lists have their own keys and no size limit, so nothing evicts one before its event. */
export class GuestListStorage {
  private readonly storage: RecordStorage;
  private readonly snapshots: ResponseCache;

  constructor(accountStorage: RecordStorage) {
    this.storage = accountStorage.createChildScope('guestList/');
    this.snapshots = new ResponseCache(this.storage, Infinity);
  }

  async readGuestList(formId: string): Promise<StoredGuestList> {
    const walkInKeys = await this.storage.listKeys(getWalkInPrefix(formId));
    const [setup, snapshot, walkIns] = await Promise.all([
      this.storage.readRecord(getSetupKey(formId), SETUP_FORMAT),
      this.snapshots.readSnapshot(formId),
      this.storage.readRecords(walkInKeys, WALK_IN_FORMAT),
    ]);
    return { setup, snapshot, walkIns: [...walkIns.values.values()] };
  }

  writeSetup(formId: string, setup: GuestListSetup): Promise<void> {
    return this.storage.writeRecord(getSetupKey(formId), SETUP_FORMAT, setup);
  }

  /** Rewrites only the chunks in which `snapshot` differs from `previous`. */
  writeSnapshot(
    formId: string,
    snapshot: GuestSnapshot,
    previous: GuestSnapshot | null,
  ): Promise<void> {
    return this.snapshots.writeSnapshot(
      formId,
      convertToResponseSnapshot(snapshot),
      previous && convertToResponseSnapshot(previous),
    );
  }

  writeWalkIn(formId: string, walkIn: GuestAnswers): Promise<void> {
    const key = getWalkInPrefix(formId) + walkIn.responseId;
    return this.storage.writeRecord(key, WALK_IN_FORMAT, walkIn);
  }

  /** Deletes names and answers. Check-ins hold neither, and unsent ones are still sent. */
  async deleteGuestLists(
    isObsolete: (formId: string) => boolean,
  ): Promise<void> {
    const keys = await this.storage.listKeys('');
    // The second segment of every key is the form id.
    const obsoleteKeys = keys.filter(key =>
      isObsolete(key.split('/')[1] ?? ''),
    );
    if (obsoleteKeys.length > 0) {
      await this.storage.deleteRecords(obsoleteKeys);
    }
  }
}

function getSetupKey(formId: string): string {
  return `setup/${formId}`;
}

function getWalkInPrefix(formId: string): string {
  return `walkIn/${formId}/`;
}

// A guest list is refreshed through the response store, so it has no cursor of its own.
function convertToResponseSnapshot(snapshot: GuestSnapshot): ResponseSnapshot {
  return { ...snapshot, cursor: '', cutoff: '', answerKey: '' };
}
