import { endpoints, type Activity } from '@pgc/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount, useConnection, useInForeground } from '../../store';

/** The ids of the entries that are new on this visit. Showing them clears the tab's badge. */
export function useNewActivity(entries: Activity[]): string[] {
  const { api } = useAccount();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const { offline } = useConnection();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unseen = entries.filter(({ seen }) => !seen);

  const arrivals = unseen.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (focused && arrivals.length > 0) setNewIds([...newIds, ...arrivals]);
  if (!focused && newIds.length > 0) setNewIds([]);

  const through = focused && inForeground && !offline ? unseen[0]?.created_at : undefined;
  useEffect(() => {
    // After a failure the badge stays, and the next visit or connection tries again.
    if (through) api.call(endpoints.markActivitySeen, { body: { through } }).catch(() => undefined);
  }, [api, through]);
  return newIds;
}
