import type { KeyValueStorage } from '../../platform/PlatformServices';
import { logError } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';

export interface RecordBatch<Value> {
  values: Map<string, Value>;
  /** Records that exist but fail validation. They are left in storage. */
  unreadableKeys: string[];
}

/** What a scope shares with its child scopes. */
interface SharedState {
  isDestroyed: boolean;
  /** Native storage runs concurrent calls in any order, so writes are serialized. */
  writeQueue: SerialQueue;
}

/** Versioned, validated records under one key prefix. */
export class RecordStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly scopePrefix: string,
    private readonly shared: SharedState = {
      isDestroyed: false,
      writeQueue: new SerialQueue(),
    },
  ) {}

  /** The records under `keyPrefix`. They are destroyed with this scope. */
  createChildScope(keyPrefix: string): RecordStorage {
    return new RecordStorage(
      this.storage,
      this.getScopedKey(keyPrefix),
      this.shared,
    );
  }

  /** Returns null when the record is missing or unreadable. */
  async readRecord<Value>(
    key: string,
    format: RecordFormat<Value>,
  ): Promise<Value | null> {
    const { values } = await this.readRecords([key], format);
    return values.get(key) ?? null;
  }

  async readRecords<Value>(
    keys: string[],
    format: RecordFormat<Value>,
  ): Promise<RecordBatch<Value>> {
    const texts = await this.storage.getMany(keys.map(this.getScopedKey));
    const batch: RecordBatch<Value> = { values: new Map(), unreadableKeys: [] };
    for (const key of keys) {
      const text = texts[this.getScopedKey(key)];
      if (typeof text !== 'string') {
        continue;
      }
      const value = decodeRecord(format, text);
      if (value === null) {
        logError(
          'readRecords',
          `key=${key} is not a valid version ${format.version} record`,
        );
        batch.unreadableKeys.push(key);
      } else {
        batch.values.set(key, value);
      }
    }
    return batch;
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const scopedPrefix = this.getScopedKey(keyPrefix);
    return (await this.storage.getAllKeys())
      .filter(key => key.startsWith(scopedPrefix))
      .map(key => key.slice(this.scopePrefix.length));
  }

  writeRecord<Value>(
    key: string,
    format: RecordFormat<Value>,
    value: NoInfer<Value>,
  ): Promise<void> {
    return this.writeEncodedRecords({ [key]: encodeRecord(format, value) });
  }

  /** Writes the results of `encodeRecord` in one transaction. */
  async writeEncodedRecords(textsByKey: Record<string, string>): Promise<void> {
    if (this.shared.isDestroyed) {
      throw new Error(`storage scope ${this.scopePrefix} is destroyed`);
    }
    const entries = Object.entries(textsByKey).map(([key, text]) => [
      this.getScopedKey(key),
      text,
    ]);
    await this.shared.writeQueue.runTask(() =>
      this.storage.setMany(Object.fromEntries(entries)),
    );
  }

  deleteRecords(keys: string[]): Promise<void> {
    return this.shared.writeQueue.runTask(() =>
      this.storage.removeMany(keys.map(this.getScopedKey)),
    );
  }

  /** Deletes every record and refuses later writes, so that a late reply cannot restore one. */
  async destroyScope(): Promise<void> {
    this.shared.isDestroyed = true;
    // Queued, so that the keys of pending writes are listed too.
    const keys = await this.shared.writeQueue.runTask(() => this.listKeys(''));
    await this.deleteRecords(keys);
  }

  private getScopedKey = (key: string): string => this.scopePrefix + key;
}

export function createAccountStorage(
  storage: KeyValueStorage,
  providerUserId: string,
): RecordStorage {
  return new RecordStorage(storage, `account/${providerUserId}/`);
}

export function createDeviceStorage(storage: KeyValueStorage): RecordStorage {
  return new RecordStorage(storage, 'device/');
}
