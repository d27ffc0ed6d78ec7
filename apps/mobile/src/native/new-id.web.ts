import type * as Phone from './new-id';

export const newId: typeof Phone.newId = () => crypto.randomUUID();
