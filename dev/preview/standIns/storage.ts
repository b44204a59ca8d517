import { delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';
import type {
  KeyValueStorage,
  SecureStorage,
} from '../../../src/platform/PlatformServices';

const SECRET_KEY = 'keychain';

export const secureStorage: SecureStorage = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
};

// IndexedDB, because a response cache exceeds the quota of localStorage.
export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => listKeys<string>(),
  async getMany(keys) {
    const values = await getMany<string>(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: keys => delMany(keys),
};
