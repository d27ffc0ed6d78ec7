import { Target } from '@pgc/shared';
import type { Unsubscribe } from './ports';

/** Reads the target that a notification carries as JSON text. */
export function parseTarget(text: unknown): Target | null {
  try {
    return Target.parse(JSON.parse(String(text)));
  } catch {
    return null;
  }
}

/** Holds a tap until someone listens, since it can come before the navigator is ready. */
export function createTapRelay() {
  const listeners = new Set<(target: Target) => void>();
  let waiting: Target | null = null;

  function flush() {
    const target = waiting;
    if (!target || listeners.size === 0) return;
    waiting = null;
    listeners.forEach((listener) => listener(target));
  }

  return {
    tapped: (targetText: unknown) => {
      waiting = parseTarget(targetText);
      flush();
    },
    onTap: (listener: (target: Target) => void): Unsubscribe => {
      listeners.add(listener);
      flush();
      return () => listeners.delete(listener);
    },
  };
}
