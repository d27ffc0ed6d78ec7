import type { TabStorage, Unsubscribe } from './ports';

// Only a browser's app lives in a page, which can be left or reloaded.
export const tabStorage: TabStorage | undefined = undefined;

export const reloadPage: (() => void) | undefined = undefined;

export const postponeReload = (): Unsubscribe => () => {};
