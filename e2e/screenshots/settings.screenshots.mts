import { storeOutboxRecords } from '../../dev/scripts/outboxRecords.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import {
  addListedForm,
  BUY_LABEL,
  enableNotifications,
} from '../support/settings.mts';

const LONG_TITLE =
  'Year 9 residential trip to the Lake District: consent, medical details, dietary needs, emergency contacts and the optional kayaking afternoon 🛶';

test('settings on the free plan', async ({ app, google, page }) => {
  await app.launchSignedIn();
  await app.pressButton('Settings');
  await captureScreen(page, 'settings-empty');
  await app.pressButton('About and privacy');
  await captureScreen(page, 'about');

  await app.launchSignedIn();
  await addListedForm(app, google, 'How was your visit?');
  await addListedForm(app, google, 'Cell biology quiz');
  await app.pressButton('Settings');
  await captureScreen(page, 'settings');

  await page.getByRole('switch').first().click();
  await expect(page.getByText(BUY_LABEL)).toBeVisible();
  await captureScreen(page, 'upgrade');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'upgrade-offline');

  await app.updateDeviceSettings({
    isAirplaneMode: false,
    purchaseResult: 'expired',
  });
  await app.pressButton(BUY_LABEL);
  await expect(page.getByText(/has expired/)).toBeVisible();
  await captureScreen(page, 'upgrade-error');

  await app.updateDeviceSettings({
    purchaseResult: 'active',
    pushPermission: 'denied',
  });
  await app.pressButton(BUY_LABEL);
  await expect(page.getByText(/settings block/)).toBeVisible();
  await captureScreen(page, 'settings-permission-denied');

  await app.pressButton('Sign out');
  await captureScreen(page, 'sign-out');
  await app.pressButton('Cancel');
  await app.pressButton('Delete account');
  await captureScreen(page, 'delete-account');
});

const STORE_STATES = [
  {
    name: 'upgrade-loading',
    configureStore: () => {
      window.previewDevice.purchases.getProducts = () => new Promise(() => {});
    },
  },
  {
    name: 'upgrade-store-error',
    configureStore: () => {
      window.previewDevice.purchases.getProducts = () =>
        Promise.reject(new Error('scripted error'));
    },
  },
  {
    name: 'upgrade-unavailable',
    configureStore: () => {
      window.previewDevice.purchases.getProducts = async () => [];
    },
  },
];

for (const { name, configureStore } of STORE_STATES) {
  test(name, async ({ app, page }) => {
    await app.launchSignedIn();
    await page.evaluate(configureStore);
    await app.pressButton('Settings');
    await app.pressButton('Upgrade');
    await page.getByText('Do more with Formfern Pro').waitFor();
    await captureScreen(page, name);
  });
}

test('crash', async ({ app, page }) => {
  await app.launchSignedIn();
  // Rendering a null product throws.
  await page.evaluate(() => {
    window.previewDevice.purchases.getProducts = async () =>
      JSON.parse('[null]');
  });
  await app.pressButton('Settings');
  await app.pressButton('Upgrade');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('signing out with unsent responses', async ({ app, page }) => {
  await storeOutboxRecords(app, [{}, {}, {}]);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await app.launchApp();
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await expect(page.getByText(/will be lost/)).toBeVisible();
  await captureScreen(page, 'sign-out-unsent');
});

test.describe(() => {
  test.use({ plan: 'pro' });

  test('notifications', async ({ app, google, page }) => {
    await app.launchSignedIn();
    for (const title of [
      'End of term survey',
      'Club signup',
      'استبيان أولياء الأمور',
      'How was your visit?',
      LONG_TITLE,
    ]) {
      await addListedForm(app, google, title);
    }
    const { formId } = await addListedForm(app, google, 'Spring gala RSVP');
    await app.pressButton('Settings');
    await enableNotifications(app);
    await captureScreen(page, 'settings-pro');

    await app.pressButton(/^All 6 forms/);
    await captureScreen(page, 'notifications');
    await page.getByLabel('Find a form').fill('payroll');
    await captureScreen(page, 'notifications-no-match');

    await app.pressButton('Back');
    await app.pressButton('Back');
    await google.addResponse(formId, {});
    await expect(page.getByText('New response')).toBeVisible();
    await captureScreen(page, 'notification-banner');

    await app.updateDeviceSettings({ isAirplaneMode: true });
    await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
    await app.pressButton('Settings');
    await expect(page.getByText(/Notifications paused/)).toBeVisible();
    await captureScreen(page, 'settings-offline-paused');

    await app.pressButton('Sign out');
    await expect(page.getByText(/^Reconnect first/)).toBeVisible();
    await captureScreen(page, 'sign-out-offline');
  });
});
