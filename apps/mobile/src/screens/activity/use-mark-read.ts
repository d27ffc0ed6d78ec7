import { endpoints, type Target } from '@pgc/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, useConnection, useEndpoint, useInForeground } from '../../store';

/**
 * While a screen is looked at, clears on every device the notifications about what it shows. `id`
 * is the item's, or its group's for a list. `newestId` changes when the screen shows something new.
 */
export function useMarkRead(
  kind: Exclude<Target['kind'], 'message'>,
  id: string,
  newestId?: string,
) {
  const { api } = useAccount();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const { offline } = useConnection();
  const unseen = useEndpoint(endpoints.countUnseenActivity).data?.count ?? 0;
  // Activity counts everything but new posts.
  const isDue = focused && inForeground && !offline && (kind === 'post' || unseen > 0);

  useEffect(() => {
    // After a failure the next visit or connection tries again.
    if (isDue)
      api.call(endpoints.markNotificationsRead, { body: { kind, id } }).catch(() => undefined);
  }, [api, isDue, kind, id, newestId, unseen]);
}
