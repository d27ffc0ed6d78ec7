import { Linking, Platform } from 'react-native';
import { readInbox } from './phone/inbox';
import { readShareIntents } from './phone/share-intents';
import type { Unsubscribe } from './ports';
import type { IncomingShare } from './shared-content';
import { foreground } from './signals';

/** All that other apps have shared into this one, and that has not been removed, oldest first. */
export const readShares = (): Promise<IncomingShare[]> =>
  Platform.OS === 'ios' ? readInbox() : readShareIntents();

/** Calls `listener` whenever another share may have come. */
export function onPossibleShare(listener: () => void): Unsubscribe {
  const opening = Linking.addEventListener('url', listener);
  const unsubscribe = foreground.subscribe((inFront) => inFront && listener());
  return () => {
    opening.remove();
    unsubscribe();
  };
}
