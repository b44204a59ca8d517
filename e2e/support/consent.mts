import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';

/** Presses the button and returns the consent page that it opens. */
export async function openConsentPage(
  app: PreviewApp,
  buttonName = 'Continue with Google',
) {
  const popup = app.page.waitForEvent('popup');
  await app.pressButton(buttonName);
  return popup;
}
