import type { Unsubscribe } from '../ports';

export function listen(
  target: EventTarget,
  handlers: Record<string, (event: never) => void>,
): Unsubscribe {
  const listening = new AbortController();
  for (const [type, handler] of Object.entries(handlers)) {
    target.addEventListener(type, handler as EventListener, { signal: listening.signal });
  }
  return () => listening.abort();
}
