import type { Page, Route } from '@playwright/test';

/** Holds the next request to `urlPattern`. The returned function answers it with an API error. */
export async function holdRequest(page: Page, urlPattern: string) {
  let handleRoute: (route: Route) => void;
  const heldRoute = new Promise<Route>(resolve => {
    handleRoute = resolve;
  });
  await page.route(urlPattern, route => handleRoute(route), { times: 1 });
  return async (status: number, code: string) =>
    (await heldRoute).fulfill({
      status,
      json: { code, message: 'scripted error' },
    });
}
