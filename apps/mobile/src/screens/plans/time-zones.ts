export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const clockIn = (instant: string, options: Intl.DateTimeFormatOptions) =>
  new Date(instant).toLocaleString([], {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
    ...options,
  });

/** An instant on the clocks of two zones, each with its name. Null where they read the same. */
export function inBothZones(instant: string, here: string, there: string) {
  try {
    if (clockIn(instant, { timeZone: here }) === clockIn(instant, { timeZone: there })) return null;
    const named = (timeZone: string) => clockIn(instant, { timeZone, timeZoneName: 'long' });
    return { here: named(here), there: named(there) };
  } catch {
    // An old device does not know a newly named zone.
    return null;
  }
}
