import { act, screen } from '@testing-library/react-native';
import { renderCreationScreen } from '../support/formCreation';

const QUIZ = '1. Capital of France?\na) Rome\nb) Paris *\nName the river.';

async function pasteQuestions(text) {
  const app = await renderCreationScreen({ name: 'PasteQuestions' });
  app.platform.clipboard.readText.mockResolvedValue(text);
  await app.pressButton('Paste');
  return app;
}

async function openDraft(text = QUIZ) {
  const app = await pasteQuestions(text);
  await app.pressButton('Continue');
  return app;
}

test('refuses more than 50,000 characters at once', async () => {
  await pasteQuestions('x'.repeat(50_001));

  expect(screen.getByText(/up to 50,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  [/No questions found/, 'Answer: B'],
  [/up to 1,000 questions/, 'Why?\n'.repeat(1_001)],
])('says %s instead of opening a draft', async (message, text) => {
  await openDraft(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('creates the draft without the lines that were left for review', async () => {
  const { pressButton, waitForCreation } = await openDraft();

  await pressButton('Create');

  expect(await waitForCreation()).toMatchObject([
    { isQuiz: true, items: [{ title: 'Capital of France?' }] },
  ]);
});

test('adds a reviewed line as a question', async () => {
  const { pressButton, waitForCreation } = await openDraft();

  await pressButton('Add as a question: Name the river.');
  await pressButton('Create');

  const [{ items }] = await waitForCreation();
  expect(items.at(-1).title).toBe('Name the river.');
});

test('warns about a quiz question without a correct answer', async () => {
  await openDraft(`${QUIZ}\n2. Largest planet?\na) Mars\nb) Jupiter`);

  expect(
    screen.getByText('1 question has no correct answer yet'),
  ).toBeOnTheScreen();
});

test('opens the question without a correct answer from its warning', async () => {
  const { pressButton } = await openDraft(
    `${QUIZ}\n2. Largest planet?\na) Mars\nb) Jupiter`,
  );

  await pressButton('Fix');

  expect(await screen.findByDisplayValue('Largest planet?')).toBeOnTheScreen();
});

test('says that an attached asterisk was read as a mark', async () => {
  await openDraft('1. Which is a pointer?\na) char\nb) int*');

  expect(screen.getByRole('alert')).toHaveTextContent(/The \* in “int\*”/);
});

test('keeps the draft when discarding is declined', async () => {
  const { pressButton } = await openDraft();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('heading', { name: 'Draft' })).toBeOnTheScreen();
});

test('returns to the pasted text when the draft is discarded', async () => {
  const { pressButton } = await openDraft();

  await pressButton('Back');
  await pressButton('Discard');

  const field = await screen.findByLabelText('Your questions');
  // Flushes the effects with which the navigator releases the draft's discard guard.
  await act(async () => {});
  expect(field).toHaveDisplayValue(/Capital of France/);
});
