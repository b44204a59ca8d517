import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../../../src/platform/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

function openStorage() {
  const database = {
    getMany: jest.fn(async keys => buildEntries(keys)),
    setMany: jest.fn(),
    removeMany: jest.fn(),
  };
  createAsyncStorage.mockReturnValue(database);
  return { database, storage: createKeyValueStorage() };
}

function buildKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => `outbox/${index}`);
}

function buildEntries(keys) {
  return Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
}

test.each(['getMany', 'removeMany'])(
  '%s passes at most 999 keys to a statement',
  async method => {
    const { database, storage } = openStorage();
    const keys = buildKeys(1_000);

    await storage[method](keys);

    expect(database[method].mock.calls).toEqual([
      [keys.slice(0, 999)],
      [keys.slice(999)],
    ]);
  },
);

test('merges the values of every batch', async () => {
  const { storage } = openStorage();
  const keys = buildKeys(2_500);

  expect(await storage.getMany(keys)).toEqual(buildEntries(keys));
});

test('writes 999 entries in one transaction', async () => {
  const { database, storage } = openStorage();
  const entries = buildEntries(buildKeys(999));

  await storage.setMany(entries);

  expect(database.setMany.mock.calls).toEqual([[entries]]);
});

test('refuses a transaction of 1,000 entries', async () => {
  const { storage } = openStorage();

  await expect(storage.setMany(buildEntries(buildKeys(1_000)))).rejects.toThrow(
    'keyCount=1000',
  );
});

test('writes a value of exactly 1,000,000 bytes', async () => {
  const { database, storage } = openStorage();

  await storage.setMany({ form: 'a'.repeat(1_000_000) });

  expect(database.setMany).toHaveBeenCalledTimes(1);
});

test('writes nothing when one value exceeds the limit in UTF-8 bytes', async () => {
  const { database, storage } = openStorage();

  const write = storage.setMany({ list: '[]', form: '問'.repeat(400_000) });

  await expect(write).rejects.toThrow('byteCount=1200000');
  expect(database.setMany).not.toHaveBeenCalled();
});

test('rejects when the disk is full', async () => {
  const { database, storage } = openStorage();
  database.setMany.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.setMany({ form: '{}' })).rejects.toThrow('disk is full');
});
