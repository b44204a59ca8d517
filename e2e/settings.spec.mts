import { TestDevice } from '../dev/scripts/TestDevice.mts';
import { expect, getStackUrls, test } from './support/fixtures.mts';
import { addListedForm, BUY_LABEL } from './support/settings.mts';

let device;

test.beforeEach(async ({ app, google, page }) => {
  const { accessToken } = await app.storeSession();
  device = new TestDevice(getStackUrls().serverUrl, accessToken);
  await app.launchApp();
  await expect(page.getByText('No forms yet.')).toBeVisible();
  await addListedForm(app, google);
  await app.pressButton('Settings');
});

test('a purchase unlocks Pro and resumes the gated action', async ({
  app,
  page,
}) => {
  await page.getByRole('switch').click();

  await app.pressButton(BUY_LABEL);

  await expect(page.getByText(/^Active until/)).toBeVisible();
  await expect
    .poll(() => device.sendRequest('GET', '/watches'))
    .toHaveLength(1);
});

test('an expired purchase leaves the account without Pro', async ({
  app,
  page,
}) => {
  await app.updateDeviceSettings({ purchaseResult: 'expired' });
  await app.pressButton('Upgrade');

  await app.pressButton(BUY_LABEL);

  await expect(page.getByText(/That subscription has expired/)).toBeVisible();
  expect((await device.sendRequest('GET', '/entitlement')).isPro).toBe(false);
});

test('a purchase from another phone is restored', async ({ app, page }) => {
  await page.evaluate(() => window.previewDevice.purchases.buy('pro_monthly'));
  await app.pressButton('Upgrade');

  await app.pressButton('Restore purchase');

  await expect(page.getByText(/^Active until/)).toBeVisible();
});

test('signing out ends the session and clears the form list', async ({
  app,
  page,
}) => {
  await app.pressButton('Sign out');

  await page.getByLabel('Sign out?').getByLabel('Sign out').click();

  await expect(page.getByText('Continue with Google')).toBeVisible();
  await expect(device.sendRequest('GET', '/account')).rejects.toThrow('401');
  await app.launchSignedIn();
  await expect(page.getByText('No forms yet.')).toBeVisible();
});

test('deleting the account signs out every device', async ({ app, page }) => {
  const otherDevice = await TestDevice.signIn(getStackUrls(), app.email);
  await app.pressButton('Delete account');

  await app.pressButton('Delete');

  await expect(page.getByText('Continue with Google')).toBeVisible();
  await expect(otherDevice.sendRequest('GET', '/account')).rejects.toThrow(
    '401',
  );
});
