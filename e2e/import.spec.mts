import type { Page } from '@playwright/test';
import type { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { openConsentPage } from './support/consent.mts';
import { expect, test } from './support/fixtures.mts';

const ROTA = {
  info: { title: 'Volunteer rota', documentTitle: 'Volunteer rota' },
};

async function grantConsent(app: PreviewApp, buttonName: string) {
  const consentPage = await openConsentPage(app, buttonName);
  await consentPage.getByLabel(app.email).check();
  await consentPage.getByRole('button', { name: 'Allow' }).click();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

test('acceptance check 10: an unrelated link shows the error and changes no list', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await page.evaluate(() =>
    navigator.clipboard.writeText('https://example.com/menu'),
  );
  await app.pressButton('Import');

  await app.pressButton('Paste');
  await app.pressButton('Import');

  await expect(page.getByRole('alert')).toContainText(
    'You can only import forms you can edit.',
  );
  await app.pressButton('Back');
  await expect(page.getByText('No forms yet.')).toBeVisible();
});

test('"Show all my forms" adds older forms to the Drive picker', async ({
  app,
  google,
  page,
}) => {
  await app.launchSignedIn();
  await google.addForm(app.email, ROTA);
  await app.pressButton('Import');
  await expect(page.getByText('No forms to pick yet')).toBeVisible();

  await grantConsent(app, 'Show all my forms');
  await app.pressButton(/^Volunteer rota/);

  await expect(getField(page, 'Form title')).toHaveValue('Volunteer rota');
});

test('a short link inside a sentence imports after Drive access is added', async ({
  app,
  google,
  page,
}) => {
  await app.launchSignedIn();
  const { shortCode } = await google.addForm(app.email, ROTA);
  await app.pressButton('Import');
  await getField(page, 'Form link').fill(
    `Sign up at forms.gle/${shortCode}, thanks!`,
  );

  await app.pressButton('Import');
  await expect(page.getByText('This is the link for answering')).toBeVisible();
  await grantConsent(app, 'Show all my forms');

  await expect(getField(page, 'Form title')).toHaveValue('Volunteer rota');
});

test('a share that starts the app lands in Import', async ({ app, page }) => {
  await app.storeSession();

  await app.launchApp('forms.gle/abc');

  await expect(getField(page, 'Form link')).toHaveValue('forms.gle/abc');
});

test('a share before sign-in lands in Import after it', async ({
  app,
  google,
  page,
}) => {
  await google.sendRequest('POST', '/accounts', { email: app.email });
  await app.launchApp('forms.gle/abc');

  await grantConsent(app, 'Continue with Google');

  await expect(getField(page, 'Form link')).toHaveValue('forms.gle/abc');
});

test('a form that is shared into the running app twice has one row after a restart', async ({
  app,
  google,
  page,
}) => {
  await app.launchSignedIn();
  const { formId } = await google.addForm(app.email, ROTA);

  await app.importForm(formId);
  await app.importForm(formId);
  await app.launchApp();

  await expect(
    page.getByRole('button', { name: /^Volunteer rota, .*0 responses/ }),
  ).toHaveCount(1);
});

test('Home says that an imported form was deleted on the web', async ({
  app,
  google,
  page,
}) => {
  await app.launchSignedIn();
  const { formId } = await google.addForm(app.email, ROTA);
  await app.importForm(formId);

  await google.deleteForm(formId);
  await app.launchApp();

  await expect(page.getByText('Deleted or no longer shared')).toBeVisible();
});
