import { test as base, expect } from '@playwright/test';
import { FakeGoogleControl } from '../../dev/scripts/FakeGoogleControl.mts';
import { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import { generateTestEmail } from '../../dev/scripts/testSession.mts';

export { expect };

export function getStackUrls() {
  return JSON.parse(process.env.STACK_URLS!);
}

interface Fixtures {
  plan: 'free' | 'pro';
  app: PreviewApp;
  google: FakeGoogleControl;
}

/** Each test has its own account. Tests share the fake Google, so scope faults by email or form. */
export const test = base.extend<Fixtures>({
  plan: ['free', { option: true }],
  app: async ({ page, plan }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(
      new PreviewApp(page, getStackUrls(), generateTestEmail(plan)),
    );
    expect(uncaughtErrors).toEqual([]);
  },
  google: async ({}, provide) => {
    await provide(new FakeGoogleControl(getStackUrls().fakesUrl));
  },
});
