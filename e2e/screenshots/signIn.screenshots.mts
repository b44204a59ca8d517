import { TestDevice } from '../../dev/scripts/TestDevice.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { openConsentPage } from '../support/consent.mts';
import { expect, getStackUrls, test } from '../support/fixtures.mts';

test('launch', async ({ app, page }) => {
  // An open request that never completes keeps the app reading its stored state.
  await page.addInitScript(() => {
    indexedDB.open = () => ({}) as IDBOpenDBRequest;
  });
  await app.launchApp();
  await captureScreen(page, 'launch');
});

test('sign-in', async ({ app, page }) => {
  await app.launchApp();
  await expect(page.getByRole('heading', { name: 'Formfern' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  const consentPage = await openConsentPage(app);
  await captureScreen(page, 'sign-in-busy');

  await consentPage.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in after the session has expired', async ({ app, page }) => {
  const { accessToken } = await app.storeSession();
  const device = new TestDevice(getStackUrls().serverUrl, accessToken);
  await device.sendRequest('POST', '/auth/signout');
  await app.launchApp();
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});
