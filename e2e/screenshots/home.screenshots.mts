import type { Page } from '@playwright/test';
import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import {
  buildFormRef,
  storeSessionWithForms,
  type FormRefFields,
} from '../../dev/scripts/storedFormRefs.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import { holdRequest } from '../support/holdRequest.mts';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const GOOGLE_FAILURE = {
  status: 502,
  json: { code: 'provider_unavailable', message: 'scripted error' },
};
const LONG_TITLE =
  'Year 9 residential trip to the Lake District: consent, medical details and dietary needs 🏔️ '.repeat(
    3,
  );

const FORMS: Omit<FormRefFields, 'formId'>[] = [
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

function getPastTimeMs(index: number) {
  return Date.now() - 5 * MINUTE_MS - index ** 2 * DAY_MS;
}

/** Lists `forms`, and answers their overviews with the same values. */
async function launchWithForms(app: PreviewApp, forms = FORMS) {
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

function routeDriveForms(page: Page, titles: string[]) {
  const forms = titles.map((title, index) => ({
    formId: `form-${index + FORMS.length - 1}`,
    title,
    modifiedAt: new Date(getPastTimeMs(index)).toISOString(),
  }));
  return page.route('**/drive/forms*', route =>
    route.fulfill({
      json: { forms, nextPageToken: null, canListAllForms: true },
    }),
  );
}

test('home', async ({ app, page }) => {
  await app.launchSignedIn();
  await captureScreen(page, 'home-empty');

  await launchWithForms(app);
  await captureScreen(page, 'home');

  await app.pressButton('More actions for Cell biology quiz');
  await captureScreen(page, 'home-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('searchbox').fill('chess');
  await captureScreen(page, 'home-no-matches');
  await app.pressButton('Clear search');

  await page.route('**/overview', route => route.fulfill(GOOGLE_FAILURE));
  await app.launchApp();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'home-error');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'home-offline');
});

test('home with long text', async ({ app, page }) => {
  await launchWithForms(app, [
    { title: LONG_TITLE, responseCount: 12_480, seenResponseCount: 11_250 },
    { title: 'استبيان رضا أولياء الأمور', responseCount: 1 },
    { title: 'Staff lunch order', responseCount: 31, isUnavailable: true },
    { title: 'Library survey 2019', responseCount: 58, publishState: 'legacy' },
  ]);
  await captureScreen(page, 'home-long-text');

  await app.pressButton(/^Staff lunch order/);
  await captureScreen(page, 'home-menu-unavailable');
});

test('import', async ({ app, google, page }) => {
  await launchWithForms(app);
  const { shortCode } = await google.addForm(app.email, {
    info: { title: 'Volunteer rota' },
  });
  const linkField = page.getByRole('textbox', { name: 'Form link' });
  await app.pressButton('Import');
  await page.getByText('No forms to pick yet').waitFor();
  await captureScreen(page, 'import-empty');

  await linkField.fill(`forms.gle/${shortCode}`);
  await app.pressButton('Import');
  await page.getByText('This is the link for answering').waitFor();
  await captureScreen(page, 'import-needs-drive');

  await routeDriveForms(page, [
    'End of term survey',
    'Volunteer rota',
    'Field trip permission',
    'Book fair orders',
    LONG_TITLE,
  ]);
  await app.launchApp('example.com/menu');
  await page.getByText('Book fair orders').waitFor();
  await captureScreen(page, 'import');

  await app.pressButton('Import');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-refused');

  const rejectListing = await holdRequest(page, '**/drive/forms*');
  await app.launchApp(`forms.gle/${shortCode}`);
  await linkField.waitFor();
  await captureScreen(page, 'import-loading');

  await rejectListing(502, 'provider_unavailable');
  await page.getByText('Couldn’t load your Drive').waitFor();
  await captureScreen(page, 'import-error');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'import-offline');
});
