import { listen } from './browser/listen';
import type * as Phone from './siblings';

const channel = new BroadcastChannel('private-group-chat');

export const siblings: typeof Phone.siblings = {
  exclusively: async (lockName, work) => await navigator.locks.request(lockName, () => work()),
  broadcast: (message) => channel.postMessage(message),
  subscribe: (listener) =>
    listen(channel, { message: (event: MessageEvent<string>) => listener(event.data) }),
};
