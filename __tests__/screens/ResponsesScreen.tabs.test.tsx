import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createOption } from '../../src/forms/itemDefaults';
import {
  buildChoiceQuestion,
  buildForm,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import { pullToRefresh } from '../support/renderApp';
import {
  createResponsesPlatform,
  renderLoadedResponses,
  serveResponses,
  SURVEY_RESPONSES,
} from '../support/renderResponses';
import {
  buildAnswerResponses,
  buildResponse,
} from '../support/responseBuilders';

beforeEach(() => jest.useFakeTimers());

async function renderForm(items, responses, formFields = {}) {
  const form = buildForm({ items, ...formFields });
  return renderLoadedResponses(
    await createResponsesPlatform({ form, responses }),
  );
}

describe('Summary', () => {
  test('describes each cell of a grid', async () => {
    await renderForm([buildGrid()], buildAnswerResponses('grid-1', ['Good']));

    expect(
      screen.getByLabelText('Venue, Good: 1 response, 100%'),
    ).toBeOnTheScreen();
  });

  test('still charts a deleted option on a question that offers Other', async () => {
    const options = ['A', 'C', { ...createOption(''), isOther: true }];

    await renderForm(
      [buildChoiceQuestion({ type: 'checkbox', options })],
      buildAnswerResponses('drink', [['A', 'B', 'C'], 'oat, no foam']),
    );

    expect(
      screen.getByRole('button', { name: 'B: 1 response, 50%' }),
    ).toBeOnTheScreen();
  });

  test('reveals the rest of a long list of options', async () => {
    const options = Array.from({ length: 20 }, (_, index) => `Option ${index}`);
    const { pressControl } = await renderForm(
      [buildChoiceQuestion({ options })],
      buildAnswerResponses('drink', ['Option 19']),
    );

    await pressControl('button', 'Show 8 more');

    expect(
      screen.getByLabelText('Option 18: 0 responses, 0%'),
    ).toBeOnTheScreen();
  });

  test('opens every answer to a text question with See all', async () => {
    const { pressControl } = await renderLoadedResponses();

    await pressControl('button', 'See all answers to Name');

    expect(
      screen.getByRole('button', { name: 'Choose a question: Name' }),
    ).toBeOnTheScreen();
  });
});

describe('a histogram with columns narrower than a touch target', () => {
  const initialWindow = Dimensions.get('window');
  const BAR_NAME = '9: 1 response, 50%';

  beforeAll(() =>
    Dimensions.set({ window: { ...initialWindow, width: 390, fontScale: 1 } }),
  );
  afterAll(() => Dimensions.set({ window: initialWindow }));

  function renderScale() {
    const item = buildQuestion({
      id: 'scale',
      type: 'scale',
      scaleLow: 0,
      scaleHigh: 10,
    });
    return renderForm([item], buildAnswerResponses('scale', ['9', '10']));
  }

  test('has no pressable column', async () => {
    await renderScale();

    expect(screen.getByRole('img', { name: BAR_NAME })).toBeOnTheScreen();
  });

  test('filters from a row of its breakdown', async () => {
    const { pressControl } = await renderScale();

    await pressControl('button', 'Show breakdown');
    await pressControl('button', BAR_NAME);

    expect(screen.getByLabelText('Responses: 1')).toBeOnTheScreen();
  });
});

describe('Question', () => {
  test('moves to the next question', async () => {
    const { pressControl } = await renderLoadedResponses();
    await pressControl('tab', 'Question');

    await pressControl('button', 'Next question');

    expect(screen.getByText('Ada')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Next question' }),
    ).toBeDisabled();
  });

  test('moves to the question chosen in the picker', async () => {
    const { pressControl } = await renderLoadedResponses();
    await pressControl('tab', 'Question');

    await pressControl('button', /^Choose a question/);
    await pressControl('radio', 'Name');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('opens the respondent of a pressed answer', async () => {
    const { pressControl } = await renderLoadedResponses();
    await pressControl('tab', 'Question');

    await pressControl('button', /Coffee/);

    expect(screen.getByRole('tab', { name: 'Individual' })).toBeSelected();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});

describe('Individual', () => {
  test('opens a respondent found by search', async () => {
    const { user, pressControl } = await renderLoadedResponses();
    await pressControl('tab', 'Individual');

    await user.type(screen.getByRole('searchbox'), 'bob');
    await pressControl('button', /Bob/);

    expect(await screen.findByText('Coffee')).toBeOnTheScreen();
  });

  test('shows the rows of a grid under one title', async () => {
    const { pressControl } = await renderForm(
      [buildGrid()],
      buildAnswerResponses('grid-1', ['Good']),
    );

    await pressControl('tab', 'Individual');

    expect(screen.getAllByText(/Rate us/)).toHaveLength(1);
    expect(screen.getByText('Good')).toBeOnTheScreen();
  });

  test('stays on the same respondent when a new response arrives', async () => {
    const { platform, pressControl } = await renderLoadedResponses();
    await pressControl('tab', 'Individual');
    serveResponses(platform, [...SURVEY_RESPONSES, buildResponse(3)]);

    await pullToRefresh();

    expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
  });
});

test.each(['Summary', 'Question', 'Individual'])(
  '%s shows the answer to a removed question',
  async tab => {
    const { pressControl } = await renderForm(
      [],
      buildAnswerResponses('removed', ['Old answer']),
    );

    await pressControl('tab', tab);

    expect(screen.getByText('Removed question')).toBeOnTheScreen();
    expect(screen.getByText('Old answer')).toBeOnTheScreen();
  },
);

describe('a filter', () => {
  test.each(['Summary', 'Question', 'Individual'])(
    'from a bar limits %s to its respondents',
    async tab => {
      const { pressControl } = await renderLoadedResponses();

      await pressControl('button', /^Coffee:/);
      await pressControl('tab', tab);

      expect(screen.getAllByText(/Bob/)[0]).toBeOnTheScreen();
      expect(screen.queryByText(/Chloé/)).not.toBeOnTheScreen();
    },
  );

  test('is cleared by its chip', async () => {
    const { pressControl } = await renderLoadedResponses();
    await pressControl('button', /^Coffee:/);

    await pressControl('button', 'Clear filter Coffee · Drink');

    expect(screen.getByLabelText('Responses: 3')).toBeOnTheScreen();
  });

  test('by a chosen date range leaves out earlier responses', async () => {
    const earlier = buildResponse(0, {
      submittedAt: '2026-01-05T12:00:00.000000Z',
    });
    const { pressControl } = await renderForm([], [earlier, buildResponse(1)]);
    await pressControl('button', 'Filter');
    await pressControl('button', /^From/);

    act(() =>
      screen
        .getByTestId('date-time-picker')
        .props.onConfirm(new Date(2026, 1, 1)),
    );
    await pressControl('button', 'Show these dates');

    expect(await screen.findByLabelText('Responses: 1')).toBeOnTheScreen();
  });

  test('that matches nobody says so', async () => {
    const { pressControl } = await renderLoadedResponses();
    await pressControl('button', 'Filter');

    await pressControl('radio', 'Today');

    expect(await screen.findByText('No matching responses')).toBeOnTheScreen();
  });
});

describe('a quiz', () => {
  function buildGradedResponse(index, email, answer, score) {
    return buildResponse(index, {
      email,
      answers: { drink: [answer] },
      grades: { drink: { score, isCorrect: score > 0 } },
      totalScore: score || undefined,
    });
  }

  function renderQuiz() {
    const item = buildChoiceQuestion({ points: 5, correctAnswers: ['Tea'] });
    const responses = [
      buildResponse(0, { email: 'early@example.com' }),
      buildGradedResponse(1, 'ada@example.com', 'Tea', 5),
      buildGradedResponse(2, 'bob@example.com', 'Coffee', 0),
    ];
    return renderForm([item], responses, { isQuiz: true });
  }

  test('averages only the graded responses, and says so', async () => {
    await renderQuiz();

    expect(screen.getByLabelText('Average: 2.5')).toBeOnTheScreen();
    expect(screen.getByText(/1 not graded/)).toBeOnTheScreen();
  });

  test('marks the correct option', async () => {
    await renderQuiz();

    expect(
      screen.getByLabelText('Tea: 1 response, 50%, correct answer'),
    ).toBeOnTheScreen();
  });

  test('opens a most-missed question', async () => {
    const { pressControl } = await renderQuiz();

    await pressControl('button', /1 of 2 correct/);

    expect(screen.getByRole('tab', { name: 'Question' })).toBeSelected();
  });

  test('marks a wrong answer and gives the right one', async () => {
    const { pressControl } = await renderQuiz();

    await pressControl('tab', 'Individual');

    expect(screen.getByLabelText('Incorrect')).toBeOnTheScreen();
    expect(screen.getByText('Correct: Tea')).toBeOnTheScreen();
  });

  test('sorts respondents by score', async () => {
    const { pressControl } = await renderQuiz();
    await pressControl('tab', 'Individual');
    await pressControl('button', 'Show as a list');

    await pressControl('button', /^Sort by/);
    await pressControl('radio', 'Highest score');
    await pressControl('button', /ada@example.com/);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});
