import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { DeviceSettings } from '../preview/deviceSettings';
import type { StackUrls } from './temporaryStack.mts';
import { createTestSession } from './testSession.mts';

/** Drives the app in the preview, for Playwright tests, screenshots and benchmarks. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly stack: StackUrls,
    readonly email: string,
  ) {}

  /** Puts a real session for `email` in the stand-in Keychain, without starting the app. */
  async storeSession(): Promise<Schemas['Session']> {
    const session = await createTestSession(this.stack, this.email);
    const { account, ...tokens } = session;
    await this.page.goto(`${this.stack.previewUrl}/oauth.html`);
    await this.page.evaluate(
      secret => localStorage.setItem('keychain', secret),
      JSON.stringify({ version: 1, value: { account, tokens } }),
    );
    return session;
  }

  /** A cold start. With `sharedText`, it starts as if from the system share sheet. */
  async launchApp(sharedText?: string): Promise<void> {
    const query = new URLSearchParams(sharedText ? { sharedText } : {});
    await this.page.goto(`${this.stack.previewUrl}/app.html?${query}`);
  }

  async launchSignedIn(): Promise<void> {
    await this.storeSession();
    await this.launchApp();
    await this.page
      .getByRole('heading', { name: 'Forms', exact: true })
      .waitFor();
  }

  /** Imports a form through the share sheet, which leaves the app in its Editor. */
  async importForm(formId: string): Promise<void> {
    await this.page.evaluate(
      text => window.previewDevice.shareText(text),
      `https://docs.google.com/forms/d/${formId}/edit`,
    );
    await this.page
      .getByRole('heading', { name: 'Import', exact: true })
      .waitFor();
    await this.pressButton('Import');
    await this.page.getByRole('heading', { name: 'Edit form' }).waitFor();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  updateDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(
      settings => window.previewDevice.updateSettings(settings),
      changes,
    );
  }

  /** Drags down inside the left margin, where no row takes the press. */
  async pullToRefresh(): Promise<void> {
    await this.page.mouse.move(6, 300);
    await this.page.mouse.down();
    await this.page.mouse.move(6, 450, { steps: 5 });
    await this.page.mouse.up();
  }
}
