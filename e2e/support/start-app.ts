import { fileURLToPath } from 'node:url';
import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { startServer, type Env, type TestUser } from '../../apps/api/test/harness';
import { findChromium } from '../../scripts/chromium.mjs';
import { signIn, tab } from './steps';

const browserBuildDir =
  process.env.BROWSER_BUILD_DIR ??
  fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

export type App = Awaited<ReturnType<typeof startApp>>;

/** The real server, serving the browser build to Chromium. */
export async function startApp(env: Env = {}) {
  const server = await startServer(env, { browserBuildDir });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
  const faults: string[] = [];

  async function watchForFaults(context: BrowserContext) {
    context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
    await context.exposeFunction('reportPolicyViolation', (fault) => faults.push(fault));
    await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
      reportPolicyViolation('Content security policy: ' + event.violatedDirective + ' ' + event.blockedURI))`);
  }

  /** A browser profile of its own, signed in as `user` if one is given. */
  async function openPhone({
    user,
    path,
    ...options
  }: BrowserContextOptions & { user?: TestUser; path?: string } = {}): Promise<Page> {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      reducedMotion: 'reduce',
      ...options,
    });
    await watchForFaults(context);
    const page = await context.newPage();
    if (user) {
      await page.goto('/app/sign-in');
      await signIn(page, user);
      await tab(page, 'Groups').waitFor();
    }
    if (path || !user) await page.goto(path ?? '/');
    return page;
  }

  /** Throws if any of their pages had an uncaught error or broke the content security policy. */
  async function closePhones() {
    const found = [...faults];
    await Promise.all(browser.contexts().map((context) => context.close()));
    faults.length = 0;
    if (found.length > 0) throw new Error(`A page failed:\n${found.join('\n')}`);
  }

  async function stop() {
    try {
      await closePhones();
    } finally {
      await browser.close();
      await server.stop();
    }
  }

  return { server, browser, openPhone, closePhones, stop };
}
