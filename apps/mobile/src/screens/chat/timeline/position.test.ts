import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movedTo, nextPosition, openingPosition } from './position';
import { toRows } from './rows';

const facts = ({ newest, read, missedSeq = 0, looking = true }) => ({
  looking,
  missedSeq,
  latest: Array.from({ length: newest }, (_, index) => ({ seq: index + 1 })),
  unreadAfter: () => (read < newest ? read : null),
});
const atEnd = nextPosition(openingPosition(false), facts({ newest: 10, read: 10 }));

test('a reader at the end follows what arrives live, and lands on what was missed', () => {
  expect(nextPosition(atEnd, facts({ newest: 11, read: 10 }))).toMatchObject({
    turn: 0,
    unreadAfter: null,
  });
  expect(nextPosition(atEnd, facts({ newest: 310, read: 10, missedSeq: 310 }))).toMatchObject({
    at: 'unread',
    unreadAfter: 10,
  });
});

test('a reader who comes back lands on what is still unread by then', () => {
  const away = nextPosition(atEnd, facts({ newest: 40, read: 10, looking: false }));
  expect(away.turn).toBe(0);
  expect(nextPosition(away, facts({ newest: 40, read: 25 })).unreadAfter).toBe(25);
  expect(nextPosition(away, facts({ newest: 40, read: 40 })).turn).toBe(0);
});

test('a reader who has scrolled back stays, and so does the divider while they read', () => {
  let position = movedTo(atEnd, 3);
  position = nextPosition(position, facts({ newest: 260, read: 10, missedSeq: 260 }));
  position = nextPosition(position, facts({ newest: 261, read: 50 }));
  expect(position).toMatchObject({ at: 3, turn: 1, unreadAfter: 10 });
});

test('no day has two dividers, however the clocks of server and phone disagree', () => {
  const property = fc.property(fc.array(fc.nat(96), { minLength: 1 }), (hours) => {
    const items = hours.map((hour) => ({
      id: '',
      created_at: new Date(2027, 0, 1, hour).toISOString(),
    }));
    const days = toRows(items, 'me').flatMap(({ startsDay, day }) => (startsDay ? day : []));
    expect(days).toEqual([...new Set(days)].sort((a, b) => a - b));
    expect(days.at(-1)).toBe(new Date(2027, 0, 1 + Math.floor(Math.max(...hours) / 24)).getTime());
  });
  fc.assert(property, { seed: 1 });
});
