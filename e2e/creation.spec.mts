import type { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { openConsentPage } from './support/consent.mts';
import { pressCreate } from './support/creation.mts';
import { expect, test } from './support/fixtures.mts';

async function createClubSignup(app: PreviewApp) {
  const { page } = app;
  await app.pressButton('New form');
  await app.pressButton(/^Blank/);
  await page.getByRole('textbox', { name: 'Form title' }).fill('Club signup');
  const form = await pressCreate(app);

  await app.pressButton('Add');
  await app.pressButton('Short answer');
  const sheet = page.getByRole('dialog', { name: 'Question', exact: true });
  await sheet
    .getByRole('textbox', { name: 'Question', exact: true })
    .fill('Your name');
  await sheet.getByRole('switch', { name: 'Required' }).click();
  const saveReply = page.waitForResponse('**/batchUpdate');
  await app.pressButton('Save');
  await saveReply;
  return form;
}

test('acceptance check 2: a blank form with a required question appears in the web editor', async ({
  app,
  google,
  page,
}) => {
  await app.launchSignedIn();
  const { formId } = await createClubSignup(app);

  await page.goto(google.getEditorUrl(formId));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Club signup',
  );
  await expect(page.getByRole('region', { name: 'Your name' })).toContainText(
    /Short answer\s+Required/,
  );
});

test('a new user signs in, creates a form and sees its first answer', async ({
  app,
  context,
  google,
  page,
}) => {
  await google.sendRequest('POST', '/accounts', { email: app.email });
  await app.launchApp();
  const consentPage = await openConsentPage(app);
  await consentPage.getByLabel(app.email).check();
  await consentPage.getByRole('button', { name: 'Allow' }).click();
  const { responderUri } = await createClubSignup(app);
  await app.pressButton('Responses');
  await expect(page.getByText('No responses yet.')).toBeVisible();

  const responderPage = await context.newPage();
  await responderPage.goto(responderUri);
  await responderPage
    .getByRole('textbox', { name: 'Your name' })
    .fill('Ada Okafor');
  await responderPage.getByRole('button', { name: 'Submit' }).click();
  await responderPage.getByText('Your response has been recorded.').waitFor();
  await app.pullToRefresh();

  await expect(page.getByText('Ada Okafor')).toBeVisible();
});

test('Google accepts every template, and Home lists each one', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();

  for (const name of [
    /^Feedback/,
    /^RSVP/,
    /^Quiz/,
    /^Signup/,
    /^Class survey/,
  ]) {
    await app.pressButton('New form');
    await app.pressButton(name);
    await pressCreate(app);
    await app.pressButton('Back');
  }

  await expect(
    page.getByRole('button', { name: /, Accepting, .*, 0 responses$/ }),
  ).toHaveCount(5);
});

test.describe('after a lost Create reply', () => {
  async function openRsvpTemplate(app: PreviewApp) {
    await app.pressButton('New form');
    await app.pressButton(/^RSVP/);
  }

  async function countCreatedForms(app: PreviewApp, google) {
    return (await google.listRequests()).filter(
      ({ email, path }) => email === app.email && path.endsWith('/v1/forms'),
    ).length;
  }

  test.beforeEach(async ({ app, page }) => {
    await app.launchSignedIn();
    await openRsvpTemplate(app);
    await page.route(
      '**/forms',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await app.pressButton('Create');
    await expect(page.getByRole('alert')).toContainText('Can’t connect');
  });

  test('a retry creates no second form', async ({ app, google }) => {
    await pressCreate(app);

    expect(await countCreatedForms(app, google)).toBe(1);
  });

  test('starting again after a restart creates no second form', async ({
    app,
    google,
  }) => {
    await app.launchApp();
    await openRsvpTemplate(app);
    await pressCreate(app);

    expect(await countCreatedForms(app, google)).toBe(1);
  });
});

test('a pasted 25-question quiz becomes a graded form in four taps', async ({
  app,
  google,
  page,
}) => {
  const numbers = Array.from({ length: 25 }, (_, index) => index + 1);
  const quizText = [
    'Times tables',
    ...numbers.map(
      number =>
        `${number}.\tWhat is ${number} × 7? (2 pts)\r\na.\t${number * 6}\r\nb.\t${number * 7}`,
    ),
    'Answer key',
    ...numbers.map(number => `${number}. B`),
  ].join('\r\n');
  await app.launchSignedIn();

  await app.pressButton('New form');
  await app.pressButton(/^Paste questions/);
  await page.getByRole('textbox', { name: 'Your questions' }).fill(quizText);
  await app.pressButton('Continue');
  const { formId } = await pressCreate(app);

  await page.goto(google.getEditorUrl(formId));
  await expect(page.getByText('(correct)')).toHaveText(
    numbers.map(number => `${number * 7} (correct)`),
  );
  await expect(page.getByText('2 points')).toHaveCount(25);
});

test('acceptance check 11: a free user who taps Describe sees the upgrade sheet and sends no draft request', async ({
  app,
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await app.launchSignedIn();

  await app.pressButton('New form');
  await app.pressButton(/^Describe/);

  await expect(
    page.getByRole('heading', { name: /with Formfern Pro/ }),
  ).toBeVisible();
  expect(requestedUrls.filter(url => url.includes('/ai/draft'))).toEqual([]);
});

test.describe('with Pro', () => {
  test.use({ plan: 'pro' });

  test('a described quiz is edited as a draft and created with its answers', async ({
    app,
    google,
    page,
  }) => {
    await app.launchSignedIn();
    await app.pressButton('New form');
    await app.pressButton(/^Describe/);
    await page
      .getByRole('textbox', { name: 'Describe your form' })
      .fill('A quiz on the water cycle');
    await app.pressButton('Draft questions');

    await page
      .getByRole('textbox', { name: 'Form title' })
      .fill('Year 5 water cycle');
    const { formId } = await pressCreate(app);

    await page.goto(google.getEditorUrl(formId));
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'Year 5 water cycle',
    );
    await expect(page.getByText('Evaporation (correct)')).toBeVisible();
  });
});
