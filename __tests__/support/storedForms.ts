import { FORM_FORMAT, getFormKey } from '../../src/forms/FormCache';
import {
  createFormRef,
  FORM_REF_FORMAT,
  getFormRefKey,
  pickFormSummary,
} from '../../src/forms/formRef';
import { createAccountStorage } from '../../src/services/storage/RecordStorage';
import { ACCOUNT } from './fakePlatform';

/** Lists and caches `forms` in the given order. Await it before `renderApp`. */
export async function storeForms(platform, forms, formRefFields = {}) {
  const storage = createAccountStorage(
    platform.keyValueStorage,
    ACCOUNT.providerUserId,
  );
  const nowMs = Date.now();
  for (const [index, form] of forms.entries()) {
    await storage.writeRecord(getFormKey(form.formId), FORM_FORMAT, form);
    await storage.writeRecord(getFormRefKey(form.formId), FORM_REF_FORMAT, {
      ...createFormRef(form),
      addedAtMs: nowMs - 1 - index,
      ...formRefFields,
    });
  }
}

/** The reply to `GET /forms/{formId}/overview`. */
export function buildOverview(form, fields = {}) {
  return {
    ...pickFormSummary(form),
    responseCount: 0,
    modifiedAt: null,
    ...fields,
  };
}
