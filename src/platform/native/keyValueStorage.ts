import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../PlatformServices';
import { countUtf8Bytes } from './utf8';

// Each key is one SQL variable, and SQLite allows 999 in a statement before Android 12.
const MAX_KEYS_PER_CALL = 999;
// Android writes a row that exceeds its CursorWindow, and then fails every read that includes it.
const MAX_VALUE_BYTES = 1_000_000;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

function assertWithinLimits(entries: Record<string, string>): void {
  const keyCount = Object.keys(entries).length;
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new RangeError(
      `keyCount=${keyCount} exceeds ${MAX_KEYS_PER_CALL} in one transaction`,
    );
  }
  for (const [key, value] of Object.entries(entries)) {
    const byteCount = countUtf8Bytes(value);
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(
        `byteCount=${byteCount} exceeds ${MAX_VALUE_BYTES} for key=${key}`,
      );
    }
  }
}

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('formfern');
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },
    async setMany(entries) {
      assertWithinLimits(entries);
      await database.setMany(entries);
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
