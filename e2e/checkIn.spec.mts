import { readFile } from 'node:fs/promises';
import { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import {
  addRsvpForm,
  launchCheckIn,
  openFirstCheckIn,
  type Rsvp,
} from '../dev/scripts/rsvpEvent.mts';
import { test as base, expect, getStackUrls } from './support/fixtures.mts';

const RSVPS: Rsvp[] = [
  ['Amara Okafor', 'Yes'],
  ['André Lemaire', 'Yes', '2 guests', 'Vegetarian'],
  ['Bao Nguyen', 'Yes'],
  ['Carla Mendes', 'Yes'],
  ['Hiro Sato', 'No'],
];

const test = base.extend<{
  rsvps: Rsvp[];
  formId: string;
  phone: PreviewApp;
  otherPhone: PreviewApp;
}>({
  rsvps: [RSVPS, { option: true }],
  formId: async ({ app, google, rsvps }, provide) => {
    await provide(await addRsvpForm(google, app.email, rsvps));
  },
  phone: async ({ app, formId }, provide) => {
    await provide(await prepareOfflinePhone(app, formId));
  },
  otherPhone: async ({ app, browser, formId }, provide) => {
    const page = await browser.newPage();
    const otherApp = new PreviewApp(page, getStackUrls(), app.email);
    await provide(await prepareOfflinePhone(otherApp, formId));
    await page.close();
  },
});
test.use({ plan: 'pro' });

async function prepareOfflinePhone(app: PreviewApp, formId: string) {
  const rulesReply = app.page.waitForResponse(/responderRules/, { timeout: 0 });
  await openFirstCheckIn(app, formId);
  await rulesReply;
  await app.pressButton('Start check-in');
  await app.page.getByText('Works offline').waitFor();
  await app.updateDeviceSettings({ isAirplaneMode: true });
  return app;
}

function getGuest(app: PreviewApp, name: string) {
  return app.page.getByRole('checkbox', { name });
}

async function checkInGuests(app: PreviewApp, ...names: string[]) {
  for (const name of names) {
    await getGuest(app, name).click();
    await expect(getGuest(app, name)).toBeChecked();
  }
}

async function addWalkIn(app: PreviewApp, name: string) {
  await app.pressButton('Add walk-in');
  await app.page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await app.page.getByRole('radio', { name: 'Yes' }).click();
  await app.pressButton('Submit');
  await app.pressButton('Done');
}

function expectHeadCount(app: PreviewApp, count: string) {
  return expect(app.page.getByText(`${count} arrived`)).toBeVisible();
}

function listGuestLabels(app: PreviewApp) {
  return app.page
    .getByRole('checkbox')
    .evaluateAll(rows => rows.map(row => row.ariaLabel));
}

test('guests are found and checked in after a cold start with no signal', async ({
  phone,
  page,
}) => {
  await launchCheckIn(phone);
  await page.getByRole('searchbox', { name: 'Search guests' }).fill('ANDRE');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await checkInGuests(phone, 'André Lemaire');

  await launchCheckIn(phone);

  await expectHeadCount(phone, '1 of 4');
  await expect(getGuest(phone, 'André Lemaire')).toBeChecked();
});

test('two offline phones that check in overlapping guests end with the same list', async ({
  phone,
  otherPhone,
}) => {
  await checkInGuests(otherPhone, 'André', 'Bao');
  await checkInGuests(phone, 'Amara', 'André', 'Bao');
  await phone.pressButton('Undo');
  await expectHeadCount(phone, '2 of 4');

  await phone.updateDeviceSettings({ isAirplaneMode: false });
  await otherPhone.updateDeviceSettings({ isAirplaneMode: false });

  await expectHeadCount(phone, '3 of 4');
  await expectHeadCount(otherPhone, '3 of 4');
  expect(await listGuestLabels(phone)).toEqual(
    await listGuestLabels(otherPhone),
  );
});

test('walk-ins with the answers of an earlier RSVP count once on both phones', async ({
  phone,
  otherPhone,
  google,
  formId,
}) => {
  for (const app of [phone, otherPhone]) {
    await addWalkIn(app, 'Amara Okafor');
    await expectHeadCount(app, '1 of 5');
  }

  await phone.updateDeviceSettings({ isAirplaneMode: false });
  await otherPhone.updateDeviceSettings({ isAirplaneMode: false });

  for (const app of [phone, otherPhone]) {
    // The other phone's walk-in has a name here only once Google has returned the response.
    await expect(getGuest(app, 'Amara Okafor, Arrived')).toHaveCount(2);
    await expect(getGuest(app, 'Amara Okafor')).toHaveCount(3);
    await expectHeadCount(app, '2 of 6');
  }
  expect((await google.getForm(formId)).responses).toHaveLength(
    RSVPS.length + 2,
  );
});

test('attendance exports as CSV with no signal', async ({ phone, page }) => {
  await checkInGuests(phone, 'André');
  const download = page.waitForEvent('download');

  await phone.pressButton('Export attendance');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.split('\r\n')).toEqual([
    '\ufeffName,How many in your party?,Dietary needs,Arrived,Arrival time,Walk-in',
    'Amara Okafor,,,No,,No',
    expect.stringMatching(
      /^André Lemaire,2 guests,Vegetarian,Yes,[\dT:+-]+,No$/,
    ),
    'Bao Nguyen,,,No,,No',
    'Carla Mendes,,,No,,No',
    '',
  ]);
});

test.describe('with 400 RSVPs', () => {
  const names = Array.from(
    { length: 400 },
    (_, index) => `Guest ${index + 100}`,
  );
  test.use({
    rsvps: [names.map((name): Rsvp => [name, 'Yes']), { scope: 'test' }],
  });

  test('every guest checked in with no signal reaches the other phone after a restart', async ({
    phone,
    otherPhone,
    page,
  }) => {
    test.slow();
    for (const name of names) {
      await page.getByLabel('Search guests').fill(name);
      await page.getByLabel(name, { exact: true }).dispatchEvent('click');
    }
    await page.getByText('400 check-ins to send').waitFor();
    await launchCheckIn(phone);

    await phone.updateDeviceSettings({ isAirplaneMode: false });
    await otherPhone.updateDeviceSettings({ isAirplaneMode: false });

    await expectHeadCount(otherPhone, '400 of 400');
  });
});
