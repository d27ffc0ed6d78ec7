import { expect, test } from 'vitest';
import { toCalendarEvent } from './calendar-event';
import { inBothZones } from './time-zones';

const linesOf = (plan) =>
  toCalendarEvent(plan)
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
const plan = {
  id: 'plan-1',
  revision: 2,
  title: 'Tea; cake, 旅',
  starts_at: '2090-10-29T01:30:00.000Z',
};

test("a calendar event keeps the instants, and people's text cannot add a property", () => {
  const lines = linesOf({
    ...plan,
    ends_at: '2090-10-29T03:00:00.000Z',
    location: 'Home\rATTENDEE:x',
    note: `${'🎉'.repeat(100)}\r\nEND:VEVENT`,
  });
  expect(lines).toEqual(
    expect.arrayContaining([
      'UID:plan-1',
      'SEQUENCE:2',
      'SUMMARY:Tea\\; cake\\, 旅',
      'DTSTART:20901029T013000Z',
      'DTEND:20901029T030000Z',
      'LOCATION:Home\\nATTENDEE:x',
      `DESCRIPTION:${'🎉'.repeat(100)}\\nEND:VEVENT`,
    ]),
  );
  expect(linesOf(plan)).toContain('DURATION:PT1H');
});

test('zones are named only where their clocks differ on that day', () => {
  const [winter, summer] = ['2030-01-10T10:00:00Z', '2030-07-10T10:00:00Z'];
  expect(inBothZones(summer, 'Europe/Paris', 'Europe/Berlin')).toBeNull();
  expect(inBothZones(winter, 'Europe/London', 'Africa/Accra')).toBeNull();
  expect(inBothZones(summer, 'Europe/London', 'Africa/Accra')).toEqual({
    here: expect.stringContaining('11'),
    there: expect.stringContaining('10'),
  });
  expect(inBothZones(summer, 'Europe/London', 'Mars/Olympus')).toBeNull();
});
