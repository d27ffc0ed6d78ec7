import { createHash } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { MB, MINUTE, toQuote } from '@pgc/shared';
import { expect, onTestFinished, test } from 'vitest';
import { countTo } from '../../api/test/chatting';
import { makePdf, makePhoto } from '../../api/test/fixtures';
import { newGroup, spawnServer } from '../../api/test/harness';
import { newFolder, removeFolder } from '../../api/test/place';
import { isPending } from '../src/outbox/job';
import { toggledReaction } from '../src/sync/choice';
import { networkFaults, seededDice } from './faults';
import { otherJobs } from './faults-other-jobs';
import { bodiesOf, signedInApp, storedMessages } from './test-app';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const MESSAGES = Number(process.env.FAULT_MESSAGES ?? 300);
const FAULTS = Number(process.env.FAULT_COUNT ?? 40);

const TIMINGS = {
  heartbeatMs: 300,
  answerDeadlineMs: 800,
  requestTimeoutMs: 2000,
  uploadStallMs: 1000,
  compareMs: 2000,
  cacheSaveMs: 100,
};
/** Writing pauses at this backlog, so that faults meet traffic and not only a growing queue. */
const BACKLOG = 15;

const eventually = (read) => expect.poll(read, { timeout: 2 * MINUTE });
const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const hashAt = async (user, { url }) => hashOf((await user.request('GET', url)).body);

async function setUp() {
  const server = await spawnServer({ DATABASE_URL: undefined });
  onTestFinished(server.stop);
  const users = await Promise.all(['Ann', 'Ben', 'Cy'].map((name) => server.newUser(name)));
  const chatIds = [
    (await newGroup(...users)).conversation_id,
    (await newGroup(...users)).conversation_id,
  ];
  const calmChat = (await newGroup(users[0])).conversation_id;
  const apps = await Promise.all(users.map((user) => signedInApp(server.url, user, TIMINGS)));

  // Photos are re-encoded on the way, so their right hashes come from a trip without faults.
  const pictures = await Promise.all(
    countTo(6).map((n) => makePhoto({ width: 200 + n, height: 150, grain: 20 })),
  );
  await apps[0].send(
    calmChat,
    '',
    Object.fromEntries(pictures.map((bytes, n) => [`${n}.jpg`, bytes])),
  );
  await settle(apps);
  const [{ attachments }] = await storedMessages(users[0], calmChat);
  const photos = await Promise.all(
    pictures.map(async (bytes, n) => ({ bytes, hash: await hashAt(users[0], attachments[n]) })),
  );

  /** By text, which is unique. */
  const written = new Map();
  const failedLabels = new Set();
  for (const app of apps) {
    app.hardware.intercept = (name, proceed, [values]) => {
      const keys = name === 'setMany' ? Object.keys(values) : [];
      for (const key of keys.filter((key) => key.includes('/unsent/'))) {
        const { body, files, state, seq } = JSON.parse(values[key]);
        if (state === 'failed') failedLabels.add(body || files[0].local.name.split('-')[0]);
        if (state === 'sent' && written.has(body)) written.get(body).seq = seq;
      }
      return proceed();
    };
  }
  return { server, users, chatIds, apps, photos, written, failedLabels, dice: seededDice(SEED) };
}

async function settle(apps) {
  await eventually(async () => {
    for (const app of apps) await app.account.outbox.retryAll();
    return apps.flatMap((app) => app.entries());
  }).toEqual([]);
}

function chooseFile({ dice, photos }, label) {
  if (dice.chance(0.5)) return { name: `${label}.jpg`, ...dice.pick(photos) };
  const bytes = makePdf({ text: label, size: dice.chance(0.1) ? 5 * MB : 0 });
  return { name: `${label}.pdf`, bytes, hash: hashOf(bytes) };
}

async function compose(world, app, body) {
  const { dice, chatIds, written } = world;
  const chatId = dice.pick(chatIds);
  const fileCount = dice.chance(0.1) ? 1 + dice.below(3) : 0;
  const files = countTo(fileCount).map((n) => chooseFile(world, `${body}-${n}`));
  written.set(body, { app, chatId, body, files: files.map(({ name, hash }) => ({ name, hash })) });
  const quoted = dice.pick(app.messages(chatId));
  if (dice.chance(0.1) && quoted)
    await app.account.drafts.update(chatId, { reply: toQuote(quoted) });
  await app.compose(
    chatId,
    body,
    Object.fromEntries(files.map(({ name, bytes }) => [name, bytes])),
  );
  return chatId;
}

/** Reads, reacts or deletes. The network may refuse any of it. */
function meddle({ dice, chatIds, written }, app) {
  const { chats, choices, userId } = app.account;
  const message = dice.pick(app.messages(dice.pick(chatIds)));
  const action = dice.pick(['read', 'react', 'delete']);
  if (!message || message.deleted) return;
  if (action === 'read') chats.markRead(message.conversation_id, message.seq);
  if (action === 'react') choices.choose(toggledReaction(message, '👍', userId)).catch(() => {});
  if (action === 'delete' && message.sender_id === userId) {
    written.get(message.body).mayBeDeleted = true;
    chats.deleteMessage(message).catch(() => {});
  }
}

/** Kills the app around the moment of Send. At launch, all that it ever sent must be on show. */
async function crashWhileSending({ dice, written }, app, chatId, body) {
  void app.account.drafts.send(chatId);
  for (let turns = dice.below(6); turns > 0; turns--) await nextTurn();
  await app.restart();

  const inDraft = app.account.drafts.get(chatId).text === body;
  for (const message of written.values()) {
    if (message.app !== app || message.seq < app.messages(message.chatId)[0]?.seq) continue;
    if (message.mayBeDeleted) continue;
    const bubbles = app.bubbles(message.chatId).filter((text) => text === message.body);
    const cached = app.messages(message.chatId).map(({ seq }) => seq);
    const where = `${message.body} at ${message.seq}, killed at ${body}, with [${cached}] cached`;
    expect(bubbles, where).toHaveLength(inDraft && message.body === body ? 0 : 1);
  }
}

async function expectStoredOnceInOrder({ users, apps, written, failedLabels }, chatId) {
  const stored = await storedMessages(users[0], chatId);
  const expected = [...written.values()].filter((message) => message.chatId === chatId);
  const bySeq = expected.toSorted((a, b) => a.seq - b.seq);
  expect(stored.map(({ seq }) => seq)).toEqual(bySeq.map(({ seq }) => seq));

  for (const [index, message] of stored.entries()) {
    const { app, body, files, mayBeDeleted } = bySeq[index];
    expect(message.sender_id).toBe(app.account.userId);
    if (message.deleted && mayBeDeleted) continue;
    const arrived = message.attachments.map(async (file) => ({
      name: file.name,
      hash: await hashAt(users[1], file),
    }));
    expect({ body: message.body, files: await Promise.all(arrived) }).toEqual({ body, files });
  }
  for (const app of apps) {
    // A message that failed let those behind it pass.
    const inLine = (message) => message.app === app && !failedLabels.has(message.body);
    expect(bodiesOf(bySeq.filter(inLine))).toEqual(bodiesOf(expected.filter(inLine)));
  }
  return stored;
}

async function expectCacheToMatch(app, user, id, stored) {
  await eventually(async () => {
    const summary = await user.call('getConversation', { params: { id } });
    const count = Math.max(app.messages(id).length, 50);
    expect(app.summary(id)).toEqual(summary);
    expect(app.messages(id)).toEqual(stored.slice(-count));
    const pages = [...app.hardware.values].filter(([key]) => key.includes(`/history/${id}/`));
    const saved = pages.flatMap(([, page]) => JSON.parse(page)).sort((a, b) => a.seq - b.seq);
    expect(saved).toEqual(stored.slice(-count));
    return true;
  }).toBe(true);
}

async function expectCachesToMatch({ apps, users }, chatId, stored) {
  for (const [n, app] of apps.entries()) await expectCacheToMatch(app, users[n], chatId, stored);
}

/** Puts the server back to a copy of its data while sends are at every stage. */
async function expectRecoveryFromRewind(world) {
  const { server, users, apps, chatIds, dice } = world;
  const copy = await newFolder();
  onTestFinished(() => removeFolder(copy));
  async function copyWhileDown(from, to) {
    await server.kill();
    await removeFolder(to);
    await cp(from, to, { recursive: true, filter: (path) => !path.endsWith('.sock') });
  }
  async function sendSome(prefix) {
    for (const body of countTo(15).map((n) => prefix + n)) {
      const { name, bytes } = chooseFile(world, body);
      await dice
        .pick(apps)
        .send(dice.pick(chatIds), body, dice.chance(0.4) ? { [name]: bytes } : {});
    }
  }

  await copyWhileDown(server.env.DATA_DIR, copy);
  await server.start();
  await sendSome('lost');
  await settle(apps);
  await sendSome('caught');
  await copyWhileDown(copy, server.env.DATA_DIR);
  await sendSome('waiting');
  const unsent = bodiesOf(apps.flatMap((app) => app.unsent()));
  await server.start();
  await settle(apps);

  const bodies = [];
  for (const chatId of chatIds) {
    const stored = await storedMessages(users[0], chatId);
    await expectCachesToMatch(world, chatId, stored);
    bodies.push(...bodiesOf(stored).filter(Boolean));
  }
  expect(bodies).toEqual([...new Set(bodies)]);
  expect(bodies).toEqual(expect.arrayContaining(unsent));
  expect(bodies).not.toContain('lost1');
}

test(
  `${MESSAGES} messages, among jobs of every kind, survive ${FAULTS} faults (seed ${SEED})`,
  { timeout: 10 * MINUTE + MESSAGES * 300 },
  async () => {
    const world = await setUp();
    const { server, apps, chatIds, written, dice } = world;
    const others = await otherJobs(world);
    const common = [...Object.keys(networkFaults), 'app killed'];
    const kinds = ['server killed', ...common, ...common, ...common];
    const faults = dice.shuffle(
      countTo(MESSAGES).map((n) => n <= FAULTS && kinds[(n - 1) % kinds.length]),
    );
    let serverIsBack = Promise.resolve();

    for (const [index, fault] of faults.entries()) {
      const app = dice.pick(apps);
      const body = `m${index}`;
      await eventually(() => app.entries().filter(isPending).length).toBeLessThan(BACKLOG);
      if (dice.chance(0.12)) await others.write(app, `j${index}`);
      const chatId = await compose(world, app, body);
      if (fault === 'app killed') await crashWhileSending(world, app, chatId, body);
      await app.account.drafts.send(chatId);
      if (dice.chance(0.15)) meddle(world, dice.pick(apps));
      await pause(dice.below(8));

      networkFaults[fault]?.(app.proxy, dice);
      if (fault === 'server killed') {
        await serverIsBack;
        serverIsBack = server.kill('SIGKILL').then(server.start);
      }
    }

    await serverIsBack;
    for (const app of apps) app.proxy.heal();
    await settle(apps);
    await others.expectStoredOnceInOrder();
    for (const chatId of chatIds) {
      await expectCachesToMatch(world, chatId, await expectStoredOnceInOrder(world, chatId));
    }
    await expectRecoveryFromRewind(world);

    const messages = [...written.values()];
    expect(messages).toHaveLength(MESSAGES);
    if (process.env.FAULT_MESSAGES) {
      console.table({
        ...Object.fromEntries(
          kinds.map((kind) => [kind, faults.filter((one) => one === kind).length]),
        ),
        'other jobs': others.written.length,
        files: messages.flatMap(({ files }) => files).length,
        transmissions: apps.flatMap(({ proxy }) => proxy.sends).length,
        'failed, then retried': failedLabels.size,
      });
    }
  },
);
