import type { Timings } from './timings';

/**
 * A quarter of the time that connecting has been failing, so the end of a brief drop is noticed at
 * once and a long one costs few tries. A server's goodbye spreads its clients over several seconds.
 */
export function reconnectDelay(failingMs: number, afterGoodbye: boolean, timings: Timings): number {
  const { firstRetryMs, longestRetryMs } = timings;
  const least = (afterGoodbye ? 5 : 0.7) * firstRetryMs;
  const ceiling = Math.min(Math.max(failingMs / 4, least), longestRetryMs);
  return ceiling * (0.25 + 0.75 * Math.random());
}
