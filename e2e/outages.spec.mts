import { FakeGoogleControl } from '../dev/scripts/FakeGoogleControl.mts';
import { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { runManagementCommand } from '../dev/scripts/processes.mts';
import { startTemporaryStack } from '../dev/scripts/temporaryStack.mts';
import { generateTestEmail } from '../dev/scripts/testSession.mts';
import { openConsentPage } from './support/consent.mts';
import { test } from './support/editor.mts';
import { expect, getStackUrls } from './support/fixtures.mts';
import { openResponses } from './support/responses.mts';

const QUESTION_ID = '0000000a';
const FORM = {
  info: { title: 'Club signup' },
  items: [
    {
      title: 'Name',
      questionItem: { question: { questionId: QUESTION_ID, textQuestion: {} } },
    },
  ],
};

const GOOGLE_FAULTS = [
  ['429', { status: 429 }, 'Too many requests'],
  ['500', { status: 500 }, 'Google isn’t responding'],
  ['HTML', { status: 200, body: 'html' }, 'Google isn’t responding'],
  [
    'truncated JSON',
    { status: 200, body: 'truncated' },
    'Google isn’t responding',
  ],
  ['nothing', { latencyMs: 30_000, status: 504 }, 'Google isn’t responding'],
];

/** Leaves the app on Responses with one response, while Google holds a second. */
async function openOutdatedResponses(app, google) {
  const { formId } = await google.addForm(app.email, FORM);
  await google.addResponse(formId, { [QUESTION_ID]: ['First'] });
  await app.launchSignedIn();
  await openResponses(app, formId);
  await expect(app.page.getByText(/^Updated today/)).toBeVisible();
  await google.addResponse(formId, { [QUESTION_ID]: ['Second'] });
}

for (const [name, fault, expectedMessage] of GOOGLE_FAULTS) {
  test(`responses stay on screen when Google answers ${name}`, async ({
    app,
    google,
    page,
  }) => {
    await openOutdatedResponses(app, google);
    await google.addFault({ email: app.email, count: null, ...fault });

    await app.pullToRefresh();

    await expect(page.getByText(expectedMessage).first()).toBeVisible();
    await expect(page.getByLabel('Responses: 1')).toBeVisible();
  });

  test(`Retry saves an edit after Google answers ${name}`, async ({
    app,
    editor,
  }) => {
    await editor.openForm(FORM);
    await editor.addWriteFault(fault);
    await app.pressButton('Edit Name');
    await editor.getField('Question').fill('Full name');
    await editor.pressSheetButton('Save');

    await app.pressButton('Retry');

    await editor.getCard('Full name').waitFor();
    expect(await editor.readSavedTitles()).toEqual(['Full name']);
  });
}

test('a revoked Google grant returns to Sign-in and keeps the list of forms', async ({
  app,
  google,
  page,
}) => {
  await openOutdatedResponses(app, google);
  await google.sendRequest('DELETE', `/accounts/${app.email}/grant`);

  await app.pullToRefresh();
  await expect(page.getByText('nothing on this phone is lost')).toBeVisible();
  const consentPage = await openConsentPage(app);
  await consentPage.getByLabel(app.email).check();
  await consentPage.getByRole('button', { name: 'Allow' }).click();

  await expect(
    page.getByRole('button', { name: /^Club signup/ }),
  ).toBeVisible();
});

test('the app stays signed in through a PostgreSQL outage and recovers', async ({
  page,
}) => {
  test.slow();
  // The outage would fail every other test, so this one has its own server.
  const stack = await startTemporaryStack();
  try {
    const { previewUrl } = getStackUrls();
    await page.route('**/api/**', async route => {
      const url = route
        .request()
        .url()
        .replace(`${previewUrl}/api`, stack.serverUrl);
      await route.fulfill({ response: await route.fetch({ url }) });
    });
    const app = new PreviewApp(
      page,
      { ...stack, previewUrl },
      generateTestEmail('free'),
    );
    await openOutdatedResponses(app, new FakeGoogleControl(stack.fakesUrl));

    runManagementCommand(['set_database_state', 'down'], stack.environment);
    await app.pullToRefresh();
    await expect(
      page.getByText('Formfern isn’t responding').first(),
    ).toBeVisible();
    runManagementCommand(['set_database_state', 'up'], stack.environment);
    await expect
      .poll(async () => (await fetch(`${stack.serverUrl}/health`)).ok)
      .toBe(true);
    await app.pressButton('Retry');

    await expect(page.getByLabel('Responses: 2')).toBeVisible();
  } finally {
    await page.unrouteAll({ behavior: 'wait' });
    await stack.stopStack();
  }
});
