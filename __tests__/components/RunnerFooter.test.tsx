import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/runner/useDoubleTapGuard';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import {
  advanceTime,
  createRunnerPlatform,
  listSubmittedBodies,
  renderKiosk,
} from '../support/renderRunner';
import { buildSectionBreak } from '../support/runnerBuilders';

beforeEach(() => jest.useFakeTimers());

async function renderItems(...items) {
  const platform = await createRunnerPlatform({ items });
  await renderKiosk(platform);
  await screen.findByRole('button', { name: 'Start over' });
  await advanceTime(1);
  return platform;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(1);
}

describe('after Next', () => {
  async function openSecondPage(...followingItems) {
    const platform = await renderItems(
      buildQuestion(),
      buildSectionBreak('Drinks'),
      buildChoiceQuestion(),
      ...followingItems,
    );
    fireEvent.changeText(screen.getByPlaceholderText('Your answer'), 'Ada');
    await pressButton('Next');
    return platform;
  }

  test('a second tap does not submit an optional last page', async () => {
    const platform = await openSecondPage();

    await pressButton('Submit');

    expect(listSubmittedBodies(platform)).toEqual([]);
  });

  test('a second tap does not skip an optional page', async () => {
    await openSecondPage(buildSectionBreak('Goodbye'));

    await pressButton('Next');

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('a later tap submits', async () => {
    const platform = await openSecondPage();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Submit');

    expect(listSubmittedBodies(platform)).toHaveLength(1);
  });

  test('a tap that follows an answer submits at once', async () => {
    const platform = await openSecondPage();
    fireEvent.press(screen.getByRole('radio', { name: 'Tea' }));

    await pressButton('Submit');

    expect(listSubmittedBodies(platform)).toHaveLength(1);
  });
});

describe('a response with no answers', () => {
  test('is not submitted by one tap', async () => {
    const platform = await renderItems(buildQuestion());

    await pressButton('Submit');

    expect(listSubmittedBodies(platform)).toEqual([]);
  });

  test('is submitted once confirmed', async () => {
    const platform = await renderItems(buildQuestion());
    await pressButton('Submit');

    await pressButton('Submit blank');

    expect(listSubmittedBodies(platform)).toHaveLength(1);
  });
});
