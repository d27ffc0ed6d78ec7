import { differenceInCalendarDays, isSameYear } from 'date-fns';

export const countOf = (count: number, noun: string, plural = `${noun}s`) =>
  `${count.toLocaleString()} ${count === 1 ? noun : plural}`;

const rightToLeft = /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Keeps a right-to-left name from reordering the sentence that it is put in. */
export const isolate = (name: string) => (rightToLeft.test(name) ? `\u2068${name}\u2069` : name);

/** When something happened, as short as a list row needs: a time, a weekday or a date. */
export function shortTime(instant: string, now = new Date()): string {
  const then = new Date(instant);
  const daysAgo = differenceInCalendarDays(now, then);
  if (daysAgo === 0) return then.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return then.toLocaleDateString([], { weekday: 'short' });
  const year = isSameYear(then, now) ? undefined : 'numeric';
  return then.toLocaleDateString([], { day: 'numeric', month: 'short', year });
}
