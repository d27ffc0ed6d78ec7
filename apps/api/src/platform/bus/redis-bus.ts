import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type { Bus, BusEvent } from './bus';
import { createLocalBus } from './local-bus';
import type { RedisConnections } from './redis';

const CHANNEL = 'pgc:events:1';

/** Each Redis message is its server's id, then the events of one tick as JSON. */
export async function openRedisBus(
  { commands, subscriber }: RedisConnections,
  log: FastifyBaseLogger,
): Promise<Bus> {
  const local = createLocalBus();
  const serverId = randomUUID();
  const outgoing: BusEvent[] = [];

  async function flush(): Promise<void> {
    if (outgoing.length === 0) return;
    await commands.publish(CHANNEL, serverId + JSON.stringify(outgoing.splice(0))).catch(() => {
      if (commands.status === 'ready') commands.disconnect(true);
    });
  }

  function publish(event: BusEvent): void {
    if (outgoing.push(event) === 1) process.nextTick(() => void flush());
    local.publish(event);
  }

  subscriber.on('message', (_channel: string, text: string) => {
    if (text.startsWith(serverId)) return;
    try {
      for (const event of JSON.parse(text.slice(serverId.length)) as BusEvent[])
        local.publish(event);
    } catch (err) {
      log.error({ err }, 'Could not handle an event from another server');
    }
  });
  await subscriber.subscribe(CHANNEL);

  // An outage is announced at its end too, for the sockets that opened during it.
  const interrupt = () => local.publish({ kind: 'interrupted' });
  subscriber.once('close', interrupt);
  subscriber.on('ready', () => {
    subscriber.once('close', interrupt);
    subscriber.subscribe(CHANNEL).then(interrupt, () => subscriber.disconnect(true));
  });
  // The other servers missed whatever this one could not publish, perhaps a sign-out.
  commands.on('ready', () => publish({ kind: 'interrupted' }));

  return { ...local, publish, close: flush };
}
