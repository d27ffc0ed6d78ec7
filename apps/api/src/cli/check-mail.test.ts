import { afterAll, expect, test } from 'vitest';
import { issueCertificate } from '../../test/fixtures/certificate';
import { startSmtp } from '../../test/fixtures/smtp';
import { newFolder, removeFolder, signUpForm, spawnServer } from '../../test/harness';
import { temporary } from '../../test/temporary';
import { checkMail } from './check-mail';

const folder = await newFolder();
const { cert, key, certPath } = await issueCertificate(folder);
afterAll(() => removeFolder(folder));

// Only on loopback does STARTTLS have to be asked for.
const STARTTLS = '?requireTLS=true';

test.each([
  ['smtps://', true, ''],
  ['STARTTLS', false, STARTTLS],
])('mail goes over %s with a login, which is tested at the start', async (_name, secure, query) => {
  const smtp = await temporary(startSmtp({ cert, key, secure }));
  const server = await temporary(
    spawnServer({ SMTP_URL: smtp.url + query, NODE_EXTRA_CA_CERTS: certPath }),
  );
  await expect.poll(server.output).toContain('accepted the SMTP login');

  const form = signUpForm();
  await server.call('signUp', { body: form });
  await expect
    .poll(() => smtp.mails)
    .toMatchObject([{ to: form.email, secure: true, user: 'chat' }]);
});

test('a wrong SMTP password is reported at the start, and the server goes on', async () => {
  const smtp = await temporary(startSmtp());
  const server = await temporary(spawnServer({ SMTP_URL: smtp.url.replace('p%40ss', 'hunter2') }));
  await expect.poll(server.output).toMatch(/No mail can be sent.*refused the SMTP login.*SMTP_URL/);
  expect(server.output()).not.toContain('hunter2');
  expect((await server.request('GET', '/health')).status).toBe(200);
});

test('a mail server with an unknown certificate, or with no STARTTLS, is not used', async () => {
  const [untrusted, plain] = [
    await temporary(startSmtp({ cert, key })),
    await temporary(startSmtp()),
  ];
  await expect(checkMail({ smtpUrl: untrusted.url + STARTTLS })).rejects.toThrow(/self.signed/);
  await expect(checkMail({ smtpUrl: plain.url + STARTTLS })).rejects.toThrow('STARTTLS');
});
