import type { Submission, UnsentSubmission } from '../../src/outbox/submission';
import type { PreviewApp } from './PreviewApp.mts';

function buildQueuedSubmission(index: number): UnsentSubmission {
  return {
    localId: `local-${index}`,
    formId: 'form',
    formTitle: 'Club signup',
    source: 'kiosk',
    state: 'queued',
    createdAtMs: Date.now(),
    answers: { name: ['Amara'] },
    questionTitles: { name: 'Name' },
    pageHistory: [0],
    attemptCount: 0,
    nextAttemptAtMs: null,
    lastError: null,
  };
}

/** Signs in and stores one record per element, for the next launch. A null stores a corrupt one. */
export async function storeOutboxRecords(
  app: PreviewApp,
  overrides: (Partial<Submission> | null)[],
): Promise<void> {
  const { account } = await app.storeSession();
  // The first launch creates the preview's database.
  await app.launchApp();
  await app.page.getByRole('button', { name: 'Outbox' }).waitFor();
  const records = overrides.map((fields, index) => ({
    key: `account/${account.providerUserId}/outbox/local-${index}`,
    text: JSON.stringify({
      version: 1,
      value: fields && { ...buildQueuedSubmission(index), ...fields },
    }),
  }));
  await app.page.evaluate(
    entries =>
      new Promise(resolve => {
        const request = indexedDB.open('keyval-store');
        request.addEventListener('success', () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          const store = transaction.objectStore('keyval');
          entries.forEach(({ key, text }) => store.put(text, key));
          transaction.addEventListener('complete', () => resolve(null));
        });
      }),
    records,
  );
}
