import { HOUR } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allPages, at, newFamily } from '../../../test/family';
import { startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
let ann, ben, cat, dan, params;
beforeAll(async () => {
  server = await startServer();
  ({ ann, ben, cat, dan, params } = await newFamily(server));
});
afterAll(() => server.stop());

const newPoll = (extra = {}) =>
  ann.call('createPoll', {
    params,
    body: { question: 'Where?', options: ['Sea', 'Hills', 'Home'], ...extra },
  });
const vote = (user, poll, ...places: number[]) =>
  user.call('vote', at(poll, { option_ids: places.map((place) => poll.options[place].id) }));
const column = (poll, key: string) => poll.options.map((option) => option[key]);
const inAnHour = () => new Date(server.clock.now().getTime() + HOUR).toISOString();

test('two of four voting alike make 100%, which the others see once the poll closes', async () => {
  const poll = await newPoll({ closes_at: inAnHour() });
  await vote(ben, poll, 1);
  await vote(ben, poll, 0);
  expect(column(await vote(cat, poll, 0), 'percent')).toEqual([100, 0, 0]);

  const hidden = await ann.call('getPoll', at(poll));
  expect([hidden.voter_count, ...column(hidden, 'votes'), ...column(hidden, 'percent')]).toEqual(
    Array(7).fill(null),
  );
  expect(await allPages(ann, 'listPolls', { params })).toContainEqual(hidden);

  server.clock.advance(HOUR);
  await expect(vote(dan, poll, 2)).rejects.toMatchObject({ status: 409, code: 'poll_closed' });
  expect(await dan.call('getPoll', at(poll))).toMatchObject({ closed: true, voter_count: 2 });
});

test('a poll that closes without voters shows 0%', async () => {
  const poll = await newPoll({ closes_at: inAnHour() });
  server.clock.advance(HOUR);
  expect(column(await ann.call('getPoll', at(poll)), 'percent')).toEqual([0, 0, 0]);
});

test('a refused vote leaves the earlier one standing', async () => {
  const [poll, other] = [await newPoll(), await newPoll()];
  await vote(cat, poll, 2);
  await expect(vote(cat, poll, 0, 1)).rejects.toMatchObject({ status: 400 });
  await expect(vote(cat, { ...other, id: poll.id }, 0)).rejects.toMatchObject({ status: 400 });
  expect(column(await cat.call('getPoll', at(poll)), 'chosen')).toEqual([false, false, true]);
});

test.each([
  { options: ['Only'] },
  { options: [...'abcdefghijk'] },
  { options: ['Same', ' Same '] },
  { closes_at: '2001-01-01T00:00:00Z' },
])('a poll with %o is refused', async (fault) => {
  await expect(newPoll(fault)).rejects.toMatchObject({ status: 400, field: Object.keys(fault)[0] });
});

test('simultaneous votes leave each person one choice', async () => {
  const poll = await newPoll();
  await Promise.all(
    [ann, ben, cat, dan].flatMap((user) => [0, 1, 2, 0].map((place) => vote(user, poll, place))),
  );
  const result = await ann.call('getPoll', at(poll));
  expect(result.voter_count).toBe(4);
  expect(column(result, 'votes').reduce((sum, votes) => sum + votes)).toBe(4);
});

test('with several choices, a percentage is the share of voters who chose the option', async () => {
  const ballot = fc.tuple(fc.nat(3), fc.subarray([0, 1, 2], { minLength: 1 }));
  const property = fc.asyncProperty(
    fc.array(ballot, { minLength: 1, maxLength: 6 }),
    async (ballots) => {
      let poll = await newPoll({ multiple: true });
      for (const [voter, places] of ballots)
        poll = await vote([ann, ben, cat, dan][voter], poll, ...places);
      const standing = [...new Map(ballots).values()];
      const shares = [0, 1, 2].map(
        (place) => standing.filter((places) => places.includes(place)).length / standing.length,
      );
      expect(column(poll, 'percent')).toEqual(shares.map((share) => Math.round(share * 100)));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
