import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRuns } from './drawn-rows';

const lists = fc
  .array(fc.double({ min: 0.05, max: 3, noNaN: true }), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  })
  .map((heights) => heights.map((screens, index) => ({ key: `row ${index}`, screens })));
const planFor = (rows) => planRuns(rows, ({ screens }) => screens);

test('a chat opens with its first row and a full screen drawn', () => {
  fc.assert(
    fc.property(lists, fc.option(fc.nat(), { nil: undefined }), (rows, place) => {
      const start = place && place % rows.length;
      const plan = planFor(rows);
      const [from, to] = plan.boundsOf(plan.opening(start));
      const drawn = rows.slice(from, to + 1);
      expect(drawn).toContain(rows.at(start ?? -1));
      const screens = drawn.reduce((sum, row) => sum + row.screens, 0);
      expect(screens > 0.999 || drawn.length === rows.length).toBe(true);
    }),
    { seed: 3 },
  );
});

test('wherever the view goes, one redraw covers it and asks for no other', () => {
  fc.assert(
    fc.property(lists, fc.nat(), fc.boolean(), (rows, place, followsEnd) => {
      const inView = followsEnd ? rows.length - 1 : place % rows.length;
      const plan = planFor(rows);
      const run = plan.around(plan.opening(), inView, inView, followsEnd);
      const [from, to] = plan.boundsOf(run);
      expect(from).toBeLessThanOrEqual(Math.max(0, inView - 1));
      expect(to).toBeGreaterThanOrEqual(Math.min(rows.length - 1, inView + 1));
      expect(plan.around(run, inView, inView, followsEnd)).toBe(run);
    }),
    { seed: 3, numRuns: 500 },
  );
});
