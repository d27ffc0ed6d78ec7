import { PRODUCT_NAME } from '@pgc/shared';
import { expect, onTestFinished, test } from 'vitest';
import { startShapedLink } from '../apps/mobile/test/shaped-link';
import { appForTests, button, press, screenshot, see, signIn, tab } from './support';
import { withoutWorker } from './support/interfere';

const app = appForTests();

test('the page alone shows our name, and Welcome needs under 300 KB with its fonts', async () => {
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await app.openPhone({ colorScheme, path: '/health' });
    await page.route('**/assets/*', (route) => route.abort());
    await page.goto('/');
    await see(page, PRODUCT_NAME);
    await screenshot(page, `splash-${colorScheme}`);
  }

  const link = await startShapedLink(app.server.url);
  onTestFinished(link.stop);
  const page = await app.openPhone({ baseURL: link.url, ...withoutWorker });
  await button(page, 'Create an account').waitFor();
  const loadedFonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].filter(({ status }) => status === 'loaded'),
  );
  expect(loadedFonts.length).toBeGreaterThan(1);
  expect(link.bytes.down).toBeLessThan(300_000);
  await screenshot(page, 'first-visit');
});

test('signing in goes on by itself after the rest of the app was cut off', async () => {
  const page = await app.openPhone(withoutWorker);
  for (const part of ['account', 'registry'])
    await page.route(`**/assets/${part}-*.js`, (route) => route.abort(), { times: 1 });
  await press(page, 'Sign in');
  await signIn(page, await app.server.newUser());
  await tab(page, 'Groups').waitFor();
  const [{ type }] = await page.evaluate(() =>
    performance.getEntriesByType('navigation').map((entry) => entry.toJSON()),
  );
  expect(type).toBe('reload');
});
