import type { Siblings } from './ports';

const lastInLine = new Map<string, Promise<unknown>>();

export const siblings: Siblings = {
  async exclusively(lockName, work) {
    const turn = (lastInLine.get(lockName) ?? Promise.resolve()).then(
      () => work(),
      () => work(),
    );
    lastInLine.set(lockName, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(lockName) === turn) lastInLine.delete(lockName);
    }
  },
  broadcast: () => {},
  subscribe: () => () => {},
};
