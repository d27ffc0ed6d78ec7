import { PRODUCT_NAME, type Plan } from '@pgc/shared';
import { createEvent } from 'ics';

/** The library escapes line feeds, but lets a lone carriage return and other controls through. */
const plain = (text: string) => text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, ' ');

/** A plan as an iCalendar file. Its id and revision let a calendar replace an earlier copy. */
export function toCalendarEvent(plan: Plan): string {
  const { value, error } = createEvent({
    productId: PRODUCT_NAME,
    uid: plan.id,
    sequence: plan.revision,
    title: plan.title,
    start: Date.parse(plan.starts_at),
    ...(plan.ends_at ? { end: Date.parse(plan.ends_at) } : { duration: { hours: 1 } }),
    ...(plan.location && { location: plain(plan.location) }),
    ...(plan.note && { description: plain(plan.note) }),
  });
  if (!value) throw new Error("This plan couldn't be put in a calendar", { cause: error });
  return value;
}
