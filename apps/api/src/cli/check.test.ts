import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { newChat } from '../../test/chatting';
import { takeCommands } from '../../test/commands';
import { issueCertificate } from '../../test/fixtures/certificate';
import { startSmtp } from '../../test/fixtures/smtp';
import { freePort, runCommand, startServer } from '../../test/harness';
import { blobKeys, refusalOf } from '../../test/stored';
import { temporary, temporaryFolder } from '../../test/temporary';
import { users } from '../db/schema';

const server = await takeCommands(startServer({ LOG_LEVEL: 'silent' }));
afterAll(() => server.stop());

const linesOf = (output: string) => output.trim().split('\n');

test('a sound server passes every check, with settings from a file, and nothing is left', async () => {
  const smtp = await temporary(startSmtp());
  const path = join(await temporaryFolder(), 'settings.env');
  const { DATA_DIR, PORT } = server.env;
  await writeFile(
    path,
    `\uFEFFDATA_DIR="${DATA_DIR}"\r\n# Mail\r\nSMTP_URL=${smtp.url}\r\nPORT=none\r\nSMPT_URL=x\r\n`,
  );

  const { code, output } = await runCommand(['check', '--settings', path], { PORT }).ended;
  const subjects = 'Database Files Disk Mail Certificate Address Socket Upload'.split(' ');
  expect(linesOf(output)).toEqual([
    expect.stringMatching(/^SMPT_URL .* is not a setting/),
    ...subjects.map((subject) => expect.stringMatching(`^ok +${subject}: `)),
  ]);
  expect(output).toContain('accepted the SMTP login');
  expect(code).toBe(0);
  expect([await server.ctx.db.$count(users), await blobKeys(server)]).toEqual([0, []]);
});

test('each fault gets one line, with its remedy', async () => {
  const smtp = await temporary(startSmtp());
  const { certPath, keyPath } = await issueCertificate(await temporaryFolder(), { days: 3 });
  const file = await (await server.newUser()).upload(Buffer.from('Milk'), 'list.txt');
  await rm(join(server.dataDir, 'files', file.id));

  const { code, output } = await runCommand(['check'], {
    ...server.env,
    DISK_RESERVE_MB: '1e9',
    SMTP_URL: smtp.url.replace('p%40ss', 'hunter2'),
    TLS_CERT: certPath,
    TLS_KEY: keyPath,
    PORT: String(await freePort()),
  }).ended;
  expect(linesOf(output)).toEqual(
    [
      /^ok +Database: .*1 account/,
      /^FAILED +Files: .*list.txt.*from a backup/,
      /^FAILED +Disk: .*Free some space/,
      /^FAILED +Mail: .*refused the SMTP login.*SMTP_URL/,
      /^FAILED +Certificate: .*in 3 days. Renew/,
      /^FAILED +Address: Nothing answers.*running/,
      /^skipped Socket/,
      /^skipped Upload/,
    ].map((line) => expect.stringMatching(line)),
  );
  expect(output).not.toContain('hunter2');
  expect(code).toBe(1);
});

test('within the reserve uploads are refused, saying why, and everything else goes on', async () => {
  const { ann } = await newChat(server);
  const file = await ann.upload(Buffer.from('Milk'), 'list.txt');
  server.ctx.settings.diskReserveBytes = Infinity;

  const refused = await ann.tryUpload(Buffer.from('Eggs'), 'more.txt');
  expect(refusalOf(refused)).toEqual([507, 'storage_full']);
  expect(refused.body.error.message).toContain('nearly full');
  expect(await server.request('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'low_disk' },
  });
  await server.newUser();
  expect((await ann.erase(await ann.say('Hi', { attachment_ids: [file.id] }))).status).toBe(204);
});
