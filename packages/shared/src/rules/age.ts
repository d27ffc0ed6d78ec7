import { limits, MINUTE } from '../limits';

export const UNDER_AGE_MESSAGE = `You must be ${limits.adultAge} or older`;

/**
 * `birthDate` is YYYY-MM-DD. Comparing dates as text puts a 29 February birthday between
 * 28 February and 1 March in years that lack it.
 */
export function isAdult(birthDate: string, now: Date, utcOffsetMinutes = 0): boolean {
  const local = new Date(now.getTime() + utcOffsetMinutes * MINUTE);
  const year = Number(birthDate.slice(0, 4)) + limits.adultAge;
  if (year !== local.getUTCFullYear()) return year < local.getUTCFullYear();
  return birthDate.slice(5) <= local.toISOString().slice(5, 10);
}
