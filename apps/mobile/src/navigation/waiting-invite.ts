import { device } from '../native/device';

// Stored, because signing up leads through a mail app and often ends in another tab.
const keyFor = (serverUrl: string) => `waiting-invite:v1:${serverUrl}`;

/** The code of an invite that was opened before signing in. */
export const waitingInvite = {
  keep: (serverUrl: string, code: string) => device.storage.setMany({ [keyFor(serverUrl)]: code }),
  forget: (serverUrl: string) => device.storage.removeMany([keyFor(serverUrl)]),
  async read(serverUrl: string) {
    const key = keyFor(serverUrl);
    return (await device.storage.getMany([key]))[key];
  },
};
