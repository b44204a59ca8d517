import * as v from 'valibot';
import {
  encodeRecord,
  type RecordFormat,
} from '../services/storage/recordFormat';
import type {
  RecordBatch,
  RecordStorage,
} from '../services/storage/RecordStorage';
import { checkInSchema, type CheckIn } from './checkIn';

const UNSENT_KEY_PREFIX = 'checkIn/unsent/';
const CHECK_IN_FORMAT: RecordFormat<CheckIn> = {
  version: 1,
  schema: checkInSchema,
};
const CURSOR_FORMAT: RecordFormat<number> = { version: 1, schema: v.number() };

interface StoredCheckIns {
  /** What the server is known to hold. */
  confirmed: CheckIn[];
  /** The changes that exist only on this phone. */
  unsent: CheckIn[];
  unreadableCount: number;
  cursor: number;
}

export async function listFormIdsWithUnsentChanges(
  storage: RecordStorage,
): Promise<Set<string>> {
  const keys = await storage.listKeys(UNSENT_KEY_PREFIX);
  return new Set(
    keys.map(key => key.slice(UNSENT_KEY_PREFIX.length, key.lastIndexOf('/'))),
  );
}

/** The check-ins of one form, with one key each, so that a tap is one small write. */
export class CheckInStorage {
  private readonly unsentPrefix: string;
  private readonly confirmedPrefix: string;
  private readonly cursorKey: string;

  constructor(
    private readonly storage: RecordStorage,
    formId: string,
  ) {
    this.unsentPrefix = `${UNSENT_KEY_PREFIX}${formId}/`;
    this.confirmedPrefix = `checkIn/confirmed/${formId}/`;
    this.cursorKey = `checkIn/cursor/${formId}`;
  }

  async readCheckIns(): Promise<StoredCheckIns> {
    const [confirmed, unsent, cursor] = await Promise.all([
      this.readByPrefix(this.confirmedPrefix),
      this.readByPrefix(this.unsentPrefix),
      this.storage.readRecord(this.cursorKey, CURSOR_FORMAT),
    ]);
    return {
      confirmed: [...confirmed.values.values()],
      unsent: [...unsent.values.values()],
      unreadableCount: unsent.unreadableKeys.length,
      // Reading from the start restores a corrupt record from the server.
      cursor: confirmed.unreadableKeys.length > 0 ? 0 : (cursor ?? 0),
    };
  }

  writeUnsentChanges(changes: readonly CheckIn[]): Promise<void> {
    return this.storage.writeEncodedRecords(
      encodeCheckIns(changes, this.getUnsentKey),
    );
  }

  deleteUnsentChanges(changes: readonly CheckIn[]): Promise<void> {
    return this.storage.deleteRecords(changes.map(this.getUnsentKey));
  }

  async deleteUnreadableChanges(): Promise<void> {
    const { unreadableKeys } = await this.readByPrefix(this.unsentPrefix);
    await this.storage.deleteRecords(unreadableKeys);
  }

  writeConfirmedCheckIns(
    checkIns: readonly CheckIn[],
    cursor: number,
  ): Promise<void> {
    return this.storage.writeEncodedRecords({
      ...encodeCheckIns(checkIns, this.getConfirmedKey),
      [this.cursorKey]: encodeRecord(CURSOR_FORMAT, cursor),
    });
  }

  private async readByPrefix(prefix: string): Promise<RecordBatch<CheckIn>> {
    const keys = await this.storage.listKeys(prefix);
    return this.storage.readRecords(keys, CHECK_IN_FORMAT);
  }

  // An undo has its own key, so that confirming the check-in cannot delete it unsent.
  private getUnsentKey = ({ checkInId, isUndone }: CheckIn): string =>
    `${this.unsentPrefix}${checkInId}${isUndone ? '.undo' : ''}`;

  private getConfirmedKey = ({ checkInId }: CheckIn): string =>
    this.confirmedPrefix + checkInId;
}

function encodeCheckIns(
  checkIns: readonly CheckIn[],
  getKey: (checkIn: CheckIn) => string,
): Record<string, string> {
  return Object.fromEntries(
    checkIns.map(checkIn => [
      getKey(checkIn),
      encodeRecord(CHECK_IN_FORMAT, checkIn),
    ]),
  );
}
