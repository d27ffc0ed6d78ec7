import { MINUTE, SECOND } from '@pgc/shared';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { defaultTimings } from '../ws/timings';
import { afterFailure, UNTRIED, waitUntil } from './retry-policy';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const fruitless = { status: 'interrupted', message: 'No', advanced: false };
const advanced = { ...fruitless, advanced: true };
const others = [advanced, { status: 'wait', retryAfterMs: SECOND }, { status: 'unauthorized' }];

function failAndWait(tries, failure) {
  const next = afterFailure(tries, failure, defaultTimings);
  vi.advanceTimersByTime(Math.ceil(waitUntil(next.not_before, defaultTimings)));
  return next;
}

test('a job fails only at its fifth fruitless try in a row, two minutes or more after the first', () => {
  const failure = fc.oneof(fc.constant(fruitless), fc.constantFrom(fruitless, ...others));
  const property = fc.property(fc.array(failure, { minLength: 20 }), (failures) => {
    let tries = UNTRIED;
    let times = [];
    for (const next of failures) {
      if (next === fruitless) times.push(Date.now());
      if (next === advanced) times = [];
      tries = failAndWait(tries, next);
      expect(tries.state).toBe(times.length === 5 ? 'failed' : 'pending');
      if (tries.state !== 'failed') continue;
      expect(times[4] - times[0]).toBeGreaterThanOrEqual(2 * MINUTE);
      break;
    }
  });
  fc.assert(property, { seed: 1 });
});

test('twelve seconds of errors cost two attempts', () => {
  const end = Date.now() + 12 * SECOND;
  let tries = UNTRIED;
  while (Date.now() < end) tries = failAndWait(tries, fruitless);
  expect(tries).toMatchObject({ state: 'pending', attempts: 2 });
});

test('a clock that is put back does not strand a job', () => {
  const { not_before } = afterFailure(UNTRIED, fruitless, defaultTimings);
  vi.setSystemTime(Date.now() - 60 * MINUTE);
  expect(waitUntil(not_before, defaultTimings)).toBe(0);
});
