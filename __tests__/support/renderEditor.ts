import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFormServer } from './FakeFormServer';
import { createFakePlatform } from './fakePlatform';
import { buildForm, buildQuestion } from './formBuilders';
import { renderApp } from './renderApp';

export const EDITOR_ROUTE = { name: 'Editor', params: { formId: 'form-1' } };

/** Opens the Editor on a form with `formFields`, which a FakeFormServer holds. */
export async function renderEditor(formFields = {}) {
  const platform = createFakePlatform();
  const server = new FakeFormServer(
    platform.api,
    buildForm({ items: [buildQuestion()], ...formFields }),
  );
  const { api, user } = await renderApp({ platform, route: EDITOR_ROUTE });
  await screen.findByLabelText('Form title');

  /** Presses each button in turn, as soon as it appears. */
  async function pressButtons(...names) {
    for (const name of names) {
      await user.press(await screen.findByRole('button', { name }));
    }
  }

  return { api, platform, server, user, pressButtons };
}

export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  // A sheet can have the same name as one of its fields, and precedes it.
  fireEvent.changeText(fields.at(-1), text);
}

export function waitForSavedItems(server, expectedItems) {
  return waitFor(() => expect(server.form.items).toMatchObject(expectedItems));
}

/** Returning to the foreground makes the Editor read its form again. */
export function resumeApp(platform) {
  act(() => platform.isForeground.setState(false));
  act(() => platform.isForeground.setState(true));
}
