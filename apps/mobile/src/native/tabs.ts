import type { Tabs } from './ports';

const lastInLine = new Map<string, Promise<unknown>>();

export const tabs: Tabs = {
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
