import type { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { pressCreate } from './support/creation.mts';
import { expect, getStackUrls, test } from './support/fixtures.mts';
import {
  exitKiosk,
  listRecordedValues,
  selectOption,
  startKiosk,
} from './support/runnerActions.mts';

test.use({ plan: 'pro', viewport: { width: 768, height: 1024 } });

/** Creates a form from the Feedback template and starts its kiosk. Returns the form's id. */
async function startFeedbackKiosk(app: PreviewApp) {
  await app.launchSignedIn();
  await app.pressButton('New form');
  await app.pressButton(/^Feedback/);
  const { formId } = await pressCreate(app);
  await startKiosk(app);
  return formId;
}

async function submitRating(app: PreviewApp, rating: number) {
  await selectOption(app, `${rating} of 5`);
  await app.pressButton('Submit');
  await app.page.getByRole('heading', { name: 'Thank you' }).waitFor();
}

async function listRecordedRatings(google, formId: string) {
  return (await listRecordedValues(google, formId)).flat().sort();
}

test('after a Wi-Fi outage, the owner sees that each response arrived once', async ({
  app,
  google,
  page,
}) => {
  const formId = await startFeedbackKiosk(app);
  await submitRating(app, 3);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await submitRating(app, 5);
  await submitRating(app, 5);

  await app.updateDeviceSettings({ isAirplaneMode: false });
  await expect.poll(() => listRecordedRatings(google, formId)).toHaveLength(3);
  await exitKiosk(app);

  await expect(
    page.getByText('3 responses collected and sent today.'),
  ).toBeVisible();
  await app.pressButton('Outbox');
  await expect(page.getByText(/Google has every response/)).toBeVisible();
  await page
    .getByRole('button', { name: /Kiosk.*Sent/ })
    .first()
    .click();
  await expect(page.getByLabel('Responses: 3')).toBeVisible();
  expect(await listRecordedRatings(google, formId)).toEqual(['3', '5', '5']);
});

test('each response arrives once when the Wi-Fi stays connected without internet access', async ({
  app,
  google,
  page,
}) => {
  const serverPattern = `${getStackUrls().serverUrl}/**`;
  const formId = await startFeedbackKiosk(app);
  // The outage starts after Google records the first response, and before the app has the reply.
  await page.route('**/submissions', async route => {
    await route.fetch();
    await route.abort();
  });
  await submitRating(app, 3);
  await page.route(serverPattern, route => route.abort());
  await submitRating(app, 4);
  await page.getByRole('button', { name: 'Submit' }).waitFor();

  await page.unrouteAll({ behavior: 'wait' });
  await submitRating(app, 5);

  await expect.poll(() => listRecordedRatings(google, formId)).toHaveLength(3);
  await exitKiosk(app);
  await app.pressButton('Outbox');
  await expect(page.getByLabel('Sent: 3')).toBeVisible();
  expect(await listRecordedRatings(google, formId)).toEqual(['3', '4', '5']);
});
