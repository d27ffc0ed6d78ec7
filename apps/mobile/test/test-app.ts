import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { newChat } from '../../api/test/chatting';
import { startServer, type TestServer, type TestUser } from '../../api/test/harness';
import { createClient } from '../src/client/create-client';
import { isUnsent } from '../src/outbox/jobs';
import { bubblesBelow } from '../src/outbox/queue';
import { defaultTimings, type Timings } from '../src/ws/timings';
import { startProxy } from './faulty-proxy';
import { newHardware, type Hardware } from './node-device';

/** Waits are short. Deadlines keep their length, so that a slow machine does not miss them. */
const QUICK = {
  ...defaultTimings,
  firstRetryMs: 10,
  longestRetryMs: 150,
  attemptsSpanMs: 400,
  undoMs: 20,
  gapGraceMs: 20,
  cacheSaveMs: 20,
};

export const until = (condition: () => unknown) => expect.poll(condition).toBeTruthy();
export const bodiesOf = (messages) => messages.map(({ body }) => body);

/** A promise to hold something back with, until `open` is called. */
export function newGate() {
  let open: () => void;
  const passed = new Promise<undefined>((resolve) => (open = () => resolve(undefined)));
  return { passed, open };
}

/** A conversation's whole history, straight from the server. */
export async function storedMessages(user: TestUser, id: string) {
  const messages = [];
  for (let more = true; more;) {
    const page = await user.call('listMessages', {
      params: { id },
      query: { before: messages[0]?.seq },
    });
    messages.unshift(...page.messages);
    more = page.has_more;
  }
  return messages;
}

async function openTab(hardware: Hardware, serverUrl: string, timings: Timings) {
  let powerOff: () => void;
  const tab = {
    client: null as ReturnType<typeof createClient>,
    session: () => tab.client.session.getState(),
    get account() {
      return tab.session().account;
    },
    /** With `readsChats`, cached messages are read at once, as if each chat had been opened. */
    async launch({ readsChats = true } = {}) {
      const run = hardware.boot();
      powerOff = run.powerOff;
      tab.client = createClient(run.device, serverUrl, timings);
      await tab.client.start();
      const chats = readsChats ? tab.account?.chats : undefined;
      const ids = Object.keys(chats?.list.getState().byId ?? {});
      await Promise.all(ids.map((id) => chats.chat(id).restore()));
    },
    /** The app gets no chance to save anything. Stopping it afterwards only ends its timers. */
    kill() {
      powerOff();
      void tab.client.stop();
    },
    restart() {
      tab.kill();
      return tab.launch();
    },
    pick: (files: Record<string, Uint8Array>) =>
      Promise.all(Object.entries(files).map(([name, bytes]) => hardware.pick(bytes, name))),
    /** Resolves once the files are prepared. Their uploads may be at any stage. */
    async compose(id: string, text: string, files: Record<string, Uint8Array> = {}) {
      const { drafts } = tab.account;
      await drafts.addFiles(id, await tab.pick(files));
      await until(() => drafts.get(id).files.every((file) => !file.unprepared));
      await drafts.update(id, { text });
    },
    async send(id: string, text: string, files?: Record<string, Uint8Array>) {
      await tab.compose(id, text, files);
      const stored = tab.account.drafts.send(id);
      const [entry] = tab.account.outbox.state.getState().staged;
      await stored;
      return entry;
    },
    entries: () => tab.account.outbox.state.getState().jobs,
    unsent: () => tab.entries().filter(isUnsent),
    drained: () => expect.poll(tab.entries).toEqual([]),
    summary: (id: string) => tab.account.chats.list.getState().byId[id],
    window(id: string) {
      const { browsed, latest } = tab.account.chats.chat(id).history.getState();
      return browsed ?? latest;
    },
    messages: (id: string) => tab.window(id)?.messages ?? [],
    /** The text of every bubble that the chat screen would draw. */
    bubbles(id: string) {
      const { jobs, staged } = tab.account.outbox.state.getState();
      const own = [...jobs, ...staged].filter(
        (job) => job.kind === 'message' && job.conversation_id === id,
      );
      return bodiesOf([
        ...tab.messages(id),
        ...bubblesBelow(tab.window(id), own, tab.account.userId),
      ]);
    },
  };
  await tab.launch();
  onTestFinished(tab.kill);
  return tab;
}

export type TestApp = Awaited<ReturnType<typeof signedInApp>>;

/** The app's real logic on a device of its own, reaching the server through a faulty proxy. */
export async function signedInApp(
  serverUrl: string,
  user: TestUser,
  slower: Partial<Timings> = {},
) {
  vi.spyOn(console, 'debug').mockImplementation(() => {});
  const [hardware, proxy] = await Promise.all([newHardware(), startProxy(serverUrl)]);
  onTestFinished(async () => {
    proxy.stop();
    await hardware.remove();
  });
  const newTab = () => openTab(hardware, proxy.url, { ...QUICK, ...slower });
  const app = Object.assign(await newTab(), {
    hardware,
    proxy,
    newTab,
    storedText: () => JSON.stringify([...hardware.values]),
    storedFiles: async (part = '') =>
      (await hardware.files.list('.')).filter(({ key }) => key.includes(part)),
    async signIn({ email, password }: TestUser) {
      await app.client.signIn({ email, password });
      await until(() => app.account.socket.isOnline() && app.account.chats.list.getState().loaded);
      const { list, chat } = app.account.chats;
      await until(() => !Object.keys(list.getState().byId).some((id) => chat(id).isBehind()));
      await app.account.push.catchUp();
    },
    goOffline() {
      proxy.down = true;
      proxy.cut();
      hardware.online.set(false);
    },
    goOnline() {
      proxy.down = false;
      hardware.online.set(true);
    },
  });
  await app.signIn(user);
  return app;
}

/** Starts one server for the calling test file. Each scene is a new group, with Ann in the app. */
export function scenesOnOneServer(env = {}) {
  let server: TestServer;
  beforeAll(async () => void (server = await startServer(env)));
  afterAll(() => server.stop());

  return async function newScene(timings?: Partial<Timings>) {
    const chat = await newChat(server);
    const app = await signedInApp(server.url, chat.ann, timings);
    const stored = (id = chat.chatId) => storedMessages(chat.ann, id);
    return { ...chat, server, app, proxy: app.proxy, stored };
  };
}
