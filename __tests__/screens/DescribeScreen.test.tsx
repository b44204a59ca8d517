import { screen } from '@testing-library/react-native';
import { grantPro } from '../support/entitlement';
import { withholdReply } from '../support/FakeApi';
import { createFakePlatform } from '../support/fakePlatform';
import { buildQuestion } from '../support/formBuilders';
import { renderCreationScreen } from '../support/formCreation';

const DRAFT_ROUTE = 'POST /ai/draft';
const PROMPT = 'A signup for chess club';

async function renderDescribe(prompt = PROMPT) {
  const platform = createFakePlatform();
  grantPro(platform);
  platform.api.setHandler(DRAFT_ROUTE, () => ({
    title: 'Chess club',
    description: '',
    isQuiz: false,
    items: [buildQuestion({ title: 'Your rating' })],
  }));
  const app = await renderCreationScreen({ name: 'Describe' }, platform);
  await app.user.paste(screen.getByLabelText('Describe your form'), prompt);
  return app;
}

test('shows the draft before anything is created', async () => {
  const { api, pressButton } = await renderDescribe();

  await pressButton('Draft questions');

  expect(await screen.findByText(/Your rating/)).toBeOnTheScreen();
  expect(api.listRequests('POST /forms')).toEqual([]);
});

test('fills the box from an example', async () => {
  const { pressButton } = await renderDescribe('');

  await pressButton(/^A quiz/);

  expect(screen.getByDisplayValue(/photosynthesis/)).toBeOnTheScreen();
});

test('refuses a short description without a request', async () => {
  const { api, pressButton } = await renderDescribe('A quiz');

  await pressButton('Draft questions');

  expect(screen.getByText(/at least 10 characters/)).toBeOnTheScreen();
  expect(api.listRequests(DRAFT_ROUTE)).toEqual([]);
});

test.each([
  ['draft_failed', 'Couldn’t draft this form; try rewording.'],
  ['drafting_not_configured', /Drafting isn’t set up on this server/],
  ['rate_limited', /a lot of drafts/],
])('explains %s and keeps the text', async (code, message) => {
  const { api, pressButton } = await renderDescribe();
  api.rejectNextRequest(DRAFT_ROUTE, code);

  await pressButton('Draft questions');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(PROMPT)).toBeOnTheScreen();
});

test('cancels drafting without an error', async () => {
  const { api, pressButton } = await renderDescribe();
  api.setHandler(DRAFT_ROUTE, withholdReply);
  await pressButton('Draft questions');

  await pressButton('Cancel');

  expect(
    await screen.findByRole('button', { name: 'Draft questions' }),
  ).toBeEnabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
