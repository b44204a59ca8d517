import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import { storeOutboxRecords } from '../../dev/scripts/outboxRecords.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';

const SUBMISSIONS_URL = '**/submissions';
const LONG_TITLE =
  'Year 9 residential trip to the Lake District: parental consent, medical details, dietary needs and emergency contacts for the week of 14 June 🥾';

const KIOSK_VISIT = {
  formTitle: 'How was your visit?',
  source: 'kiosk',
  answers: {
    a: ['Coffee'],
    b: ['4'],
    c: ['More seats by the window, please.'],
  },
  questionTitles: {
    a: 'What did you order?',
    b: 'How was the service?',
    c: 'Anything we could do better?',
  },
};
const SENT_VISIT = { ...KIOSK_VISIT, state: 'sent' };
const SIGNUP = { formTitle: 'Club signup', source: 'offlineFill' };

function buildFailure(formTitle: string, code: string, problem = null) {
  return { formTitle, state: 'failed', lastError: { code, problem } };
}

/** Opens the Outbox with `submissions` in storage. A null stands for a corrupt record. */
async function openOutbox(app: PreviewApp, submissions) {
  await storeOutboxRecords(
    app,
    submissions.map(
      (fields, index) =>
        fields && {
          ...KIOSK_VISIT,
          createdAtMs: Date.now() - (submissions.length - index) * 180_000,
          ...fields,
        },
    ),
  );
  await app.page.route(SUBMISSIONS_URL, route =>
    route.fulfill({
      status: 502,
      json: { code: 'provider_unavailable', message: '' },
    }),
  );
  await app.launchApp();
  await app.pressButton(/^Outbox/);
}

test('empty Outbox', async ({ app, page }) => {
  await openOutbox(app, []);
  await captureScreen(page, 'outbox-empty');
});

test('Outbox while it drains', async ({ app, page }) => {
  await openOutbox(app, [SENT_VISIT, ...Array(4).fill(KIOSK_VISIT)]);
  await expect(page.getByText(/Next try at/)).toHaveCount(4);
  await page.route(SUBMISSIONS_URL, () => {});
  await app.pressButton('Retry all');
  await captureScreen(page, 'outbox-sending');
});

test('Outbox with everything sent', async ({ app, page }) => {
  await openOutbox(app, Array(6).fill(SENT_VISIT));
  await captureScreen(page, 'outbox-all-sent');
});

test('Outbox and its sheets', async ({ app, page }) => {
  await openOutbox(app, [
    SENT_VISIT,
    SENT_VISIT,
    buildFailure('Spring gala RSVP', 'form_closed'),
    KIOSK_VISIT,
    SIGNUP,
  ]);
  await captureScreen(page, 'outbox-retrying');
  await app.pressButton(/^How was your visit.*Next try/s);
  await captureScreen(page, 'outbox-answers');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByText('Delete this response?').waitFor();
  await captureScreen(page, 'outbox-delete');
  await app.pressButton('Cancel');
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'outbox-offline');
});

test('Outbox failures', async ({ app, page }) => {
  const problem = {
    reason: 'optionRemoved',
    questionId: 'a',
    questionTitle: 'What did you order?',
    ruleMessage: '',
  };
  await openOutbox(app, [
    buildFailure('How was your visit?', 'submission_rejected', problem),
    buildFailure('How was your visit?', 'delivery_ambiguous'),
    null,
  ]);
  await captureScreen(page, 'outbox-failures');
  await page.getByRole('button', { name: 'Delete' }).last().click();
  await page.getByText('Delete unreadable data?').waitFor();
  await captureScreen(page, 'outbox-delete-unreadable');
});

test('Outbox with long text', async ({ app, page }) => {
  const longFields = {
    answers: { a: [`${LONG_TITLE}. `.repeat(2)], b: ['لا توجد حساسية، شكرًا'] },
    questionTitles: { a: LONG_TITLE, b: 'Allergies' },
    email: 'anne-marie.vandenberghe-okonkwo@parents.hillside-school.example',
  };
  await openOutbox(app, [
    { ...buildFailure(LONG_TITLE, 'form_restricted'), ...longFields },
    { formTitle: LONG_TITLE, createdAtMs: Date.now() - 3 * 86_400_000 },
    ...Array(1_200).fill(SENT_VISIT),
  ]);
  await captureScreen(page, 'outbox-long-text');
  await app.pressButton(/Form needs a Google sign-in/);
  await captureScreen(page, 'outbox-answers-long-text');
});
