import { openConsentPage } from './support/consent.mts';
import { expect, test } from './support/fixtures.mts';

test.beforeEach(({ app }) => app.launchApp());

test('acceptance check 1: a fresh install shows the empty Home after sign-in', async ({
  app,
  page,
}) => {
  const consentPage = await openConsentPage(app);
  await consentPage.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('No forms yet.')).toBeVisible();
  await expect(
    page.getByText('Create one or import an existing form.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'New form' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import' })).toBeVisible();
});

test('refused consent explains itself and can be retried', async ({
  app,
  page,
}) => {
  const firstConsentPage = await openConsentPage(app);
  await firstConsentPage.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alert')).toHaveText(
    'Access to forms is needed to continue',
  );

  const secondConsentPage = await openConsentPage(app, 'Try again');
  await secondConsentPage.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('No forms yet.')).toBeVisible();
});

test('an unticked scope asks for every box', async ({ app, google, page }) => {
  await google.sendRequest('POST', '/accounts', { email: app.email });
  const consentPage = await openConsentPage(app);

  await consentPage.getByLabel(app.email).check();
  await consentPage.getByLabel('See responses to your forms').uncheck();
  await consentPage.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByRole('alert')).toContainText('Tick every box');
});
