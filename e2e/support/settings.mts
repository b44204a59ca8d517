import type { FakeGoogleControl } from '../../dev/scripts/FakeGoogleControl.mts';
import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';

export const BUY_LABEL = 'Upgrade · $4.99 per month';

/** Adds a one-question form to Google and to the list, and returns to Home. */
export async function addListedForm(
  app: PreviewApp,
  google: FakeGoogleControl,
  title = 'Club signup',
) {
  const form = await google.addForm(app.email, {
    info: { title },
    items: [
      { title: 'Name', questionItem: { question: { textQuestion: {} } } },
    ],
  });
  await app.importForm(form.formId);
  await app.pressButton('Back');
  return form;
}

/** Turns the first switch on in Settings, and waits until the server accepts the socket. */
export async function enableNotifications({ page }: PreviewApp) {
  const socketReady = new Promise(resolve =>
    page.on('websocket', socket => socket.once('framereceived', resolve)),
  );
  await page.getByRole('switch').first().click();
  await socketReady;
}
