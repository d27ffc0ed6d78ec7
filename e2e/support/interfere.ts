import type { Page, Route } from 'playwright-core';

/** For a phone whose requests are held. Playwright can miss those that pass a service worker. */
export const withoutWorker = { serviceWorkers: 'block' } as const;

/** Holds the page's next such request until the test lets it go on or fails it. */
export async function holdRequest(page: Page, method: string, path: RegExp) {
  let caught: ((route: Route) => void) | undefined;
  const held = new Promise<Route>((resolve) => (caught = resolve));
  await page.route(path, (route) => {
    if (!caught || route.request().method() !== method) return route.fallback();
    caught(route);
    caught = undefined;
  });
  return {
    arrived: held,
    release: async () => (await held).continue(),
    fail: async () => (await held).abort(),
    async loseAnswer() {
      await (await held).fetch();
      await (await held).abort();
    },
  };
}
