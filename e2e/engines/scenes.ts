import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { newChat } from '../../apps/api/test/chatting';
import { startServer, type TestServer } from '../../apps/api/test/harness';
import { temporary } from '../../apps/api/test/temporary';
import { startShapedLink } from '../../apps/mobile/test/shaped-link';
import type { Driver } from './driver';
import { stepsFor } from './steps';

export type Scene = Awaited<ReturnType<ReturnType<typeof scenesIn>>>;

/** One server and browser for a test file. Each scene has an origin, and so storage, of its own. */
export function scenesIn(engine: string, startBrowser: () => Promise<Driver>) {
  let server: TestServer;
  let driver: Driver;
  beforeAll(async () => {
    await Promise.all([
      startServer({ LINK_PREVIEW_ALLOW: '127.0.0.1' }).then((started) => (server = started)),
      startBrowser().then((started) => (driver = started)),
    ]);
  });
  afterAll(async () => void (await Promise.all([driver?.stop(), server?.stop()])));

  return async function newScene() {
    const chat = await newChat(server);
    const link = await temporary(startShapedLink(server.url));
    const page = stepsFor(driver, link.url, engine);
    onTestFinished(async ({ task }) => {
      if (task.result.state === 'fail') await page.look(`failed-${task.name.slice(0, 20)}`);
    });
    /** Each message's text, and the names of its files. */
    const received = async () =>
      (await chat.ben.history()).map(({ body, attachments }) =>
        [body, ...attachments.map(({ name }) => name)].join(' ').trim(),
      );
    return { ...chat, server, link, page, received };
  };
}
