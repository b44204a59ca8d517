import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { enterQuery, findGuest, startCheckIn } from '../support/renderCheckIn';

function setKeyboardVisibility(isVisible) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({ isVisible }));
}

beforeEach(() => {
  jest.useFakeTimers();
  setKeyboardVisibility(false);
});

test.each([
  ['Arrived', /^Amara/],
  ['Not here yet', /^André/],
])('the %s tab lists only its guests', async (name, expected) => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(expected);
});

test('a guest who declined can be found and joins the total on arrival', async () => {
  const { user } = await startCheckIn();
  enterQuery('hiro');

  await user.press(await findGuest('Hiro Sato, Not expected'));

  enterQuery('');
  expect(await screen.findByText('1 of 3 arrived')).toBeOnTheScreen();
});

test('a search says when its guest is under another tab', async () => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));
  await user.press(screen.getByRole('tab', { name: 'Not here yet' }));

  enterQuery('amara');

  expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
});

test('a guest checked in under Not here yet stays listed, so that no row moves', async () => {
  const { user } = await startCheckIn();
  await user.press(screen.getByRole('tab', { name: 'Not here yet' }));

  await user.press(await findGuest('Amara'));

  expect(await findGuest('Amara Okafor, Arrived')).toBeChecked();
});

test('a guest checked in under Not here yet leaves it at the next search', async () => {
  const { user } = await startCheckIn();
  await user.press(screen.getByRole('tab', { name: 'Not here yet' }));
  await user.press(await findGuest('Amara'));

  enterQuery('ma');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^André/);
});

test('a check-in selects the query, so that the next name replaces it', async () => {
  const { user } = await startCheckIn();
  enterQuery('amara');

  await user.press(await findGuest('Amara'));

  expect(screen.getByLabelText('Search guests')).toHaveProp('selection', {
    start: 0,
    end: 5,
  });
});

test('typing after a check-in ends the selection', async () => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));

  enterQuery('a');

  expect(
    screen.getByLabelText('Search guests').props.selection,
  ).toBeUndefined();
});

test.each([568, 844])(
  'an open keyboard hides the head count at a height of %i',
  async height => {
    Dimensions.set({ window: { width: 390, height, scale: 2, fontScale: 1 } });
    setKeyboardVisibility(true);

    await startCheckIn();

    expect(screen.queryByText('0 of 2 arrived')).not.toBeOnTheScreen();
  },
);
