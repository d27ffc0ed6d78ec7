import { listen } from './browser/listen';
import { never, pageLeft } from './browser/page-life';
import type * as Phone from './tabs';

const channel = new BroadcastChannel('private-group-chat');

const failOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => signal.addEventListener('abort', reject));

export const tabs: typeof Phone.tabs = {
  /** A page that is left gives up the lock, or its place in the line. */
  async exclusively(lockName, work) {
    if (pageLeft.aborted) return never();
    const turn = new AbortController();
    const { signal } = turn;
    const stopListening = listen(pageLeft, { abort: () => turn.abort() });
    try {
      return await navigator.locks.request(lockName, { signal }, () => {
        signal.throwIfAborted();
        return Promise.race([work(), failOnAbort(signal)]);
      });
    } catch (error) {
      if (signal.aborted) return never();
      throw error;
    } finally {
      stopListening();
    }
  },
  broadcast: (message) => channel.postMessage(message),
  subscribe: (listener) =>
    listen(channel, { message: (event: MessageEvent<string>) => listener(event.data) }),
};
