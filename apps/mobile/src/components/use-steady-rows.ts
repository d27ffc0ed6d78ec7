import { useState } from 'react';

/**
 * For rows with a button that takes them off their list. Each keeps its place for as long as the
 * screen is open, marked as `gone`, so that another never slides under a finger.
 */
export function useSteadyRows<Item extends { id: string }>(items: Item[]) {
  const [known, setKnown] = useState(items);
  const current = new Map(items.map((item) => [item.id, item]));
  const knownIds = new Set(known.map(({ id }) => id));
  const arrivals = items.filter(({ id }) => !knownIds.has(id));
  if (arrivals.length > 0) setKnown([...known, ...arrivals]);
  return known.map((item) => ({ ...(current.get(item.id) ?? item), gone: !current.has(item.id) }));
}
