import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { FakeGoogleControl } from '../../dev/scripts/FakeGoogleControl.mts';
import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import { test as base, expect } from './fixtures.mts';

export { expect };

const DRAG_STEP_COUNT = 20;
const IMAGE_PATH =
  'ios/Formfern/Images.xcassets/AppIcon.appiconset/AppIcon.png';

export function readSeedForm(name: string) {
  return JSON.parse(readFileSync(`dev/seed/forms/${name}.json`, 'utf8')).form;
}

/** A form in Google's JSON, with a short answer question for each title. */
export function buildGoogleForm(...titles: string[]) {
  return {
    info: { title: 'Club signup' },
    items: titles.map(title => ({
      title,
      questionItem: { question: { textQuestion: {} } },
    })),
  };
}

/** Drives the Editor of one form, and reads what the fake Google holds for it. */
class EditorDriver {
  formId = '';
  responderUri = '';
  private readonly page: Page;

  constructor(
    private readonly app: PreviewApp,
    private readonly google: FakeGoogleControl,
  ) {
    this.page = app.page;
  }

  async openForm(form) {
    Object.assign(this, await this.google.addForm(this.app.email, form));
    await this.app.launchSignedIn();
    await this.app.importForm(this.formId);
  }

  getCard(title: string) {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async pressSheetButton(name: string) {
    await this.app.pressButton(name);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async pickImage(buttonName: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.app.pressButton(buttonName);
    await (await fileChooser).setFiles(IMAGE_PATH);
  }

  /** Presses the drag handle of `name`, and moves it to `y` without releasing it. */
  async startDrag(name: string, y: number) {
    const handle = this.page.getByLabel(`Reorder ${name}`, { exact: true });
    await handle.hover();
    const box = await getBox(handle);
    await this.page.mouse.down();
    await this.waitUntilDragging();
    await this.page.mouse.move(box.x + box.width / 2, y, {
      steps: DRAG_STEP_COUNT,
    });
  }

  /** Like startDrag, with touch events. Returns the function that ends the touch. */
  async startTouchDrag(name: string, y: number) {
    const handle = this.page.getByLabel(`Reorder ${name}`, { exact: true });
    const box = await getBox(handle);
    const x = box.x + box.width / 2;
    const startY = box.y + box.height / 2;
    const devTools = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', [{ x, y: startY }]);
    await this.waitUntilDragging();
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const offsetY = ((y - startY) * step) / DRAG_STEP_COUNT;
      await dispatchTouch('touchMove', [{ x, y: startY + offsetY }]);
    }
    return () => dispatchTouch('touchEnd', []);
  }

  /** The list dims the other rows once a drag is active. */
  private waitUntilDragging() {
    return this.page.locator('[style*="opacity: 0.6;"]').first().waitFor();
  }

  async dragAbove(name: string, target: Locator) {
    await target.hover();
    await this.startDrag(name, (await getBox(target)).y);
    await this.page.mouse.up();
  }

  waitUntilSaved() {
    return expect(this.page.getByLabel('Saving')).toHaveCount(0);
  }

  addWriteFault(fault) {
    return this.google.addFault({
      pathPattern: `${this.formId}:batchUpdate`,
      ...fault,
    });
  }

  async readSavedForm() {
    await this.waitUntilSaved();
    return (await this.google.getForm(this.formId)).form;
  }

  async readSavedTitles() {
    return (await this.readSavedForm()).items.map(item => item.title);
  }
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

export const test = base.extend<{ editor: EditorDriver }>({
  editor: ({ app, google }, provide) => provide(new EditorDriver(app, google)),
});
