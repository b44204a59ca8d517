import { storeOutboxRecords } from '../../dev/scripts/outboxRecords.mts';
import { storeSessionWithForms } from '../../dev/scripts/storedFormRefs.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import { launchWithForms, LONG_TITLE } from '../support/listedForms.mts';

const GOOGLE_FAILURE = {
  status: 502,
  json: { code: 'provider_unavailable', message: 'scripted error' },
};

test('home', async ({ app, page }) => {
  await app.launchSignedIn();
  await captureScreen(page, 'home-empty');

  await launchWithForms(app);
  await captureScreen(page, 'home');

  await app.pressButton('More actions for Cell biology quiz');
  await captureScreen(page, 'home-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('searchbox').fill('quiz');
  await captureScreen(page, 'home-search');

  await page.getByRole('searchbox').fill('chess');
  await captureScreen(page, 'home-no-matches');
  await app.pressButton('Clear search');

  await page.route('**/overview', route => route.fulfill(GOOGLE_FAILURE));
  await app.launchApp();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'home-error');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'home-offline');
});

test('home with long text', async ({ app, page }) => {
  await launchWithForms(app, [
    { title: LONG_TITLE, responseCount: 12_480, seenResponseCount: 11_250 },
    { title: 'استبيان رضا أولياء الأمور', responseCount: 1 },
    { title: 'Staff lunch order', responseCount: 31, isUnavailable: true },
    { title: 'Library survey 2019', responseCount: 58, publishState: 'legacy' },
  ]);
  await captureScreen(page, 'home-long-text');

  await app.pressButton(/^More actions for Year 9/);
  await captureScreen(page, 'home-menu-long-text');
  await page.keyboard.press('Escape');

  await app.pressButton(/^Staff lunch order/);
  await captureScreen(page, 'home-menu-unavailable');

  await app.pressButton('Remove from list');
  await captureScreen(page, 'home-removed');
});

test('home before the first counts arrive', async ({ app, page }) => {
  await page.route('**/overview', () => {});
  await storeSessionWithForms(app, [
    { formId: 'form-1', title: 'Cell biology quiz', isQuiz: true },
    { formId: 'form-2', title: 'How was your visit?' },
  ]);
  await app.launchApp();
  await page.getByText('Cell biology quiz').waitFor();
  await captureScreen(page, 'home-loading');
});

test('empty home with unsent responses, offline', async ({ app, page }) => {
  await storeOutboxRecords(app, [{}, {}, {}]);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await app.launchApp();
  await page.getByText('No forms yet.').waitFor();
  await captureScreen(page, 'home-empty-offline');
});
