import { screen } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { buildForm } from '../support/formBuilders';
import { renderCreationScreen } from '../support/formCreation';

const TEMPLATE_ROUTE = { name: 'Template', params: { templateId: 'rsvp' } };

async function submitBlankForm(title) {
  const app = await renderCreationScreen({ name: 'NewForm' });
  await app.pressButton(/^Blank/);
  await app.user.paste(await screen.findByLabelText('Form title'), title);
  await app.pressButton('Create');
  return app;
}

test('creates a blank form with the trimmed title', async () => {
  const { waitForCreation } = await submitBlankForm(' Club signup ');

  expect(await waitForCreation()).toMatchObject([
    { title: 'Club signup', items: [] },
  ]);
});

test.each([
  ['Enter a title.', '  '],
  ['Shorten the title to 300 characters or fewer.', 'x'.repeat(301)],
])('says "%s" without a request', async (message, title) => {
  const { api } = await submitBlankForm(title);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.listRequests('POST /forms')).toEqual([]);
});

test('previews a template without creating it', async () => {
  const { api, pressButton } = await renderCreationScreen({ name: 'NewForm' });

  await pressButton(/^RSVP/);

  expect(screen.getByText(/Can you come\?/)).toBeOnTheScreen();
  expect(api.listRequests('POST /forms')).toEqual([]);
});

test('retries a failed creation with the same idempotency key', async () => {
  const { api, pressButton, waitForCreation } =
    await renderCreationScreen(TEMPLATE_ROUTE);
  api.rejectNextRequest('POST /forms', 'provider_unavailable');
  await pressButton('Create');
  await screen.findByText(/Google isn’t responding/);

  await pressButton('Create');

  const [firstBody, secondBody] = await waitForCreation();
  expect(secondBody).toEqual(firstBody);
});

test('repeats a failed creation after the screen was left and reopened', async () => {
  const { api, pressButton, waitForCreation } =
    await renderCreationScreen(TEMPLATE_ROUTE);
  api.rejectNextRequest('POST /forms', 'provider_unavailable');
  await pressButton('Create');
  await screen.findByText(/Google isn’t responding/);

  for (const name of ['Back', 'New form', /^RSVP/, 'Create']) {
    await pressButton(name);
  }

  const [firstBody, secondBody] = await waitForCreation();
  expect(secondBody).toEqual(firstBody);
});

test('uses a new idempotency key for the next form', async () => {
  const { pressButton, waitForCreation } =
    await renderCreationScreen(TEMPLATE_ROUTE);
  await pressButton('Create');
  await waitForCreation();

  for (const name of ['Back', 'New form', /^RSVP/, 'Create']) {
    await pressButton(name);
  }

  const [firstBody, secondBody] = await waitForCreation();
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test('lists a form whose creation finishes after the screen was left', async () => {
  const { api, pressButton } = await renderCreationScreen(TEMPLATE_ROUTE);
  const reply = createDeferred();
  api.setHandler('POST /forms', () => reply.promise);
  await pressButton('Create');
  await pressButton('Back');

  reply.resolve(buildForm());

  expect(await screen.findByLabelText(/^Club signup, /)).toBeOnTheScreen();
});
