import { act } from '@testing-library/react-native';
import { KioskLock } from '../../src/runner/KioskLock';
import {
  getRulesKey,
  RULES_FORMAT,
} from '../../src/runner/ResponderRulesCache';
import { createAccountStorage } from '../../src/services/storage/RecordStorage';
import { grantPro } from './entitlement';
import { ACCOUNT, createFakePlatform } from './fakePlatform';
import { buildForm, buildQuestion } from './formBuilders';
import { renderApp } from './renderApp';
import { buildRules } from './runnerBuilders';
import { storeForms } from './storedForms';
import { buildReceipt, SUBMIT_ROUTE } from './submissions';

export const FORM_ROUTE = 'GET /forms/{formId}';
export const RULES_ROUTE = 'GET /forms/{formId}/responderRules';

function getAccountStorage(platform) {
  return createAccountStorage(platform.keyValueStorage, ACCOUNT.providerUserId);
}

/** A Pro owner's device that has cached 'form-1', with a server that serves the same form. */
export async function createRunnerPlatform({
  items = [buildQuestion()],
  formFields = {},
  ruleFields = {},
  isOnline = true,
} = {}) {
  const platform = createFakePlatform({ isOnline });
  const form = buildForm({ items, ...formFields });
  const rules = buildRules(ruleFields);
  grantPro(platform);
  await storeForms(platform, [form]);
  await getAccountStorage(platform).writeRecord(
    getRulesKey(form.formId),
    RULES_FORMAT,
    rules,
  );
  platform.api.setHandler(FORM_ROUTE, () => form);
  platform.api.setHandler(RULES_ROUTE, () => rules);
  platform.api.setHandler(SUBMIT_ROUTE, buildReceipt);
  return platform;
}

export async function renderKiosk(platform) {
  await new KioskLock(getAccountStorage(platform)).acquireLock('form-1');
  return renderApp({ platform });
}

export function renderOfflineFill(platform, params = {}) {
  return renderApp({
    platform,
    route: { name: 'OfflineFill', params: { formId: 'form-1', ...params } },
  });
}

export function listSubmittedBodies(platform) {
  return platform.api.listRequests(SUBMIT_ROUTE).map(({ body }) => body);
}

export function listStorageKeysContaining(platform, text) {
  return [...platform.keyValueStorage.entries]
    .filter(([, value]) => value.includes(text))
    .map(([key]) => key);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
