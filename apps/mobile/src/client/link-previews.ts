import { endpoints, type Me } from '@pgc/shared';
import type { Unsubscribe } from '../native/ports';
import type { AccountParts } from './event-handlers';
import type { DevicePreferences } from './preferences';

/** An "off" that the device still holds counts until the account has it. */
export const wantsLinkPreviews = (me: Me, onDevice: { linkPreviews: boolean }) =>
  onDevice.linkPreviews && me.link_previews !== false;

/** Release 0.1.0 kept "Link previews off" on the device. This hands it to the account. */
export function carryOverPreviewsOff(
  { api, socket, lists }: AccountParts,
  preferences: DevicePreferences,
): Unsubscribe {
  async function carryOver() {
    if (!socket.isOnline() || preferences.state.getState().linkPreviews) return;
    await api.call(endpoints.updateMe, { body: { link_previews: false } });
    await lists.catchUp();
    preferences.update({ linkPreviews: true });
  }
  // After a failure, the next connection tries again.
  return socket.state.subscribe(() => void carryOver().catch(() => undefined));
}
