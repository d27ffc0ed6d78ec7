import { setTimeout as sleep } from 'node:timers/promises';
import { answerTo, sendFrame } from '../chatting';
import { at } from './cluster';

/**
 * A client as behind a load balancer: it sends without pause, repeats what was not acked, goes to
 * the next server when its socket closes, and catches up only then or on seeing a gap.
 */
export function startRoamer(user, chatId: string, servers) {
  const acks = [];
  const known = new Map();
  let cursor = 0;
  let unacked, socket;
  let isSending = true;
  let isRunning = true;

  async function catchUp(client) {
    const page = await client.call('listChanges', {
      params: { id: chatId },
      query: { after: cursor },
    });
    for (const message of page.messages) known.set(message.id, message);
    cursor = Math.max(cursor, page.cursor);
    if (page.has_more) await catchUp(client);
  }

  async function visit(client) {
    const current = (socket = await client.connect());
    let caughtUp = catchUp(client).catch(current.close);
    current.ws.on('message', (data) => {
      const { type, stamp, message } = JSON.parse(String(data));
      if (type !== 'message.new') return;
      caughtUp = caughtUp
        .then(() => {
          known.set(message.id, message);
          if (stamp === cursor + 1) cursor = stamp;
          else if (stamp > cursor) return catchUp(client);
        })
        .catch(current.close);
    });

    while (isRunning && (isSending || unacked)) {
      unacked ??= sendFrame(chatId);
      const answer = await answerTo(current, unacked);
      if (answer.type !== 'message.ack') return current.close();
      acks.push(answer);
      unacked = undefined;
    }
    await (isRunning ? current.closed : current.close());
  }

  const roaming = (async () => {
    for (let turn = 0; isRunning; turn++) {
      await visit(at(servers[turn % servers.length], user)).catch(() => {});
      await sleep(20);
    }
  })();

  return {
    user,
    acks,
    known,
    stopSending: () => void (isSending = false),
    isSettled: () => !unacked,
    async stop() {
      isRunning = false;
      await socket?.close();
      await roaming;
    },
  };
}
