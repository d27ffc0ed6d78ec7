import { type BrowserContext, type BrowserContextOptions, type Page } from 'playwright-core';
import { startSession } from '../../apps/api/src/features/accounts/sessions';
import { getMe } from '../../apps/api/src/features/people/me';
import { indexMessages } from '../../apps/api/src/features/search/index-messages';
import { newChat } from '../../apps/api/test/chatting';
import { oneOffJobs, startServer, type Env, type TestUser } from '../../apps/api/test/harness';
import { chatPath } from './chat-steps';
import { launchChromium } from './launch-chromium';
import { see, tab } from './steps';

export type App = Awaited<ReturnType<typeof startApp>>;

/** The real server, serving the browser build to Chromium. */
export async function startApp(env: Env = {}) {
  const server = await startServer(env, { jobs: [...oneOffJobs, indexMessages] });
  const browser = await launchChromium();
  const faults: string[] = [];
  let timeHasMoved = false;

  /** Moves the server's clock and every phone's. */
  async function advanceTime(ms: number) {
    timeHasMoved = true;
    server.clock.advance(ms);
    for (const context of browser.contexts()) await context.clock.setSystemTime(server.clock.now());
  }

  async function watchForFaults(context: BrowserContext) {
    context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
    // React reports this way what the crash screen has caught.
    context.on('console', (line) => /^\w*Error: /.test(line.text()) && faults.push(line.text()));
    await context.exposeFunction('reportPolicyViolation', (fault) => faults.push(fault));
    await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
      reportPolicyViolation('Content security policy: ' + event.violatedDirective + ' ' + event.blockedURI))`);
  }

  /** Leaves what signing in leaves, at a fraction of the cost of loading the app and its form. */
  async function storeSession(page: Page, user: TestUser) {
    await page.goto('/health');
    const serverUrl = new URL(page.url()).origin;
    const token = await startSession(server.ctx.db, user.id, server.clock.now());
    const session = { serverUrl, token, user: await getMe(server.ctx, user.id) };
    await page.evaluate(
      (keys) =>
        new Promise((resolve) => {
          const opening = indexedDB.open('private-group-chat-session', 1);
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore('entries').put(keys, 'session');
          opening.onsuccess = () => resolve(opening.result.close());
        }),
      JSON.stringify({ version: 1, serverUrl, session, ended: [] }),
    );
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
    context.setDefaultTimeout(60_000);
    await watchForFaults(context);
    if (timeHasMoved) await context.clock.setSystemTime(server.clock.now());
    const page = await context.newPage();
    if (user) await storeSession(page, user);
    await page.goto(path ?? '/');
    if (user && !path) await tab(page, 'Groups').waitFor();
    return page;
  }

  /** A new group, with Ann's and Ben's phones both showing its chat. */
  async function openChatOnTwoPhones(options: BrowserContextOptions = {}) {
    const chat = await newChat(server);
    const [annPhone, benPhone] = await Promise.all(
      [chat.ann, chat.ben].map(async (user) => {
        const page = await openPhone({ ...options, user, path: chatPath(chat.group) });
        await see(page, 'No messages yet');
        return page;
      }),
    );
    return { ...chat, annPhone, benPhone };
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

  return { server, browser, advanceTime, openPhone, openChatOnTwoPhones, closePhones, stop };
}
