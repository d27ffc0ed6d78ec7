import type { Handover, Unsubscribe } from './ports';

// Only a browser's app lives in a page, which can be left or reloaded.
export const handover: Handover | undefined = undefined;

export const reloadPage: (() => void) | undefined = undefined;

export const postponeReload = (): Unsubscribe => () => {};
