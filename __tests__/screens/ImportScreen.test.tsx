import { act, screen } from '@testing-library/react-native';
import { ACCOUNT, createFakePlatform, TOKENS } from '../support/fakePlatform';
import { buildForm } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import { storeForms } from '../support/storedForms';

const LINK = 'https://forms.gle/abc';

function buildDrivePage(titles, fields = {}) {
  const forms = titles.map(title => ({
    formId: title,
    title,
    modifiedAt: '2026-01-04T12:00:00Z',
  }));
  return { forms, nextPageToken: null, canListAllForms: true, ...fields };
}

function createPlatform(listDrivePage = () => buildDrivePage([])) {
  const platform = createFakePlatform();
  const { api } = platform;
  api.setHandler('GET /drive/forms', listDrivePage);
  api.setHandler('POST /imports', () => buildForm());
  api.setHandler('GET /forms/{formId}', () => buildForm());
  api.setHandler('POST /auth/start', () => ({
    state: 'state',
    authorizeUrl: 'https://api.test/auth/authorize',
  }));
  api.setHandler('POST /auth/callback', () => ({
    account: ACCOUNT,
    ...TOKENS,
  }));
  return platform;
}

function renderImport(platform = createPlatform(), sharedText = LINK) {
  return renderApp({
    platform,
    route: { name: 'Import', params: { sharedText } },
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

test('pastes a message with line breaks as one line', async () => {
  const { platform, user } = await renderImport(createPlatform(), '');
  platform.clipboard.readText.mockResolvedValue(`Here:\n${LINK}\nThanks`);

  await pressButton(user, 'Paste');

  expect(screen.getByLabelText('Form link')).toHaveDisplayValue(
    `Here: ${LINK} Thanks`,
  );
});

test('opens the imported form in the Editor', async () => {
  const { user } = await renderImport();

  await pressButton(user, 'Import');

  expect(
    await screen.findByRole('heading', { name: 'Edit form' }),
  ).toBeOnTheScreen();
});

test.each([
  ['form_not_importable', 'You can only import forms you can edit.'],
  ['link_not_recognized', /This isn’t a Google Forms link/],
  ['import_search_incomplete', /Tap Import to keep looking/],
  ['provider_unavailable', /Google isn’t responding/],
])('explains %s and keeps the link', async (code, message) => {
  const { api, user } = await renderImport();
  api.rejectNextRequest('POST /imports', code);

  await pressButton(user, 'Import');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Form link')).toHaveDisplayValue(LINK);
});

test('repeats the import once the Drive listing is allowed', async () => {
  const { api, user } = await renderImport();
  api.rejectNextRequest('POST /imports', 'drive_listing_required');
  await pressButton(user, 'Import');

  await pressButton(user, 'Show all my forms');

  expect(
    await screen.findByRole('heading', { name: 'Edit form' }),
  ).toBeOnTheScreen();
});

test.each([
  ['access_denied', /You can still paste a form’s edit link/],
  ['unauthorized_client', /Choose the Google account/],
])('explains the consent error %s', async (oauthError, message) => {
  const platform = createPlatform(() =>
    buildDrivePage([], { canListAllForms: false }),
  );
  platform.signInBrowser.requestAuthorization.mockResolvedValue({
    status: 'rejected',
    oauthError,
  });
  const { user } = await renderImport(platform);

  await pressButton(user, 'Show all my forms');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('lists the Drive forms that match the search', async () => {
  const platform = createPlatform(({ query }) =>
    buildDrivePage(query.q === 'rota' ? ['Volunteer rota'] : ['Book fair']),
  );
  const { user } = await renderImport(platform);

  await user.paste(screen.getByLabelText('Search your Drive'), ' rota ');

  expect(await screen.findByText('Volunteer rota')).toBeOnTheScreen();
  expect(screen.queryByText('Book fair')).not.toBeOnTheScreen();
});

test('appends the next page without repeating a form', async () => {
  const platform = createPlatform(({ query }) =>
    query.pageToken
      ? buildDrivePage(['Book fair', 'Volunteer rota'])
      : buildDrivePage(['Book fair'], { nextPageToken: 'page-2' }),
  );

  await renderImport(platform);

  expect(await screen.findByText('Volunteer rota')).toBeOnTheScreen();
  expect(screen.getAllByText('Book fair')).toHaveLength(1);
});

test('marks a Drive form that is already listed', async () => {
  const platform = createPlatform(() => buildDrivePage(['rota', 'fair']));
  await storeForms(platform, [buildForm({ formId: 'rota' })]);

  await renderImport(platform);

  expect(await screen.findAllByText('Added')).toHaveLength(1);
});

test('loads Drive again after a failure', async () => {
  const platform = createPlatform(() => buildDrivePage(['Book fair']));
  platform.api.rejectNextRequest('GET /drive/forms', 'provider_unavailable');
  const { user } = await renderImport(platform);

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Book fair')).toBeOnTheScreen();
});

test('replaces the link when another one is shared', async () => {
  const { platform } = await renderImport();

  act(() => platform.incomingShares.shareText('https://forms.gle/next'));

  expect(
    await screen.findByDisplayValue('https://forms.gle/next'),
  ).toBeOnTheScreen();
});

test('does not import a shared link until Import is pressed', async () => {
  const platform = createPlatform();
  platform.incomingShares.shareText(LINK);

  await renderApp({ platform });
  await screen.findByText('No forms to pick yet');

  expect(platform.api.listRequests('POST /imports')).toEqual([]);
});
