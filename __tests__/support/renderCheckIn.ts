import { fireEvent, screen } from '@testing-library/react-native';
import { buildRsvp, FakeEventServer, FORM_ID } from './checkInEvent';
import { renderApp } from './renderApp';

export function createGalaServer() {
  return new FakeEventServer([
    buildRsvp('Amara Okafor', { diet: 'Vegan' }),
    buildRsvp('André Lemaire'),
    buildRsvp('Hiro Sato', { coming: 'No' }),
  ]);
}

export function renderCheckIn(platform) {
  return renderApp({
    platform,
    route: { name: 'CheckIn', params: { formId: FORM_ID } },
  });
}

/** Opens Check-in and accepts the guessed set-up. */
export async function startCheckIn(server = createGalaServer()) {
  const app = await renderCheckIn(await server.createPlatform());
  await app.user.press(await findButton('Start check-in'));
  await screen.findByLabelText('Search guests');
  return { ...app, server };
}

export function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search guests'), query);
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findGuest(name) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${name}`) });
}
