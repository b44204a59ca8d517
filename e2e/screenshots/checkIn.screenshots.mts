import {
  addRsvpForm,
  openFirstCheckIn,
  type Rsvp,
} from '../../dev/scripts/rsvpEvent.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import { selectTab } from '../support/responses.mts';

test.use({ plan: 'pro' });

const RSVPS: Rsvp[] = [
  ['Amara Okafor', 'Yes', '1 guest'],
  ['André Lemaire', 'Yes', '2 guests', 'Vegetarian'],
  ['Bao Nguyen', 'Yes', '2 guests'],
  ['Carla Mendes', 'Yes', '1 guest'],
  ['Dev Patel', 'Yes', '3 guests'],
  ['Elif Kaya', 'Yes', '1 guest', 'Vegan'],
  ['Finn Larsen', 'Yes', '1 guest'],
  ['Grace Mensah', 'Yes', '2 guests', 'Gluten-free'],
  ['Hiro Larsen', 'No'],
  ['Inès Dubois', 'Yes', '1 guest'],
];
const LONG_RSVPS: Rsvp[] = [
  [
    'Dr. Maria Guadalupe Fernández de la Cruz y Montenegro-Villalobos, with the whole family 🎉',
    'Yes',
    '4 guests',
    'No nuts, no shellfish, one high chair, and a seat near the exit for my father please',
  ],
  ['نور الدين حداد', 'Yes', '2 guests'],
  ['山田 太郎', 'Yes'],
  ['', 'Yes', '1 guest'],
];

test('check-in', async ({ app, google, page }) => {
  const searchField = page.getByRole('searchbox', { name: 'Search guests' });
  await openFirstCheckIn(app, await addRsvpForm(google, app.email, RSVPS));
  await page.getByText('Set up your guest list').waitFor();
  await captureScreen(page, 'check-in-setup');

  await app.pressButton(/^Guest’s name/);
  await captureScreen(page, 'check-in-setup-picker');
  await page.getByRole('radio', { name: 'Full name' }).click();

  await app.pressButton('Start check-in');
  await selectTab(page, 'Arrived');
  await captureScreen(page, 'check-in-none-arrived');

  await selectTab(page, 'All');
  for (const name of ['Amara', 'Bao', 'Elif']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'check-in-undo');
  await expect(page.getByText('Checked in Elif Kaya')).toBeHidden();
  await captureScreen(page, 'check-in');

  await page.getByRole('checkbox', { name: 'Elif' }).click();
  await captureScreen(page, 'check-in-guest-sheet');
  await app.pressButton('Done');

  await app.pressButton('Set up guest list');
  await captureScreen(page, 'check-in-setup-sheet');
  await app.pressButton('Save');

  await selectTab(page, 'Not here yet');
  await searchField.fill('amara');
  await captureScreen(page, 'check-in-match-under-other-tab');
  await app.pressButton('Show all');

  await searchField.fill('larsen');
  await captureScreen(page, 'check-in-search');
  await searchField.fill('Ben');
  await captureScreen(page, 'check-in-no-match');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await app.pressButton('Add a walk-in');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ben Cohen');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await captureScreen(page, 'check-in-walk-in');
  await app.pressButton('Submit');
  await captureScreen(page, 'check-in-walk-in-saved');
  await app.pressButton('Done');
  await searchField.fill('');
  await captureScreen(page, 'check-in-offline');
});

test('check-in without guests', async ({ app, google, page }) => {
  const formId = await addRsvpForm(google, app.email, []);
  const listRequest = new Promise(resolve =>
    page.route(/\/responses\?/, resolve, { times: 1 }),
  );
  await openFirstCheckIn(app, formId);
  const route = await listRequest;
  await captureScreen(page, 'check-in-loading');

  await route.fulfill({ status: 503 });
  await page.getByText('Couldn’t load the guest list').waitFor();
  await captureScreen(page, 'check-in-error');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await page.getByText('Reconnect to load this.').waitFor();
  await captureScreen(page, 'check-in-offline-first-visit');

  await app.updateDeviceSettings({ isAirplaneMode: false });
  await app.pressButton('Start check-in');
  await captureScreen(page, 'check-in-empty');
});

test('check-in with every guest arrived', async ({ app, google, page }) => {
  const rsvps = RSVPS.slice(0, 3);
  await openFirstCheckIn(app, await addRsvpForm(google, app.email, rsvps));
  await app.pressButton('Start check-in');
  for (const [name] of rsvps) {
    await page.getByRole('checkbox', { name }).click();
  }
  await selectTab(page, 'Not here yet');
  await expect(page.getByText(/^Checked in/)).toBeHidden();
  await captureScreen(page, 'check-in-all-arrived');
});

test('check-in with long text and a failing server', async ({
  app,
  google,
  page,
}) => {
  await page.route(/checkIns$/, route => route.fulfill({ status: 503 }));
  await openFirstCheckIn(app, await addRsvpForm(google, app.email, LONG_RSVPS));
  await app.pressButton('Start check-in');
  await page.getByRole('checkbox', { name: 'Dr. Maria' }).click();
  await page.getByText('1 check-in to send').waitFor();
  await captureScreen(page, 'check-in-long-text');

  await page.getByRole('checkbox', { name: 'Dr. Maria' }).click();
  await captureScreen(page, 'check-in-guest-sheet-long-text');
});
