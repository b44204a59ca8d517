import {
  REGISTRATIONS_FORMAT,
  REGISTRATIONS_KEY,
} from '../../src/services/notifications/watchRegistration';
import { createAccountStorage } from '../../src/services/storage/RecordStorage';
import { grantPro } from './entitlement';
import { ACCOUNT, createFakePlatform } from './fakePlatform';
import { buildForm } from './formBuilders';
import { storeForms } from './storedForms';

export function buildRegistration({
  formId = 'form-1',
  remainingHours = 7 * 24,
} = {}) {
  const expiresAtMs = Date.now() + remainingHours * 3_600_000;
  return {
    id: `registration-${formId}`,
    formId,
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** A device that lists `forms`, with `registrations` both stored on it and known to the server. */
export async function createWatchingPlatform({
  forms = [buildForm()],
  registrations = [buildRegistration()],
  isPro = true,
  isOnline = true,
} = {}) {
  const platform = createFakePlatform({ isOnline });
  if (isPro) {
    grantPro(platform);
  }
  await storeForms(platform, forms);
  await createAccountStorage(
    platform.keyValueStorage,
    ACCOUNT.providerUserId,
  ).writeRecord(REGISTRATIONS_KEY, REGISTRATIONS_FORMAT, registrations);
  platform.api.setHandler('GET /watches', () => registrations);
  platform.api.setHandler('POST /watches', ({ body }) =>
    buildRegistration(body),
  );
  platform.api.setHandler('DELETE /watches/{id}', () => undefined);
  return platform;
}
