import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';

/** Presses Create, and returns the new form once its Editor is open. */
export async function pressCreate(app: PreviewApp) {
  const reply = app.page.waitForResponse('**/forms');
  await app.pressButton('Create');
  await app.page.getByRole('heading', { name: 'Edit form' }).waitFor();
  return (await reply).json();
}
