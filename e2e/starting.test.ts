import { expect, test } from 'vitest';
import { newChat } from '../apps/api/test/chatting';
import { at } from '../apps/api/test/family';
import { storedByFirstRelease } from '../apps/mobile/test/first-release';
import {
  accessibilityFaults,
  appForTests,
  button,
  chatPath,
  field,
  layoutFaults,
  press,
  screenshot,
  see,
  seeNo,
  settled,
  storedText,
} from './support';

const app = appForTests();

test('what 0.1.0 stored in a browser opens, and is sent', async () => {
  const chat = await newChat(app.server);
  const page = await app.openPhone({ user: chat.ann, path: '/health' });
  await page.evaluate(
    async ({ values, files }) => {
      const fill = (name, storeName, entries, toValue) =>
        new Promise((resolve) => {
          const opening = indexedDB.open(name, 1);
          opening.onupgradeneeded = () => {
            const store = opening.result.createObjectStore(storeName);
            for (const key in entries) store.put(toValue(entries[key]), key);
          };
          opening.onsuccess = () => resolve(opening.result.close());
        });
      const toBlob = (text) => new Blob([Uint8Array.from(atob(text), (c) => c.charCodeAt(0))]);
      await fill('private-group-chat', 'entries', values, String);
      await fill('private-group-chat-files', 'files', files, toBlob);
    },
    await storedByFirstRelease(chat, app.server.url),
  );
  await page.goto(chatPath(chat.group));
  await expect.poll(() => field(page, 'Message').inputValue()).toBe('Draft');
  await press(page, 'Send');
  await expect
    .poll(chat.ben.history)
    .toMatchObject([
      { body: 'What do we need?' },
      { body: 'Pending, @Ben', attachments: [{ name: 'view.jpg' }] },
      { body: 'Draft', attachments: [{ name: 'lake.jpg' }, { name: 'notes.txt' }] },
    ]);
});

test('a start that is held up says so and then finishes, with one hint for an iPhone', async () => {
  const hint = 'Put this app on your Home Screen';
  const page = await app.openPhone({ user: (await newChat(app.server)).ann, path: '/health' });
  const stuckTab = await page.context().newPage();
  await stuckTab.goto('/health');
  await stuckTab.evaluate(
    () =>
      new Promise((held) => navigator.locks.request('session', () => new Promise(() => held(0)))),
  );
  await page.addInitScript('delete window.Notification; navigator.standalone = false');
  await page.goto('/');
  await see(page, 'This is taking longer than usual');
  await screenshot(page, 'starting-late');
  await stuckTab.close();

  await see(page, hint);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await screenshot(page, `home-screen-hint-${colorScheme}`);
  }
  expect([...(await accessibilityFaults(page)), ...(await layoutFaults(page))]).toEqual([]);
  await press(page, 'Got it');
  await expect.poll(() => storedText(page)).toMatch(/homeScreenHintSeen\W+true/);
  await page.reload();
  await see(page, 'Family');
  await seeNo(page, hint);
});

test('"Open in app" is offered only where the host has a phone app', async () => {
  const { ann, group } = await newChat(app.server);
  const { code } = await ann.call('createInvite', at(group, {}));
  const page = await app.openPhone({ path: '/health' });
  await Promise.all([page.waitForResponse('**/server'), page.goto(`/join?code=${code}`)]);
  await settled(page);
  expect(await button(page, 'Open in app').count()).toBe(0);

  await app.server.restart(() => (app.server.env.PHONE_APP = '1'));
  await page.reload();
  await button(page, 'Open in app').waitFor();
});
