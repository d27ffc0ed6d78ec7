import { listen } from './browser/listen';
import type * as Phone from './tabs';

const channel = new BroadcastChannel('private-group-chat');

export const tabs: typeof Phone.tabs = {
  exclusively: async (lockName, work) => await navigator.locks.request(lockName, () => work()),
  broadcast: (message) => channel.postMessage(message),
  subscribe: (listener) =>
    listen(channel, { message: (event: MessageEvent<string>) => listener(event.data) }),
};
