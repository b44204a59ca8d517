import * as v from 'valibot';
import type { RecordFormat } from '../services/storage/recordFormat';
import type { RecordStorage } from '../services/storage/RecordStorage';
import { logError } from '../utils/logging';
import { Store } from '../utils/Store';

// The key alone holds the lock and its form id, so a corrupt value cannot unlock the kiosk.
const KEY_PREFIX = 'kioskLock/';
const LOCK_FORMAT: RecordFormat<true> = { version: 1, schema: v.literal(true) };

/** The id of the form to which the app is locked, or null. It survives a restart. */
export class KioskLock extends Store<string | null> {
  constructor(private readonly storage: RecordStorage) {
    super(null);
  }

  async restoreLock(): Promise<void> {
    const [key] = await this.storage.listKeys(KEY_PREFIX);
    this.setState(key?.slice(KEY_PREFIX.length) ?? null);
  }

  /** Rejects, without locking, when the lock cannot be stored. */
  async acquireLock(formId: string): Promise<void> {
    await this.deleteStoredLocks();
    await this.storage.writeRecord(KEY_PREFIX + formId, LOCK_FORMAT, true);
    this.setState(formId);
  }

  /** Full storage must not keep the owner from the Outbox. The next launch then locks again. */
  async releaseLock(): Promise<void> {
    try {
      await this.deleteStoredLocks();
    } catch (error) {
      logError('releaseLock', error);
    }
    this.setState(null);
  }

  private async deleteStoredLocks(): Promise<void> {
    await this.storage.deleteRecords(await this.storage.listKeys(KEY_PREFIX));
  }
}
