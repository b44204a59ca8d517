import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import { holdRequest } from '../support/holdRequest.mts';
import {
  FORMS,
  getPastTimeMs,
  launchWithForms,
  LONG_TITLE,
} from '../support/listedForms.mts';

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
  await app.launchApp(`forms.gle/${shortCode}`);
  await page.getByText('Book fair orders').waitFor();
  await captureScreen(page, 'import');

  await linkField.fill('example.com/menu');
  await app.pressButton('Import');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await routeDriveForms(page, []);
  await page.getByRole('searchbox').fill('chess');
  await page.getByText('No matching forms').waitFor();
  await captureScreen(page, 'import-no-match');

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
