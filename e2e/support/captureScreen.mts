import type { Page } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
  phone: { width: 390, height: 844 },
};
const LAYOUT_DELAY_MS = 300;

// For example, SCREENSHOT_VARIANTS=phone-dark,small-light captures only those two.
const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',');

/** Saves the current screen as build/screenshots/<size>-<theme>/<name>.png for each variant. */
export async function captureScreen(page: Page, name: string) {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const variant = `${sizeName}-${colorScheme}`;
      if (selectedVariants?.includes(variant) ?? true) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `build/screenshots/${variant}/${name}.png`,
        });
      }
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
