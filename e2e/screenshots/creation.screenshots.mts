import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import { holdRequest } from '../support/holdRequest.mts';

const WORKSHEET = `Cell biology quiz
Name: ________  Class: _____

1. Which organelle makes ATP? (5 pts)
a) Nucleus
b) Mitochondrion *
c) Ribosome

2. What do only plant cells have? (4 pts)
a) Cell wall
b) Chloroplast
c) Membrane
Answer: A, B
Turn over for the last question.

3. True or false: bacteria have a nucleus.`;

test.beforeEach(async ({ app }) => {
  await app.launchSignedIn();
  await app.pressButton('New form');
});

test('new form', async ({ app, page }) => {
  await captureScreen(page, 'new-form');

  await app.pressButton(/^Blank/);
  await page.getByRole('textbox').fill('Club signup');
  await captureScreen(page, 'new-form-blank');

  await page.getByRole('textbox').fill('Club signup '.repeat(26));
  await app.pressButton('Create');
  await captureScreen(page, 'new-form-blank-error');
});

test('new form offline', async ({ app, page }) => {
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'new-form-offline');

  await app.pressButton(/^RSVP/);
  await captureScreen(page, 'template-offline');
});

test('template', async ({ app, page }) => {
  await app.pressButton(/^Feedback/);
  await captureScreen(page, 'template');
  await app.pressButton('Back');

  await app.pressButton(/^Quiz/);
  const rejectCreation = await holdRequest(page, '**/forms');
  await app.pressButton('Create');
  await captureScreen(page, 'template-creating');

  await rejectCreation(502, 'provider_unavailable');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'template-error');
});

test('paste questions', async ({ app, page }) => {
  await app.pressButton(/^Paste questions/);
  await captureScreen(page, 'paste-empty');

  await page.getByRole('textbox').fill('A very long document. '.repeat(3_000));
  await captureScreen(page, 'paste-too-long');

  await page.evaluate(text => navigator.clipboard.writeText(text), WORKSHEET);
  await app.pressButton('Paste');
  await captureScreen(page, 'paste');

  await app.pressButton('Continue');
  await captureScreen(page, 'draft-review');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'draft-offline');

  await app.pressButton('Back');
  await captureScreen(page, 'draft-discard');
});

test('draft with an ambiguous asterisk', async ({ app, page }) => {
  await app.pressButton(/^Paste questions/);
  await page
    .getByRole('textbox')
    .fill(
      'C basics\n1. Which is a pointer?\na) char\nb) int*\n2. How many bits are in a byte?\nAnswer: 8',
    );
  await app.pressButton('Continue');
  await captureScreen(page, 'draft-asterisk');

  const rejectCreation = await holdRequest(page, '**/forms');
  await app.pressButton('Create');
  await rejectCreation(502, 'provider_unavailable');
  await page.getByText('Google isn’t responding').waitFor();
  await captureScreen(page, 'draft-error');
});

test.describe('with Pro', () => {
  test.use({ plan: 'pro' });

  test('describe', async ({ app, page }) => {
    await app.pressButton(/^Describe/);
    await captureScreen(page, 'describe');

    await app.updateDeviceSettings({ isAirplaneMode: true });
    await captureScreen(page, 'describe-offline');
    await app.updateDeviceSettings({ isAirplaneMode: false });

    await app.pressButton(/^A quiz/);
    const rejectDraft = await holdRequest(page, '**/ai/draft');
    await app.pressButton('Draft questions');
    await captureScreen(page, 'describe-loading');

    await rejectDraft(422, 'draft_failed');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'describe-error');

    await app.pressButton('Draft questions');
    await page.getByRole('heading', { name: 'Draft' }).waitFor();
    await captureScreen(page, 'draft');
  });
});
