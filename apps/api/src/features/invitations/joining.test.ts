import { DAY } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countTo, inChat } from '../../../test/chatting';
import {
  allPages,
  at,
  changeOf,
  newFamily,
  quickUser,
  statuses,
  uploadPhoto,
} from '../../../test/family';
import { startServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const join = (user, { code }) => user.attempt('joinGroup', { body: { code } });
const outcome = async (user, invite) => {
  const { body } = await join(user, invite);
  return body.state ?? body.error.code;
};

test('a code previews the group, is taken as people type it, and opens the history', async () => {
  const { ann, params, chatId, invite } = await newFamily(server);
  await ann.call('updateGroup', { params, body: { photo_id: (await uploadPhoto(ann)).id } });
  await (await inChat(ann, chatId)).say('Before you came');
  const { code, link, max_uses } = await invite();
  expect(code).toMatch(/^[^01ILO]{8}$/);
  expect([link, max_uses]).toEqual([`${server.url}/join?code=${code}`, 50]);

  const eve = await inChat(await quickUser(server), chatId);
  const typed = { code: ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n` };
  expect(await eve.call('previewInvite', { body: typed })).toEqual({
    group_id: params.id,
    name: 'Family',
    photo_data_url: expect.stringMatching(/^data:image\/jpeg;base64,/),
    member_count: 4,
    needs_approval: false,
    state: null,
  });
  expect((await join(eve, typed)).body).toEqual({ group_id: params.id, state: 'active' });
  await eve.socket.next(changeOf('conversations'));
  expect(await eve.history()).toMatchObject([{ body: 'Before you came' }]);
  expect((await eve.summary()).unread_count).toBe(0);
});

test('a code ends after 7 days, when used up or when revoked', async () => {
  const { ann, params, invite } = await newFamily(server);
  const [eve, fay] = [await quickUser(server), await quickUser(server)];
  const [lasting, single, revoked] = [
    await invite(),
    await invite({ max_uses: 1 }),
    await invite(),
  ];
  await ann.call('revokeInvite', at(revoked));
  await join(fay, single);
  expect(await outcome(eve, revoked)).toBe('not_found');
  expect(await outcome(eve, single)).toBe('invite_used_up');
  server.clock.advance(6 * DAY);
  expect(await allPages(ann, 'listMyInvites')).toEqual([lasting]);
  server.clock.advance(DAY);
  expect(await outcome(eve, lasting)).toBe('invite_expired');
  expect(await allPages(ann, 'listGroupInvites', { params })).toEqual([]);
  await expect(invite({ expires_at: '2001-01-01T00:00:00Z' })).rejects.toMatchObject({
    field: 'expires_at',
  });
});

test('joining twice uses nothing up', async () => {
  const { ann, invite } = await newFamily(server);
  const [eve, fay, code] = [
    await quickUser(server),
    await quickUser(server),
    await invite({ max_uses: 2 }),
  ];
  expect(await statuses([eve, eve, eve, ann].map((user) => join(user, code)))).toEqual(
    Array(4).fill(200),
  );
  expect([await outcome(fay, code), await outcome(fay, code)]).toEqual(['active', 'active']);
});

test('of eight people racing for the last use of a code, one gets in', async () => {
  const { ann, params, invite } = await newFamily(server);
  const racers = await Promise.all(countTo(8).map(() => quickUser(server)));
  const code = await invite({ max_uses: 1 });
  expect(await statuses(racers.map((user) => join(user, code)))).toEqual([
    200,
    ...Array(7).fill(410),
  ]);
  expect((await ann.call('getGroup', { params })).member_count).toBe(5);
});

test.each([true, false])('in request mode an admin decides (approve: %s)', async (approve) => {
  const { ann, ben, cat, params, seat, invite } = await newFamily(server);
  await ann.call('updateGroup', { params, body: { join_mode: 'request' } });
  const eve = await quickUser(server, 'Eve');
  expect(await outcome(eve, await invite())).toBe('requested');
  expect(await allPages(eve, 'listMyRequests')).toMatchObject([{ name: 'Family' }]);
  expect(await allPages(ben, 'listJoinRequests', { params })).toEqual([
    {
      id: eve.id,
      display_name: 'Eve',
      avatar_url: null,
      bio: '',
      requested_at: expect.any(String),
    },
  ]);
  expect(await allPages(ben, 'listActivity')).toMatchObject([{ kind: 'join_request' }]);
  expect(await allPages(cat, 'listActivity')).toEqual([]);
  expect((await ben.call('getGroup', { params })).request_count).toBe(1);
  expect((await cat.call('getGroup', { params })).request_count).toBe(0);

  await eve.call('registerDevice', { body: { push_token: 'local', platform: 'test' } });
  const socket = await eve.connect();
  const answer = (approve) =>
    ben.attempt('answerJoinRequest', { params: seat(eve), body: { approve } });
  expect(await statuses([answer(approve), answer(approve)])).toEqual([204, 204]);
  expect((await answer(!approve)).status).toBe(404);
  expect((await socket.next('notification')).notification).toMatchObject({
    title: 'Family',
    body: expect.stringMatching(approve ? /approved/ : /declined/),
  });
  const told = await allPages(eve, 'listActivity');
  expect(told).toMatchObject([{ kind: approve ? 'request_approved' : 'request_denied' }]);
  expect(JSON.stringify(told)).not.toContain(ben.id);
  expect(await eve.call('getStanding', { params })).toEqual({
    state: approve ? 'active' : 'denied',
  });
  await socket.next(changeOf('invitations'));
  expect((await eve.attempt('getGroup', { params })).status).toBe(approve ? 200 : 404);
  expect(await allPages(eve, 'listMyRequests')).toEqual([]);
  expect(await allPages(ann, 'listActivity')).toEqual([]);
});

test('a removed member loses their codes and needs approval, however often they ask', async () => {
  const { ann, ben, params, seat, invite } = await newFamily(server);
  const [own, general] = [await invite({}, ben), await invite()];
  await ann.call('removeMember', { params: seat(ben) });
  expect(await outcome(await quickUser(server), own)).toBe('not_found');

  expect(await outcome(ben, general)).toBe('requested');
  await ben.call('withdrawRequest', { params });
  expect(await outcome(ben, general)).toBe('requested');
  await ann.call('answerJoinRequest', { params: seat(ben), body: { approve: false } });
  expect(await outcome(ben, general)).toBe('requested');
  await ann.call('answerJoinRequest', { params: seat(ben), body: { approve: true } });
  expect((await ben.call('getGroup', { params })).role).toBe('member');

  await ben.call('leaveGroup', { params });
  expect(await outcome(ben, general)).toBe('active');
});

test('a denied applicant needs approval in any mode, and no request uses a code up', async () => {
  const { ann, cat, params, seat, invite } = await newFamily(server);
  const setMode = (join_mode) => ann.call('updateGroup', { params, body: { join_mode } });
  const answer = (user, approve) =>
    ann.call('answerJoinRequest', { params: seat(user), body: { approve } });
  const [eve, fay, single] = [
    await quickUser(server),
    await quickUser(server),
    await invite({ max_uses: 1 }),
  ];
  await setMode('request');
  await join(eve, single);
  await answer(eve, false);
  expect(await cat.call('lookUpPeople', { body: { ids: [eve.id] } })).toEqual({ people: [] });

  await setMode('invite');
  for (let round = 0; round < 2; round++) {
    expect(await outcome(eve, single)).toBe('requested');
    expect(await outcome(fay, single)).toBe('invite_used_up');
    await eve.call('withdrawRequest', { params });
  }

  await setMode('request');
  expect(await outcome(fay, single)).toBe('requested');
  await setMode('invite');
  expect(await outcome(fay, single)).toBe('active');
  expect(await outcome(eve, single)).toBe('invite_used_up');

  const general = await invite();
  await join(eve, general);
  await answer(eve, true);
  await eve.call('leaveGroup', { params });
  expect(await outcome(eve, general)).toBe('active');
  expect(await allPages(ann, 'listMyInvites')).toMatchObject([{ uses: 2 }]);
});

test('before signing in, a working code gives the name of its group and no more', async () => {
  const { invite } = await newFamily(server);
  const { code } = await invite({ max_uses: 1 });
  expect(await server.call('inspectInvite', { body: { code } })).toEqual({ group_name: 'Family' });
  await join(await quickUser(server), { code });
  expect((await server.attempt('inspectInvite', { body: { code } })).status).toBe(410);
});

test('guessing codes is rate-limited, with or without an account', async () => {
  const strict = await startServer({ RATE_LIMIT_FACTOR: '1' });
  const user = await quickUser(strict);
  const answers = await statuses(countTo(70).map(() => join(user, { code: 'AAAAAAAA' })));
  const inspect = () => strict.attempt('inspectInvite', { body: { code: 'AAAAAAAA' } });
  const anonymous = await statuses(countTo(70).map(inspect));
  await strict.stop();
  expect(new Set(anonymous)).toEqual(new Set([404, 429]));
  expect(new Set(answers)).toEqual(new Set([404, 429]));
});
