import type * as Phone from './languages';

/** A browser sends the header by itself. */
export const acceptLanguage: typeof Phone.acceptLanguage = undefined;
