import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../native/ports';
import { parseJson } from '../storage/json';
import { tabChannel } from '../storage/tab-channel';

const KEY = 'preferences';

const Preferences = z.object({
  version: z.literal(1).catch(1),
  /** False only from release 0.1.0, until an account has taken it over. */
  linkPreviews: z.boolean().catch(true),
  stayConnected: z.boolean().catch(false),
  homeScreenHintSeen: z.boolean().catch(false),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the system. */
  textScale: z.number().nullable().catch(null),
});
type PreferenceChanges = Partial<Omit<z.infer<typeof Preferences>, 'version'>>;

export type DevicePreferences = ReturnType<typeof createPreferences>;
export type PreferenceStore = DevicePreferences['state'];

/** Choices that belong to this device, whoever is signed in. */
export function createPreferences({ storage, tabs }: Device) {
  const state = createStore(() => Preferences.parse({}));
  const otherTabs = tabChannel<PreferenceChanges>(tabs, KEY);

  return {
    state,
    async load() {
      const stored = Preferences.safeParse(parseJson((await storage.getMany([KEY]))[KEY]));
      if (stored.success) state.setState(stored.data);
    },
    update: (changes: PreferenceChanges) => {
      state.setState(changes);
      otherTabs.tell(changes);
      // When storage is full the choice still holds for this run.
      storage.setMany({ [KEY]: JSON.stringify(state.getState()) }).catch(() => undefined);
    },
    stop: otherTabs.listen((changes) => state.setState(changes)),
  };
}
