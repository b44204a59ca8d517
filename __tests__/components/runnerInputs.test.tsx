import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InputField } from '../../src/runner/InputField';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import {
  createRunnerPlatform,
  listSubmittedBodies,
  renderOfflineFill,
} from '../support/renderRunner';

async function renderItems(...items) {
  const platform = await createRunnerPlatform({ items });
  const { user } = await renderOfflineFill(platform);
  const submitButton = await screen.findByRole('button', { name: 'Submit' });
  async function submitAnswers() {
    await user.press(submitButton);
    await waitFor(() => expect(listSubmittedBodies(platform)).toHaveLength(1));
    return listSubmittedBodies(platform)[0].answers;
  }
  async function pressControl(role, name) {
    await user.press(await screen.findByRole(role, { name }));
  }
  return { user, submitAnswers, pressControl };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('an untouched scale has no value', async () => {
  const { pressControl, submitAnswers } = await renderItems(
    buildQuestion({ type: 'scale' }),
    buildChoiceQuestion(),
  );

  await pressControl('radio', 'Tea');

  expect(await submitAnswers()).toEqual({ drink: ['Tea'] });
});

test("touching a scale's thumb without moving it chooses the lowest value", async () => {
  const { submitAnswers } = await renderItems(
    buildQuestion({ type: 'scale', scaleLow: 0 }),
  );
  const slider = screen.UNSAFE_getByType(Slider);

  fireEvent(slider, 'slidingComplete', slider.props.minimumValue);

  expect(await submitAnswers()).toEqual({ name: ['0'] });
});

test('an optional answer can be cleared', async () => {
  const { pressControl, submitAnswers } = await renderItems(
    buildQuestion({ type: 'rating', title: 'Service' }),
    buildChoiceQuestion(),
  );
  await pressControl('radio', 'Tea');
  await pressControl('radio', '4 of 5');

  await pressControl('button', 'Clear answer to Service');

  expect(await submitAnswers()).toEqual({ drink: ['Tea'] });
});

test('a 200-option dropdown finds an option without its accents', async () => {
  const options = Array.from({ length: 199 }, (_, index) => `Town ${index}`);
  const { user, pressControl, submitAnswers } = await renderItems(
    buildChoiceQuestion({
      id: 'town',
      title: 'Town',
      type: 'dropdown',
      options: [...options, 'Zürich'],
    }),
  );
  await pressControl('button', 'Town: Choose');

  await user.type(await screen.findByLabelText('Search options'), 'zur');
  await pressControl('radio', 'Zürich');

  expect(await submitAnswers()).toEqual({ town: ['Zürich'] });
});

test('a wide checkbox grid takes its columns from a sheet', async () => {
  const { pressControl, submitAnswers } = await renderItems(
    buildGrid({ columns: [...'ABCDEFGH'], gridMultiple: true }),
  );

  await pressControl('button', 'Venue: Choose');
  await pressControl('checkbox', 'B');
  await pressControl('checkbox', 'H');
  await pressControl('button', 'Done');

  expect(await submitAnswers()).toEqual({ 'grid-1': ['B', 'H'] });
});

test('a date question without a year sends none', async () => {
  const { pressControl, submitAnswers } = await renderItems(
    buildQuestion({ type: 'date', title: 'Birthday', includeYear: false }),
  );
  await pressControl('button', 'Birthday: Choose a date');

  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(2024, 1, 29, 23, 59),
  );

  expect(await submitAnswers()).toEqual({ name: ['02-29'] });
});

test('typing in one answer re-renders only that question', async () => {
  const { user } = await renderItems(
    buildQuestion(),
    buildChoiceQuestion(),
    buildGrid(),
  );
  // The choice question calls this on each of its renders.
  const getDisplayedOptions = jest.spyOn(
    InputField.prototype,
    'getDisplayedOptions',
  );

  await user.type(screen.getByPlaceholderText('Your answer'), 'Ada');

  expect(screen.getByDisplayValue('Ada')).toBeOnTheScreen();
  expect(getDisplayedOptions).not.toHaveBeenCalled();
});
