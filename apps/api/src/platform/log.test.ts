import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { newChat } from '../../test/chatting';
import { spawnServer, startServer } from '../../test/harness';
import { temporary } from '../../test/temporary';
import { describeError } from './log';

const SECRET = 'Surprise-party';

test('even the fullest log holds no token, password, address or message text', async () => {
  const server = await temporary(spawnServer({ LOG_LEVEL: 'debug' }));
  const { ann } = await newChat(server);
  const [mail] = await server.mails();
  await ann.say(SECRET);
  await ann.upload(Buffer.from(SECRET), `${SECRET}.txt`);
  await ann.request('POST', '/groups', SECRET);
  for (const path of [
    `/verify?token=${mail.token}`,
    `/${SECRET}`,
    `/${SECRET}.js`,
    `/groups/${SECRET}%E0`,
  ]) {
    await ann.request('GET', path);
  }
  await server.kill('SIGTERM');

  const log = server.output().match(/^\{.*/gm).join('\n');
  expect(log).toContain('/auth/signin');
  for (const secret of [SECRET, ann.token, ann.password, ann.email, mail.token])
    expect(log).not.toContain(secret);
});

test('a failed query is described without its values', async () => {
  const { ctx } = await temporary(startServer());
  const error = await ctx.db
    .execute(sql`select ${`a\n    at ${SECRET}`}::uuid`)
    .catch((failure) => failure);
  const described = describeError(error);
  expect(described).toMatchObject({ cause: { code: '22P02' } });
  expect(JSON.stringify(described)).not.toContain(SECRET);
});
