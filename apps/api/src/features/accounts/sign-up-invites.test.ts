import { DAY } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, newFamily, statuses } from '../../../test/family';
import { clientOf, signUpForm, startServer } from '../../../test/harness';
import { readSettings } from '../../platform/settings/settings';

const printed = [];
let server;
beforeAll(async () => {
  server = await startServer({ SIGN_UP: 'invite' }, { print: (line) => printed.push(line) });
});
afterAll(() => server.stop());

async function signUp(invite_code, changes = {}) {
  const form = { ...signUpForm(), invite_code, ...changes };
  const { status, body } = await server.attempt('signUp', { body: form });
  const mail = (await server.mails()).find(({ to }) => to === form.email);
  return {
    outcome: body?.error.code ?? status,
    mail,
    verify: () => server.attempt('verifyEmail', { body: { token: mail.token } }),
    signIn: async () => clientOf(server.url, (await server.call('signIn', { body: form })).token),
  };
}

test.each([
  [{}, 'open'],
  [{ HOST: '0.0.0.0' }, 'invite'],
  [{ PUBLIC_URL: 'https://chat.example.org' }, 'invite'],
  [{ TLS_PROXY: '127.0.0.1' }, 'invite'],
  [{ PUBLIC_URL: 'https://chat.example.org', SIGN_UP: 'open' }, 'open'],
])('with %o, SIGN_UP is %s', (env, mode) => {
  expect(readSettings(env).signUp).toBe(mode);
});

test('a server with no account prints a link that admits one, and then no more links', async () => {
  const code = printed[0].match(/\/invite\?code=(\w+)/)[1];
  expect((await (await signUp(code)).verify()).status).toBe(204);
  expect((await signUp(code)).outcome).toBe('invite_required');
  printed.length = 0;
  await server.restart();
  expect(printed).toEqual([]);
});

test('a missing, wrong, revoked or expired code is refused, and no mail goes', async () => {
  const { ann, invite } = await newFamily(server);
  const expired = await invite();
  server.clock.advance(8 * DAY);
  const revoked = await invite();
  await ann.call('revokeInvite', at(revoked));
  for (const code of [undefined, '', 'x', 'AAAAAAAA', revoked.code, expired.code])
    expect(await signUp(code)).toMatchObject({ outcome: 'invite_required', mail: undefined });
});

test('a code admits no more accounts than it has uses, and each can still join with it', async () => {
  const { code } = await (await newFamily(server)).invite({ max_uses: 2 });
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const [first, ...others] = await Promise.all([1, 2, 3, 4].map(() => signUp(typed)));
  await first.verify();
  expect(await statuses(others.map(({ verify }) => verify()))).toEqual([204, 403, 403]);
  expect((await signUp(code)).outcome).toBe('invite_required');
  const second = await Promise.any(others.map(({ signIn }) => signIn()));
  for (const user of [await first.signIn(), second])
    expect((await user.call('joinGroup', { body: { code } })).state).toBe('active');
});

test("the 18th birthday goes by the person's own calendar", async () => {
  server.clock.advance(Date.parse('2090-06-15T05:00:00Z') - server.clock.now().getTime());
  const { code } = await (await newFamily(server)).invite();
  const outcomeAt = async (utc_offset_minutes) =>
    (await signUp(code, { birth_date: '2072-06-15', utc_offset_minutes })).outcome;
  expect([await outcomeAt(-7 * 60), await outcomeAt(60)]).toEqual(['under_age', 202]);
});
