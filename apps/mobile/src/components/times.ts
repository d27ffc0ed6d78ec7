import { differenceInCalendarDays, isSameYear } from 'date-fns';

/** Making a formatter is slow, so one is kept until the device moves to another time zone. */
function formatter(options: Intl.DateTimeFormatOptions) {
  const byOffset: Record<number, Intl.DateTimeFormat> = {};
  return (instant: string) => {
    const made = (byOffset[new Date().getTimezoneOffset()] ??= new Intl.DateTimeFormat(
      [],
      options,
    ));
    return made.format(new Date(instant));
  };
}

/** Names the year only when it is not this one. */
function dateFormatter(options: Intl.DateTimeFormatOptions) {
  const thisYear = formatter(options);
  const anyYear = formatter({ ...options, year: 'numeric' });
  return (instant: string, now: number) => (isSameYear(instant, now) ? thisYear : anyYear)(instant);
}

export const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
export const monthAndYear = formatter({ month: 'long', year: 'numeric' });
const weekday = formatter({ weekday: 'short' });
const date = dateFormatter({ day: 'numeric', month: 'short' });
const weekdayAndDate = dateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });

/** Here and below, `now` comes from `useNow`, so that the words follow the clock. */
export const dayName = (instant: string, now: number) =>
  ['Tomorrow', 'Today', 'Yesterday'][differenceInCalendarDays(now, instant) + 1] ??
  weekdayAndDate(instant, now);

export const dayAndTime = (instant: string, now: number) =>
  `${dayName(instant, now)}, ${clockTime(instant)}`;

/** When something happened, as short as a list row needs: a time, a weekday or a date. */
export function shortTime(instant: string, now: number): string {
  const days = differenceInCalendarDays(now, instant);
  if (days === 0) return clockTime(instant);
  if (days === 1) return dayName(instant, now);
  return days > 1 && days < 7 ? weekday(instant) : date(instant, now);
}
