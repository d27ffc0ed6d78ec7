import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DAY, MINUTE } from '@pgc/shared';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, parseMail, signUpForm, spawnServer, startServer } from '../../../test/harness';
import { temporary } from '../../../test/temporary';
import { jobs } from '../../db/schema';

async function setUp(start = startServer) {
  const port = await freePort();
  const env = {
    SMTP_URL: `smtp://chat:p%40ss@127.0.0.1:${port}`,
    MAIL_FROM: 'chat@example.org',
    LOG_LEVEL: 'silent',
  };
  const server = await temporary(start(env));
  const mails = [];
  /** The codes with which the next recipients are refused. */
  const refusals = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong'), { user: username }),
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
    async onData(stream, _session, done) {
      mails.push(await parseMail(await buffer(stream)));
      done();
    },
  });

  return {
    server,
    mails,
    refusals,
    signUp: () => server.call('signUp', { body: signUpForm() }),
    unsent: () => server.ctx.db.select().from(jobs),
    async startSmtp() {
      await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
      onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
    },
  };
}

test('a mail outlasts an SMTP outage and kill -9', async () => {
  const { server, mails, signUp, startSmtp } = await setUp(spawnServer);
  expect((await server.call('getServerInfo')).mail).toBe('smtp');
  await signUp();
  expect(server.output()).not.toContain('token');
  await server.kill();
  await server.start();
  await startSmtp();

  await expect.poll(() => mails, { timeout: MINUTE }).toHaveLength(1);
  expect((await server.attempt('verifyEmail', { body: { token: mails[0].token } })).status).toBe(
    204,
  );
});

test.each([
  [451, 1],
  [550, 0],
])('after a refusal with %i, %i mail arrives', async (code, count) => {
  const { mails, refusals, signUp, unsent, startSmtp } = await setUp();
  refusals.push(code);
  await startSmtp();
  await signUp();
  await expect.poll(() => refusals).toEqual([]);
  await expect.poll(unsent).toEqual([]);
  expect(mails).toHaveLength(count);
});

test('a mail that could not be sent for a day is erased', async () => {
  const { server, signUp, unsent } = await setUp();
  await signUp();
  await expect.poll(unsent).toHaveLength(1);
  server.clock.advance(DAY);
  await expect.poll(unsent).toEqual([]);
});

test('a mail that waits holds no token', async () => {
  const { server, mails, signUp, unsent, startSmtp } = await setUp();
  await signUp();
  await server.ctx.jobs.drain();
  const stored = await unsent();
  await startSmtp();
  await expect.poll(() => mails).toHaveLength(1);
  expect(stored).toHaveLength(1);
  expect(JSON.stringify(stored)).not.toContain(mails[0].token);
});

test('mail that release 0.1.0 left waiting goes, once', async () => {
  const { server, mails, unsent, startSmtp } = await setUp();
  const folder = join(server.dataDir, 'work/2/unsent-mail');
  const mail = { to: 'someone@example.org', subject: 'Verify your email', text: 'Open this\n' };
  await startSmtp();
  await server.restart(async () => {
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, '1.json'), JSON.stringify({ version: 1, queuedAt: 1, mail }));
  });
  await expect.poll(unsent).toEqual([]);
  expect(mails).toMatchObject([{ to: mail.to, subject: mail.subject }]);
  expect(await readdir(folder)).toEqual([]);
});
