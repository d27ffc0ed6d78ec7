import { SECOND } from '@pgc/shared';
import { useCallback, useSyncExternalStore } from 'react';

/** Whether an instant lies behind us. It looks at the clock, since a sleeping phone stops timers. */
export function useHasPassed(instant: string | null): boolean {
  const deadline = instant ? Date.parse(instant) : Infinity;
  const subscribe = useCallback(
    (notify: () => void) => {
      const isAhead = deadline < Infinity && deadline >= Date.now() - SECOND;
      const timer = isAhead ? setInterval(notify, SECOND) : undefined;
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => Date.now() > deadline);
}
