import { DAY, HOUR, MINUTE } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { statuses } from '../../../test/family';
import { signUpForm, startServer, type TestServer } from '../../../test/harness';
import { accounts, emailThrottles, pendingSignUps, sessions } from '../../db/schema';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const OTHER_PASSWORD = 'Another-Password-7!';
const signUp = (body) => server.attempt('signUp', { body });
const signIn = (body) => server.attempt('signIn', { body });
const resend = (body) => server.attempt('resendVerification', { body });
const verify = ({ token }) => server.attempt('verifyEmail', { body: { token } });
const mailsTo = async ({ email }) => (await server.mails()).filter(({ to }) => to === email);

test('an account can sign in only after its link is used, which works once', async () => {
  const form = signUpForm('Ann');
  expect((await signUp(form)).status).toBe(202);
  expect(await signIn(form)).toMatchObject({
    status: 403,
    body: { error: { code: 'unverified' } },
  });
  expect((await signIn({ ...form, password: OTHER_PASSWORD })).status).toBe(401);

  const [mail] = await mailsTo(form);
  expect(mail.text).toContain(`${server.url}/verify?token=${mail.token}`);
  await server.request('GET', `/verify?token=${mail.token}`);
  expect(await statuses([verify(mail), verify(mail)])).toEqual([204, 400]);
  expect((await signIn(form)).body.user).toMatchObject({
    display_name: 'Ann',
    email: form.email,
    birth_date: '1990-01-01',
  });
});

test.each([
  [
    { birth_date: `${new Date().getFullYear() - 17}-01-01` },
    'birth_date',
    'You must be 18 or older',
  ],
  [{ birth_date: '1990-02-30' }, 'birth_date', 'Enter a real date of birth'],
  [{ adult_confirmed: false }, 'adult_confirmed', 'Confirm that you are 18 or older'],
  [{ password: 'NoSymbolInHere123' }, 'password', 'Choose a stronger password: a symbol'],
  [{ display_name: '  ' }, 'display_name', 'Your name is required'],
])('%o is refused and leaves nothing behind', async (fault, field, message) => {
  const form = { ...signUpForm(), ...fault };
  expect(await signUp(form)).toMatchObject({ status: 400, body: { error: { field, message } } });
  expect(await mailsTo(form)).toEqual([]);
  expect((await signIn(form)).status).toBe(401);
});

test('letter case and spaces in the email, and the encoding of accents, do not matter', async () => {
  const form = { ...signUpForm(), password: 'Crème-brûlée-2024'.normalize('NFD') };
  await signUp({ ...form, email: ` ${form.email.toUpperCase()} ` });
  await verify((await mailsTo(form))[0]);
  expect((await signIn({ ...form, password: form.password.normalize('NFC') })).status).toBe(200);
});

test('a link lasts 24 hours, and a new one can be had afterwards', async () => {
  const [prompt, late] = [signUpForm(), signUpForm()];
  await Promise.all([signUp(prompt), signUp(late)]);
  server.clock.advance(DAY - MINUTE);
  expect((await verify((await mailsTo(prompt))[0])).status).toBe(204);
  server.clock.advance(MINUTE);
  await server.runJob('forget-lapsed');
  expect((await verify((await mailsTo(late))[0])).body.error.code).toBe('invalid_link');

  expect((await signIn(late)).status).toBe(403);
  await resend(late);
  expect((await verify((await mailsTo(late))[1])).status).toBe(204);
});

test('resending waits 60 seconds, for any address, and needs the password', async () => {
  const [form, unknown] = [signUpForm(), signUpForm()];
  await signUp(form);
  expect((await resend(form)).body.error).toMatchObject({
    code: 'cooldown',
    retry_after_ms: expect.any(Number),
  });
  server.clock.advance(MINUTE);
  expect(await statuses([resend(form), resend(form)])).toEqual([202, 429]);
  expect(await statuses([resend(unknown), resend(unknown)])).toEqual([202, 429]);
  server.clock.advance(MINUTE);
  expect((await resend({ ...form, password: OTHER_PASSWORD })).status).toBe(202);
  expect(await mailsTo(form)).toHaveLength(2);
  expect(await mailsTo(unknown)).toEqual([]);
});

test('each link verifies only the details that were submitted with it', async () => {
  const own = signUpForm('Ann');
  const other = { ...own, display_name: 'Not Ann', password: OTHER_PASSWORD };
  await signUp(own);
  await signUp(other);
  expect(await statuses([signIn(own), signIn(other)])).toEqual([403, 403]);
  const [first, second] = await mailsTo(own);
  await verify(first);
  expect((await verify(second)).status).toBe(400);
  expect((await signIn(other)).status).toBe(401);
  expect((await signIn(own)).body.user.display_name).toBe('Ann');
});

test('signing up with a taken address answers as usual and changes nothing', async () => {
  const ann = await server.newUser('Ann');
  const again = { ...signUpForm('Not Ann'), email: ann.email, password: OTHER_PASSWORD };
  expect(await signUp(again)).toMatchObject({ status: 202, body: undefined });
  server.clock.advance(MINUTE);
  await resend(again);
  const notice = { subject: expect.stringContaining('already have an account'), token: undefined };
  expect((await mailsTo(ann)).slice(1)).toMatchObject([notice, notice]);
  expect((await signIn(again)).status).toBe(401);
  expect((await signIn(ann)).body.user.display_name).toBe('Ann');
});

test('passwords and tokens are stored only as hashes', async () => {
  const { db } = server.ctx;
  const [user, form] = [await server.newUser(), signUpForm()];
  await signUp(form);
  const rows = await Promise.all(
    [accounts, sessions, pendingSignUps].map((table) => db.select().from(table)),
  );
  for (const secret of [user.token, user.password, (await mailsTo(form))[0].token])
    expect(JSON.stringify(rows)).not.toContain(secret);
  const [account] = await db.select().from(accounts).where(eq(accounts.userId, user.id));
  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});

test('abandoned sign-ups and tried addresses are forgotten', async () => {
  await signUp(signUpForm());
  server.clock.advance(30 * DAY + HOUR);
  await server.runJob('forget-lapsed');
  expect(await server.ctx.db.$count(pendingSignUps)).toBe(0);
  expect(await server.ctx.db.$count(emailThrottles)).toBe(0);
});
