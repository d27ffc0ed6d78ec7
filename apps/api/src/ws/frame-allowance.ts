import { MINUTE } from '@pgc/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { rateLimited } from '../platform/ratelimit/rate-limiter';

/** Room for an Outbox of hundreds to flush from several devices at once. */
const FRAMES_PER_MINUTE = 2000;

/**
 * Gives a function that throws once an account has sent too many frames. Each server counts for
 * itself, because waiting on Redis for every frame would slow sends and could reorder them.
 */
export function createFrameAllowance({ settings, clock }: Context): (userId: string) => void {
  const allowed = Math.ceil(FRAMES_PER_MINUTE * settings.rateLimitFactor);
  const windows = new LRUCache<string, { used: number; endsAt: number }>({ max: 50_000 });

  return (userId) => {
    const now = clock.now().getTime();
    const window = windows.get(userId);
    if (!window || window.endsAt <= now) windows.set(userId, { used: 1, endsAt: now + MINUTE });
    else if (++window.used > allowed) throw rateLimited(window.endsAt - now);
  };
}
