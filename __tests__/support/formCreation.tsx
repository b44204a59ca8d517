import { screen } from '@testing-library/react-native';
import { createFakePlatform } from './fakePlatform';
import { buildForm } from './formBuilders';
import { renderApp } from './renderApp';

/** Renders a creation screen above Home, on a server that creates any form. */
export async function renderCreationScreen(
  route,
  platform = createFakePlatform(),
) {
  platform.api.setHandler('POST /forms', () => buildForm());
  platform.api.setHandler('GET /forms/{formId}', () => buildForm());
  const app = await renderApp({ platform, route });
  return {
    ...app,
    pressButton: async name =>
      app.user.press(await screen.findByRole('button', { name })),
    /** Waits for the Editor, and returns the body of each creation request. */
    async waitForCreation() {
      await screen.findByRole('heading', { name: 'Edit form' });
      return app.api.listRequests('POST /forms').map(request => request.body);
    },
  };
}
