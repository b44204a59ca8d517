import { readFile } from 'node:fs/promises';
import type { FakeGoogleControl } from '../dev/scripts/FakeGoogleControl.mts';
import type { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { expect, test } from './support/fixtures.mts';
import {
  getTextbox,
  importNewForm,
  listRecordedValues,
  openOfflineFill,
} from './support/runnerActions.mts';
import { buildQuestionItem } from './support/runnerForms.mts';

const YEAR_MS = 365 * 86_400_000;

test.use({ plan: 'pro' });

function buildTextItem(title: string, questionId: string) {
  return buildQuestionItem(title, { questionId, textQuestion: {} });
}

const NAME_ITEM = buildTextItem('Guest name', '0000000a');
const DIET_ITEM = buildTextItem('Diet', '0000000b');

/** Fills in one response in airplane mode, and leaves the app on the Outbox. */
async function queueResponse(app: PreviewApp, google: FakeGoogleControl) {
  const formId = await importNewForm(
    { app, google },
    { info: { title: 'Gala RSVP' }, items: [NAME_ITEM, DIET_ITEM] },
  );
  await openOfflineFill(app);
  await getTextbox(app, 'Guest name').fill('Amara');
  await getTextbox(app, 'Diet').fill('Vegan, no nuts');
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await app.pressButton('Submit');
  await app.page.getByText('Response saved').waitFor();
  await app.launchApp();
  await app.pressButton('Outbox, 1 unsent');
  return formId;
}

test('Reopen and send delivers a response to a form that was closed', async ({
  app,
  google,
  page,
}) => {
  const formId = await queueResponse(app, google);
  await google.editForm(formId, {
    publishSettings: { publishState: { isPublished: true } },
  });
  await app.updateDeviceSettings({ isAirplaneMode: false });
  await expect(page.getByText(/^Form closed/)).toBeVisible();

  await app.pressButton('Reopen and send');

  await expect(page.getByLabel('Sent: 1')).toBeVisible();
  expect(await listRecordedValues(google, formId)).toEqual([
    ['Amara', 'Vegan, no nuts'],
  ]);
});

test('a response that no longer fits the form is corrected and sent once', async ({
  app,
  google,
  page,
}) => {
  const formId = await queueResponse(app, google);
  await google.editForm(formId, {
    items: [NAME_ITEM, buildTextItem('Allergies', '0000000c')],
  });
  await app.updateDeviceSettings({ isAirplaneMode: false });
  await expect(
    page.getByText('“Diet” was removed from the form.'),
  ).toBeVisible();

  await app.pressButton('Edit answers');
  await page.getByRole('textbox', { name: 'Allergies' }).fill('Nuts');
  await app.pressButton('Submit');
  await app.pressButton('Submit anyway');
  await app.pressButton('Done');

  await expect(page.getByLabel('Sent: 1')).toBeVisible();
  await expect(page.getByLabel('Failed: 0')).toBeVisible();
  expect(await listRecordedValues(google, formId)).toEqual([['Amara', 'Nuts']]);
});

test('answers to a deleted form are exported as CSV', async ({
  app,
  google,
  page,
}) => {
  await google.deleteForm(await queueResponse(app, google));
  await app.updateDeviceSettings({ isAirplaneMode: false });
  await expect(page.getByText(/^Form not found/)).toBeVisible();

  const download = page.waitForEvent('download');
  await app.pressButton('Export unsent answers');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Timestamp,Form,Status,Guest name,Diet\r\n');
  expect(text).toContain('Gala RSVP,Form not found,Amara,"Vegan, no nuts"\r\n');
});

for (const [direction, jumpMs] of [
  ['forward', YEAR_MS],
  ['back', -YEAR_MS],
] as const) {
  test(`a queued response is sent once after the clock jumps a year ${direction}`, async ({
    app,
    google,
    page,
  }) => {
    await page.clock.install();
    const formId = await queueResponse(app, google);

    await page.clock.setSystemTime(Date.now() + jumpMs);
    await app.updateDeviceSettings({ isAirplaneMode: false });

    await expect(page.getByLabel('Sent: 1')).toBeVisible();
    expect(await listRecordedValues(google, formId)).toHaveLength(1);
  });
}

test('a browser can fill in the fake responder page across sections', async ({
  app,
  google,
  page,
}) => {
  const { formId, responderUri } = await google.addForm(app.email, {
    info: { title: 'Gala RSVP' },
    items: [NAME_ITEM, { title: 'Dinner', pageBreakItem: {} }, DIET_ITEM],
  });

  await page.goto(responderUri);
  await page.getByLabel('Guest name').fill('Amara');
  await app.pressButton('Next');
  await page.getByLabel('Diet').fill('Vegan');
  await app.pressButton('Submit');

  await expect(
    page.getByText('Your response has been recorded.'),
  ).toBeVisible();
  expect(await listRecordedValues(google, formId)).toEqual([
    ['Amara', 'Vegan'],
  ]);
});
