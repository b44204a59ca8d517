import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import {
  buildFormRef,
  storeSessionWithForms,
  type FormRefFields,
} from '../../dev/scripts/storedFormRefs.mts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export const LONG_TITLE =
  'Year 9 residential trip to the Lake District: consent, medical details and dietary needs 🏔️ '.repeat(
    3,
  );

export const FORMS: Omit<FormRefFields, 'formId'>[] = [
  {
    title: 'Cell biology quiz',
    isQuiz: true,
    responseCount: 90,
    seenResponseCount: 87,
  },
  { title: 'How was your visit?', responseCount: 212 },
  { title: 'Spring gala RSVP', responseCount: 400, acceptingResponses: false },
  { title: 'Club signup', responseCount: 0, publishState: 'unpublished' },
  { title: 'End of term survey', responseCount: 64, acceptingResponses: false },
];

export function getPastTimeMs(index: number) {
  return Date.now() - 5 * MINUTE_MS - index ** 2 * DAY_MS;
}

/** Lists `forms`, and answers their overviews with the same values. */
export async function launchWithForms(app: PreviewApp, forms = FORMS) {
  const formRefs = forms.map((form, index) =>
    buildFormRef({
      formId: `form-${index}`,
      addedAtMs: getPastTimeMs(index),
      seenResponseCount: form.responseCount,
      ...form,
    }),
  );
  for (const formRef of formRefs) {
    await app.page.route(`**/${formRef.formId}/overview`, route =>
      route.fulfill(
        formRef.isUnavailable
          ? {
              status: 404,
              json: { code: 'form_not_found', message: 'scripted error' },
            }
          : { json: { ...formRef, modifiedAt: null } },
      ),
    );
  }
  await storeSessionWithForms(app, formRefs);
  await app.launchApp();
  await app.page.getByRole('searchbox').waitFor();
}
