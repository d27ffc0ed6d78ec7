import { useEffect } from 'react';
import { create } from 'zustand';
import { toast, toastError } from '../components';
import { device } from '../native/device';
import { onPossibleShare, readShares } from '../native/incoming-shares';
import type { IncomingShare, SharedContent } from '../native/shared-content';
import { useAppNavigation } from './params';

export const useWaitingShares = create<{ shares: IncomingShare[] }>(() => ({ shares: [] }));

/** A share that is on its way into a draft must not be found and offered again. */
const inTurn = (work: () => Promise<void>) => device.tabs.exclusively('incoming-shares', work);

export const contentOf = (shares: IncomingShare[]): SharedContent => ({
  text: shares.flatMap(({ text }) => text.trim() || []).join('\n'),
  files: shares.flatMap(({ files }) => files),
});

/** Ends the wait. The shares stay on the device until `keep`, if given, has stored their content. */
export async function takeShares(keep?: (content: SharedContent) => Promise<void>) {
  const { shares } = useWaitingShares.getState();
  if (shares.length === 0) return;
  useWaitingShares.setState({ shares: [] });
  await inTurn(async () => {
    // A look that was already under way has just found them again.
    useWaitingShares.setState({ shares: [] });
    await keep?.(contentOf(shares));
    for (const share of shares) await share.remove();
  });
}

/** Asks which chat is meant, whenever another app has shared something into this one. */
export function useOfferShares({ signedIn }: { signedIn: boolean }) {
  const navigation = useAppNavigation();
  const isWaiting = useWaitingShares(({ shares }) => shares.length > 0);

  useEffect(() => {
    const look = () =>
      void inTurn(async () => useWaitingShares.setState({ shares: await readShares() })).catch(
        toastError,
      );
    look();
    return onPossibleShare(look);
  }, []);

  useEffect(() => {
    if (!isWaiting) return;
    if (signedIn) navigation.navigate('ShareIn');
    else toast('Sign in to send what you shared');
  }, [isWaiting, signedIn, navigation]);
}
