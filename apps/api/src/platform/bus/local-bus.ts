import type { Bus, BusEvent } from './bus';

export function createLocalBus(): Bus {
  const listeners: ((event: BusEvent) => void)[] = [];
  return {
    publish(event) {
      for (const listener of listeners) listener(event);
    },
    subscribe: (listener) => void listeners.push(listener),
    close: () => Promise.resolve(),
  };
}
