import { act, screen } from '@testing-library/react-native';
import { FakeEventServer } from '../support/checkInEvent';
import { withholdReply } from '../support/FakeApi';
import { buildQuestion } from '../support/formBuilders';
import {
  createGalaServer,
  findButton,
  findGuest,
  renderCheckIn,
  startCheckIn,
} from '../support/renderCheckIn';
import { RESPONSES_ROUTE } from '../support/responseBuilders';

beforeEach(() => jest.useFakeTimers());

test('the first visit shows the guessed questions and how many guests they give', async () => {
  await renderCheckIn(await createGalaServer().createPlatform());

  expect(await findButton('Guest’s name: Full name')).toBeOnTheScreen();
  expect(await findButton('Answers that mean coming: Yes')).toBeOnTheScreen();
  expect(screen.getByText('2 guests from 3 responses')).toBeOnTheScreen();
});

test('the set-up can be changed offline and keeps the check-ins', async () => {
  const { platform, user } = await startCheckIn();
  await user.press(await findGuest('Amara'));
  await act(async () => platform.network.isOnline.setState(false));

  await user.press(await findButton('Set up guest list'));
  await user.press(await findButton(/^Who’s coming/));
  await user.press(
    await screen.findByRole('radio', { name: 'Everyone who responded' }),
  );
  await user.press(await findButton('Save'));

  expect(await screen.findByText('1 of 3 arrived')).toBeOnTheScreen();
});

test('either of two questions with the same title can give the name', async () => {
  const server = new FakeEventServer([{ parent: ['Rosa'], child: ['Finn'] }]);
  const items = [
    buildQuestion({ id: 'parent' }),
    buildQuestion({ id: 'child' }),
  ];
  const { user } = await renderCheckIn(await server.createPlatform({ items }));

  await user.press(await findButton(/^Guest’s name/));
  await user.press(await screen.findByRole('radio', { name: 'Name (2)' }));
  await user.press(await findButton('Start check-in'));

  expect(await findGuest('Finn')).toBeOnTheScreen();
});

test('a coming question without an answer is refused', async () => {
  const { user } = await renderCheckIn(
    await createGalaServer().createPlatform(),
  );
  await user.press(await findButton(/^Answers that mean coming/));
  await user.press(await screen.findByRole('checkbox', { name: 'Yes' }));
  await user.press(await findButton('Done'));

  await user.press(await findButton('Start check-in'));

  expect(
    await screen.findByText('Choose the answer that means they’re coming.'),
  ).toBeOnTheScreen();
});

test('shows a skeleton until the first responses arrive', async () => {
  const platform = await createGalaServer().createPlatform();
  platform.api.setHandler(RESPONSES_ROUTE, withholdReply);

  await renderCheckIn(platform);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('a failed first load can be tried again', async () => {
  const platform = await createGalaServer().createPlatform();
  platform.api.rejectNextRequest(RESPONSES_ROUTE, 'provider_unavailable');
  const { user } = await renderCheckIn(platform);

  await user.press(await findButton('Try again'));

  expect(await findButton('Start check-in')).toBeOnTheScreen();
});

test('a first visit offline loads by itself on reconnect', async () => {
  const platform = await createGalaServer().createPlatform({ isOnline: false });
  await renderCheckIn(platform);
  await screen.findByText('Reconnect to load this.');

  await act(async () => platform.network.isOnline.setState(true));

  expect(await findButton('Start check-in')).toBeOnTheScreen();
});

test('a form without responses has an empty list', async () => {
  await startCheckIn(new FakeEventServer([]));

  expect(screen.getByText('No guests yet')).toBeOnTheScreen();
});

test('a form without questions says what to add', async () => {
  await renderCheckIn(
    await new FakeEventServer([]).createPlatform({ items: [] }),
  );

  expect(
    await screen.findByText('This form has no questions'),
  ).toBeOnTheScreen();
});
