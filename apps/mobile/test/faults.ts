import { createHash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { FaultyProxy } from './faulty-proxy';

type Dice = ReturnType<typeof seededDice>;

export function seededDice(seed: number) {
  let rolls = 0;
  const roll = () =>
    createHash('sha256').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(roll() * limit);
  return {
    below,
    chance: (probability: number) => roll() < probability,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: roll() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}

/** Applies `fate` to the next `count` frames of the given types. */
function onNextFrames(
  proxy: FaultyProxy,
  types: string[],
  count: number,
  fate = (): unknown => 'drop',
) {
  proxy.onFrame = ({ type }) => types.includes(type) && count-- > 0 && fate();
}

/** Each of these ends by itself. */
export const networkFaults: Record<string, (proxy: FaultyProxy, dice: Dice) => void> = {
  'connections cut'(proxy, dice) {
    proxy.down = true;
    proxy.cut();
    setTimeout(() => (proxy.down = false), dice.below(300));
  },
  'connections stalled': (proxy) => proxy.stall(),
  // The sender's own event would stand in for the ack, so it is lost too.
  'acks lost': (proxy, dice) =>
    onNextFrames(proxy, ['message.ack', 'message.new'], 2 + dice.below(12)),
  'events lost': (proxy, dice) =>
    onNextFrames(
      proxy,
      ['message.new', 'message.deleted', 'reaction.changed', 'read.changed'],
      1 + dice.below(10),
    ),
  'send delivered after its retry'(proxy, dice) {
    const delayMs = 100 + dice.below(400);
    onNextFrames(proxy, ['message.send'], 1, () => {
      proxy.cut();
      return pause(delayMs);
    });
  },
  'requests answered 502 or not at all'(proxy, dice) {
    const fate = dice.pick([502, 'lose the answer']);
    const start = dice.pick(['', 'POST /media']);
    let count = 1 + dice.below(12);
    proxy.onRequest = (line) => line.startsWith(start) && count-- > 0 && fate;
  },
};
