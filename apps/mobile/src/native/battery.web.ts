import type * as Phone from './battery';

export const battery: typeof Phone.battery = {
  restrictsApp: () => Promise.resolve(false),
  openSettings: () => Promise.resolve(),
};
