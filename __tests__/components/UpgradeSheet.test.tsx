import { screen, waitFor } from '@testing-library/react-native';
import { unavailablePurchaseService } from '../../src/platform/native/unavailablePurchaseService';
import { EXPIRED_ENTITLEMENT, PRO_ENTITLEMENT } from '../support/entitlement';
import { renderApp } from '../support/renderApp';
import { createWatchingPlatform } from '../support/watches';

const VERIFY_ROUTE = 'POST /entitlement/verify';
const BUY_LABEL = 'Upgrade · $4.99 per month';

let platform;

beforeEach(async () => {
  platform = await createWatchingPlatform({ isPro: false, registrations: [] });
  platform.api.setHandler(VERIFY_ROUTE, ({ body }) =>
    body.purchaseToken.startsWith('active.')
      ? PRO_ENTITLEMENT
      : EXPIRED_ENTITLEMENT,
  );
});

async function openUpgradeSheet() {
  const { user } = await renderApp({ platform, route: { name: 'Settings' } });
  await user.press(screen.getByRole('switch'));
  return user;
}

async function pressInUpgradeSheet(name) {
  const user = await openUpgradeSheet();
  await user.press(await screen.findByRole('button', { name }));
  return user;
}

test('names the gated feature in its heading', async () => {
  await openUpgradeSheet();

  await screen.findByRole('button', { name: BUY_LABEL });
  expect(screen.getByText('Get notified with Formfern Pro')).toBeOnTheScreen();
});

test('does not run the gated action before a purchase', async () => {
  await openUpgradeSheet();

  await screen.findByRole('button', { name: BUY_LABEL });
  expect(platform.api.listRequests('POST /watches')).toEqual([]);
});

test('resumes the gated action after a purchase', async () => {
  await pressInUpgradeSheet(BUY_LABEL);

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('resumes the gated action after a restore', async () => {
  await platform.purchases.buy('pro_monthly');

  await pressInUpgradeSheet('Restore purchase');

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('stays open without an error when the purchase is cancelled', async () => {
  platform.purchases.result = 'cancelled';

  await pressInUpgradeSheet(BUY_LABEL);

  await screen.findByRole('button', { name: BUY_LABEL, disabled: false });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('discards the gated action when it is dismissed', async () => {
  const user = await pressInUpgradeSheet('Close');
  await waitFor(() =>
    expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen(),
  );

  await user.press(screen.getByRole('button', { name: 'Upgrade' }));
  await user.press(await screen.findByRole('button', { name: BUY_LABEL }));
  await waitFor(() =>
    expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen(),
  );

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('explains an expired purchase', async () => {
  platform.purchases.result = 'expired';

  await pressInUpgradeSheet(BUY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/has expired/);
});

test.each([
  ['purchase_already_claimed', /belongs to another Google account/],
  ['store_unavailable', /won’t be charged twice/],
])('explains the server error %s', async (code, expectedText) => {
  platform.api.rejectNextRequest(VERIFY_ROUTE, code);

  await pressInUpgradeSheet(BUY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('says when there is nothing to restore', async () => {
  await pressInUpgradeSheet('Restore purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no active Pro/);
});

test('explains a store that fails during the purchase', async () => {
  jest.spyOn(platform.purchases, 'buy').mockRejectedValue(new Error('E_STORE'));

  await pressInUpgradeSheet(BUY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The store isn’t responding. Try again.',
  );
});

test('loads the price again after a store failure', async () => {
  jest
    .spyOn(platform.purchases, 'getProducts')
    .mockRejectedValueOnce(new Error('E_STORE'));

  await pressInUpgradeSheet('Retry');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('explains that purchases are unavailable without a store adapter', async () => {
  platform.purchases = unavailablePurchaseService;

  await openUpgradeSheet();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Purchases aren’t available in this build/,
  );
});
