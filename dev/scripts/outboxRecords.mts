import type { Submission, UnsentSubmission } from '../../src/outbox/submission';
import { writeAccountRecords } from './accountRecords.mts';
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
  // Callers change device settings before the next launch, which needs a running app.
  await app.launchApp();
  await app.page.getByRole('button', { name: 'Outbox' }).waitFor();
  const records = overrides.map((fields, index) => ({
    key: `outbox/local-${index}`,
    value: fields && { ...buildQueuedSubmission(index), ...fields },
  }));
  await writeAccountRecords(app, account, records);
}
