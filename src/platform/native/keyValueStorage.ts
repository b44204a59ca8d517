import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../PlatformServices';
import { assertWithinLimits, MAX_KEYS_PER_CALL } from './storageLimits';

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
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
