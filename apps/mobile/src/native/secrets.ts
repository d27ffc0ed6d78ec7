import * as Keychain from 'react-native-keychain';
import type { SecretStorage } from './ports';
import { storage } from './storage';

const service = 'private-group-chat.session';

// iOS keeps keychain items when an app is deleted. This mark goes with the app, so that a fresh
// install does not open signed in as whoever had the app before.
const INSTALL_MARK = 'keystore-in-use';

export const secrets: SecretStorage = {
  async read() {
    const marks = await storage.getMany([INSTALL_MARK]);
    if (!marks[INSTALL_MARK]) return null;
    const item = await Keychain.getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(secret) {
    const stored = await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error("This phone's keystore refused to hold the session");
    await storage.setMany({ [INSTALL_MARK]: '1' });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
