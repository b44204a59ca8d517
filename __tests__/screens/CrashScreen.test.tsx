import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../support/fakePlatform';
import { renderApp } from '../support/renderApp';

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

function renderWithFailedStart() {
  const platform = createFakePlatform();
  jest.spyOn(platform, 'createPushService').mockImplementationOnce(() => {
    throw new Error('scripted error');
  });
  return renderApp({ platform });
}

test('replaces the app when its services fail to start', async () => {
  await renderWithFailedStart();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('starts the app again after Try again', async () => {
  const { user } = await renderWithFailedStart();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No forms yet.')).toBeOnTheScreen();
});
