import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakePlatform } from '../support/fakePlatform';
import { buildForm } from '../support/formBuilders';
import { pullToRefresh, renderApp } from '../support/renderApp';
import { buildOverview, storeForms } from '../support/storedForms';
import { storeSubmission } from '../support/submissions';

const OVERVIEW_ROUTE = 'GET /forms/{formId}/overview';
const form = buildForm();

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// React Native's Jest preset defaults to a font scale of 2.
beforeEach(() => setFontScale(1));

function setOverview(api, fields) {
  api.setHandler(OVERVIEW_ROUTE, ({ params }) =>
    buildOverview({ ...form, ...params }, fields),
  );
}

async function renderHome({
  forms = [form],
  formRefFields = {},
  overview = undefined,
  isOnline = true,
} = {}) {
  const platform = createFakePlatform({ isOnline });
  platform.api.setHandler('GET /forms/{formId}', () => form);
  if (overview) {
    setOverview(platform.api, overview);
  }
  await storeForms(platform, forms, formRefFields);
  return renderApp({ platform });
}

async function pressMenuItem(user, name) {
  await user.press(
    screen.getByRole('button', { name: 'More actions for Club signup' }),
  );
  await user.press(await screen.findByRole('button', { name }));
}

test('draws the stored count without a connection', async () => {
  await renderHome({
    isOnline: false,
    formRefFields: { responseCount: 1200, seenResponseCount: 1200 },
  });

  expect(
    screen.getByLabelText('Club signup, Accepting, Just now, 1,200 responses'),
  ).toBeOnTheScreen();
});

test('shows the counts on their own line under large text', async () => {
  setFontScale(2);

  await renderHome({
    isOnline: false,
    formRefFields: { responseCount: 90, seenResponseCount: 87 },
  });

  expect(screen.getByText('90 responses, 3 new')).toBeOnTheScreen();
});

test('is read-only with a banner while offline', async () => {
  await renderHome({ isOnline: false });

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  expect(screen.getByRole('button', { name: 'New form' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test.each([
  ['Closed', { acceptingResponses: false }],
  ['Not published', { publishState: 'unpublished', acceptingResponses: false }],
])('shows the badge "%s" from the overview', async (label, overview) => {
  await renderHome({ overview });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('shows the last-edited time from Drive', async () => {
  await renderHome({ overview: { modifiedAt: '2020-03-15T12:00:00Z' } });

  expect(await screen.findByText(/^1[56] Mar 2020$/)).toBeOnTheScreen();
});

test('requests overviews only for the visible rows of 200', async () => {
  const forms = Array.from({ length: 200 }, (_, index) =>
    buildForm({ formId: `form-${index}` }),
  );
  const { api } = await renderHome({ forms, overview: { responseCount: 7 } });

  await screen.findAllByText('7');

  // The test layout is 900 high, and each row 100.
  expect(api.listRequests(OVERVIEW_ROUTE).length).toBeLessThanOrEqual(9);
});

test('shows new responses after a pull to refresh', async () => {
  const { api } = await renderHome({ overview: { responseCount: 87 } });
  await screen.findByText('87');
  setOverview(api, { responseCount: 90 });

  await pullToRefresh();

  expect(screen.getByText('3 new')).toBeOnTheScreen();
});

test('updates the count when a response is pushed', async () => {
  const { api, platform } = await renderHome({
    overview: { responseCount: 4 },
  });
  await screen.findByText('4');
  setOverview(api, { responseCount: 5 });

  act(() =>
    platform.push.emitMessage({ formId: form.formId, isTapped: false }),
  );

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('keeps the list and offers a retry when a refresh fails', async () => {
  const { api } = await renderHome({ overview: { responseCount: 4 } });
  await screen.findByText('4');
  api.rejectNextRequest(OVERVIEW_ROUTE, 'provider_unavailable');

  await pullToRefresh();

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('4')).toBeOnTheScreen();
});

test('says that a form was deleted or unshared', async () => {
  const { api } = await renderHome({ overview: { responseCount: 4 } });
  await screen.findByText('4');
  api.rejectNextRequest(OVERVIEW_ROUTE, 'form_not_found');

  await pullToRefresh();

  expect(screen.getByText('Deleted or no longer shared')).toBeOnTheScreen();
});

test('searches without regard to accents, case or word order', async () => {
  const forms = [form, buildForm({ formId: 'form-2', title: 'Café feedback' })];
  const { user } = await renderHome({ forms, isOnline: false });

  await user.paste(screen.getByLabelText('Search forms'), 'feed CAFE ');

  expect(screen.getByText('Café feedback')).toBeOnTheScreen();
  expect(screen.queryByText('Club signup')).not.toBeOnTheScreen();
});

test('removes a form from the list', async () => {
  const { user } = await renderHome({ overview: {} });

  await pressMenuItem(user, /^Remove from list/);

  expect(screen.getByText('No forms yet.')).toBeOnTheScreen();
});

test('restores a removed form with Undo', async () => {
  const { user } = await renderHome({ overview: {} });
  await pressMenuItem(user, /^Remove from list/);

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByLabelText(/^Club signup, /)).toBeOnTheScreen();
});

test.each([
  ['Share', 'Copy link'],
  ['Collect', 'Kiosk'],
])('opens %s from the row menu', async (menuItem, expectedButton) => {
  const { user } = await renderHome({ overview: {} });

  await pressMenuItem(user, menuItem);

  expect(
    await screen.findByRole('button', { name: expectedButton }),
  ).toBeOnTheScreen();
});

test('names the unsent count on the Outbox button', async () => {
  const platform = createFakePlatform({ isOnline: false });
  storeSubmission(platform);

  await renderApp({ platform });

  expect(
    screen.getByRole('button', { name: 'Outbox, 1 unsent' }),
  ).toBeOnTheScreen();
});

test('closes the row menu when a share opens Import', async () => {
  const { platform, user } = await renderHome({ overview: {} });
  await user.press(screen.getByLabelText('More actions for Club signup'));
  await screen.findByText('Remove from list');

  act(() => platform.incomingShares.shareText('https://forms.gle/abc'));

  await waitFor(() =>
    expect(
      screen.queryByText('Remove from list', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});
