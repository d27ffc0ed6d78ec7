import { MINUTE, SECOND } from '@pgc/shared';
import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// A timer set for midnight would fire late, since a sleeping device stops it. So the clock is read.
function watchClock(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const startOfMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The current minute, in milliseconds. The component is drawn again when it changes. */
export const useNow = (): number => useSyncExternalStore(watchClock, startOfMinute);

/** Whether an instant lies behind us, to the second. */
export function useHasPassed(instant: string | null): boolean {
  const deadline = instant ? Date.parse(instant) : Infinity;
  return useSyncExternalStore(watchClock, () => Date.now() > deadline);
}
