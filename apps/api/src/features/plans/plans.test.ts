import { HOUR } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allPages, at, newFamily } from '../../../test/family';
import { startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a plan is stored as instants, and must end after it starts', async () => {
  const { cat, params } = await newFamily(server);
  const body = {
    title: 'Picnic',
    starts_at: '2999-06-01T12:00:00+02:00',
    location: ' Park ',
    note: '',
  };
  expect(await cat.call('createPlan', { params, body })).toMatchObject({
    starts_at: '2999-06-01T10:00:00.000Z',
    ends_at: null,
    location: 'Park',
    note: null,
  });
  const backwards = { ...body, ends_at: '2999-06-01T13:00:00+05:00' };
  await expect(cat.call('createPlan', { params, body: backwards })).rejects.toMatchObject({
    field: 'ends_at',
  });
});

test('each present member counts once, with their latest answer', async () => {
  const { ann, ben, cat, dan, params } = await newFamily(server);
  const plan = await ann.call('createPlan', {
    params,
    body: { title: 'Picnic', starts_at: '2999-06-01T12:00:00Z' },
  });
  const rsvp = (user, answer) => user.call('answerPlan', at(plan, { answer }));
  await Promise.all([rsvp(ann, 'going'), rsvp(ben, 'going'), rsvp(cat, 'going'), rsvp(dan, 'no')]);
  expect(await rsvp(ben, 'maybe')).toMatchObject({
    my_answer: 'maybe',
    counts: { going: 2, maybe: 1, no: 1 },
  });
  await dan.call('leaveGroup', { params });
  expect((await ann.call('getPlan', at(plan))).counts).toEqual({ going: 2, maybe: 1, no: 0 });
});

test('plans under way are still upcoming', async () => {
  const { ann, params } = await newFamily(server);
  const inHours = (hours) => hours && new Date(Date.now() + hours * HOUR).toISOString();
  const times = {
    later: [48],
    justBegun: [-1],
    holiday: [-72, 72],
    lunch: [-3, -2],
    yesterday: [-24],
  };
  for (const [title, [start, end]] of Object.entries(times))
    await ann.call('createPlan', {
      params,
      body: { title, starts_at: inHours(start), ends_at: inHours(end) },
    });
  const titles = async (when?) =>
    (await allPages(ann, 'listPlans', { params, query: { when } })).map(({ title }) => title);
  expect(await titles()).toEqual(['holiday', 'justBegun', 'later']);
  expect(await titles('past')).toEqual(['lunch', 'yesterday']);
});

test('an edit changes the fields that it names, keeps the answers, and tells the group once', async () => {
  const { ben, cat, dan, group } = await newFamily(server);
  const form = {
    title: 'Picnic',
    starts_at: '2999-06-01T10:00:00.000Z',
    ends_at: '2999-06-01T12:00:00.000Z',
    note: 'Bring a rug',
    time_zone: 'Asia/Tokyo',
  };
  const plan = await cat.call('createPlan', at(group, form));
  await dan.call('answerPlan', at(plan, { answer: 'maybe' }));
  await dan.call('registerDevice', { body: { push_token: 'local', platform: 'test' } });
  const socket = await dan.connect();

  await cat.call('updatePlan', at(plan, { title: 'Lunch' }));
  await socket.next((frame) => frame.notification?.body === 'Cat changed a plan: Lunch');
  for (let round = 0; round < 2; round++) await ben.call('updatePlan', at(plan, { note: null }));
  await expect(cat.call('updatePlan', at(plan, { starts_at: form.ends_at }))).rejects.toMatchObject(
    { field: 'ends_at' },
  );
  expect(await cat.call('getPlan', at(plan))).toMatchObject({
    ...form,
    title: 'Lunch',
    note: null,
    revision: 2,
    answers: [{ user_id: dan.id, answer: 'maybe' }],
  });
  expect(await allPages(dan, 'listActivity')).toMatchObject([
    { kind: 'plan_changed', actor: { id: ben.id } },
    { kind: 'plan' },
  ]);
  expect(
    await cat.call('createPlan', at(group, { ...form, time_zone: 'Mars/Olympus' })),
  ).toMatchObject({ time_zone: null });
});
