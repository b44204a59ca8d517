import type { FormRef } from '../../src/forms/formRef';
import { writeAccountRecords } from './accountRecords.mts';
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
    key: `formRef/${fields.formId}`,
    value: buildFormRef(fields),
  }));
  await writeAccountRecords(app, account, records);
}
