import { afterAll, afterEach, beforeAll } from 'vitest';
import type { Env } from '../../apps/api/test/harness';
import { screenshot } from './inspect';
import { startApp, type App } from './start-app';

/** One server and browser for a test file. Each test's phones are closed, and checked, after it. */
export function appForTests(env?: Env): App {
  const app = {} as App;
  beforeAll(async () => void Object.assign(app, await startApp(env)));
  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const pages = app.browser.contexts().flatMap((context) => context.pages());
      const name = `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}`;
      const shown = pages.map(async (page, index) => {
        console.error(page.url(), await page.locator('body').ariaSnapshot());
        await screenshot(page, `${name}-${index}`);
      });
      await Promise.allSettled(shown);
    }
    await app.closePhones();
  });
  afterAll(() => app.stop?.());
  return app;
}
