import type { Account } from '../../src/services/api/types';
import type { PreviewApp } from './PreviewApp.mts';

/** Writes version 1 records of `account` to the preview's storage, for the next launch. */
export async function writeAccountRecords(
  app: PreviewApp,
  account: Account,
  records: { key: string; value: unknown }[],
): Promise<void> {
  const encodedRecords = records.map(({ key, value }) => ({
    key: `account/${account.providerUserId}/${key}`,
    text: JSON.stringify({ version: 1, value }),
  }));
  await app.page.evaluate(async entries => {
    // The default database and store of idb-keyval.
    const request = indexedDB.open('keyval-store');
    request.addEventListener('upgradeneeded', () =>
      request.result.createObjectStore('keyval'),
    );
    await new Promise(resolve => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    entries.forEach(({ key, text }) =>
      transaction.objectStore('keyval').put(text, key),
    );
    await new Promise(resolve =>
      transaction.addEventListener('complete', resolve),
    );
  }, encodedRecords);
}
