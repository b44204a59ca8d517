import type { FormRef } from '../../src/forms/formRef';
import type { PreviewApp } from './PreviewApp.mts';

export type FormRefFields = Pick<FormRef, 'formId' | 'title'> &
  Partial<FormRef>;

export function buildFormRef(fields: FormRefFields): FormRef {
  return {
    isQuiz: false,
    responderUri: '',
    publishState: 'published',
    acceptingResponses: true,
    responseCount: null,
    seenResponseCount: null,
    addedAtMs: Date.now(),
    editedAtMs: null,
    isUnavailable: false,
    ...fields,
  };
}

/** Stores a session and a form list in the preview, without starting the app. */
export async function storeSessionWithForms(
  app: PreviewApp,
  formRefs: FormRefFields[],
): Promise<void> {
  const { account } = await app.storeSession();
  const records = formRefs.map(fields => ({
    key: `account/${account.providerUserId}/formRef/${fields.formId}`,
    text: JSON.stringify({ version: 1, value: buildFormRef(fields) }),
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
  }, records);
}
