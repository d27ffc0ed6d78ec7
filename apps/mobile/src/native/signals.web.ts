import { listen } from './browser/listen';
import type * as Phone from './signals';

export const online: typeof Phone.online = {
  current: () => navigator.onLine,
  subscribe: (listener) =>
    listen(window, { online: () => listener(true), offline: () => listener(false) }),
};

export const foreground: typeof Phone.foreground = {
  current: () => !document.hidden,
  subscribe: (listener) => listen(document, { visibilitychange: () => listener(!document.hidden) }),
};
