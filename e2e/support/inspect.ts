import { join } from 'node:path';
import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe finds serious or critical on the page, one line each. By default, by every rule. */
export async function accessibilityFaults(page: Page, rules?: string[]): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ resultTypes: ['violations'], preload: false, runOnly: rules })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Saves a picture for a person to look at, when SCREENSHOT_DIR names a folder. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOT_DIR) return;
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}.png`) });
}

/** Controls under 44 points, and anything that pokes out at the side. Links inside text are exempt. */
export function layoutFaults(page: Page): Promise<string[]> {
  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return page.evaluate((selector) => {
    const scrollsSideways = (element: Element | null) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll(`${selector}, [dir]`)].flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (!element.checkVisibility() || element.closest('[inert]')) return [];
      // No finger can press this one, and a mouse needs less.
      const least = name === 'Message options' ? 24 : 43.5;
      if (element.matches(selector) && Math.min(width, height) < least)
        return `"${name}" is only ${width}×${height}`;
      const pokesOut = (left < -0.5 || right > innerWidth + 0.5) && !scrollsSideways(element);
      return pokesOut ? `"${name}" does not fit` : [];
    });
  }, controls);
}

/** Waits until nothing is loading and the page has stopped changing. */
export async function settled(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await page
    .getByRole('progressbar', { name: 'Loading', exact: true })
    .first()
    .waitFor({ state: 'hidden' });
  for (let before = '', now; (now = await page.content()) !== before; before = now) {
    await page.waitForTimeout(150);
    // On a busy machine that time can pass without a frame.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
    });
  }
}

export const clipboardText = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Lists them under the app's lock, as another of its tabs would. */
export const shownNotifications = (page: Page) =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    const shown = await navigator.locks.request('notifications', () => worker.getNotifications());
    return shown.map(({ title, body }) => `${title} / ${body}`);
  });

/** Everything that the app has put in IndexedDB, with each piece of a file as `[file]`. */
export const storedText = (page: Page) =>
  page.evaluate(async () => {
    const result = (request: IDBRequest) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const contents = [];
    for (const { name } of await indexedDB.databases()) {
      const database = (await result(indexedDB.open(name))) as IDBDatabase;
      for (const store of database.objectStoreNames)
        contents.push(await result(database.transaction(store).objectStore(store).getAll()));
      database.close();
    }
    return JSON.stringify(contents, (_, value) =>
      value instanceof ArrayBuffer ? '[file]' : value,
    );
  });

/** Resolves once the app could start with no connection. */
export const shellIsCached = (page: Page) =>
  page.evaluate(async () => {
    while (!navigator.serviceWorker.controller) await new Promise((wake) => setTimeout(wake, 20));
  });

/** Resolves once a PDF could be shown with no connection. Fonts are stored after pdf.js itself. */
export const readerIsStored = (page: Page) =>
  page.evaluate(async () => {
    const cache = await caches.open('reader');
    while (!(await cache.keys()).some(({ url }) => url.endsWith('.pfb'))) {
      await new Promise((wake) => setTimeout(wake, 50));
    }
  });
