import { expect, test } from './support/fixtures.mts';
import { addListedForm, enableNotifications } from './support/settings.mts';

test.use({ plan: 'pro' });

let form;

test.beforeEach(async ({ app, google }) => {
  await app.launchSignedIn();
  form = await addListedForm(app, google);
  await app.pressButton('Settings');
  await enableNotifications(app);
  await app.pressButton('Back');
});

test('acceptance check 12: a web response produces a notification that opens Responses', async ({
  app,
  context,
  page,
}) => {
  const responderPage = await context.newPage();
  await responderPage.goto(form.responderUri);
  await responderPage
    .getByRole('textbox', { name: 'Name' })
    .fill('Amara Okafor');
  await responderPage.getByRole('button', { name: 'Submit' }).click();

  await app.pressButton('New response to Club signup');

  await expect(page.getByRole('heading', { name: 'Responses' })).toBeVisible();
  await expect(page.getByText('Amara Okafor')).toBeVisible();
});

test('Home counts a new response without a manual refresh', async ({
  google,
  page,
}) => {
  const row = page.getByRole('button', { name: /^Club signup/ });
  await expect(row).toHaveAccessibleName(/0 responses/);

  await google.addResponse(form.formId, {});

  await expect(row).toContainText('1 new');
});

test('an open Responses screen updates without a manual refresh', async ({
  app,
  google,
  page,
}) => {
  await app.pressButton(/^Club signup/);
  await app.pressButton('Responses');
  await expect(page.getByText('No responses yet.')).toBeVisible();

  await google.addResponse(form.formId, {});

  await expect(page.getByLabel(/^Responses?: 1$/)).toBeVisible();
});
