import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { newChat } from '../chatting';
import { refusal, success } from '../commands';
import { newDatabase, runCommand, runSql, startServer } from '../harness';
import { temporary, temporaryFolder } from '../temporary';
import { startPgBouncer, startPostgres } from './services';

const postgres = await startPostgres();
afterAll(() => postgres.stop());

const startOn = async (DATABASE_URL: string) =>
  runCommand([], { DATABASE_URL, DATA_DIR: await temporaryFolder(), PORT: '0' }).ended;
const bouncer = async (mode) =>
  temporary(startPgBouncer((await newDatabase(postgres.url)).url, mode));

test('PgBouncer works in session mode', async () => {
  const server = await temporary(startServer({ DATABASE_URL: (await bouncer('session')).url }));
  const { ann } = await newChat(server);
  expect(await ann.say()).toMatchObject({ type: 'message.ack' });
  const { rows } = await server.ctx.db.execute('show idle_in_transaction_session_timeout');
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  const path = join(await temporaryFolder(), 'backup');
  expect(await runCommand(['backup', path], server.env).ended).toEqual(success('Backed up'));
});

test('PgBouncer in transaction mode is refused at the start', async () => {
  expect(await startOn((await bouncer('transaction')).url)).toEqual(
    refusal('pool_mode to session'),
  );
});

test.each([
  ['borrowed', '', /^The role in DATABASE_URL .*OWNER TO role.\n$/],
  [
    'latin',
    `owner chat encoding 'LATIN1' locale 'C' template template0`,
    /^The database .*LATIN1.*UTF8/,
  ],
])('a %s database is refused at the start, with the cause', async (name, options, words) => {
  await runSql(postgres.adminUrl, `create database ${name} ${options}`);
  expect(await startOn(new URL(name, postgres.url).href)).toEqual(refusal(words));
});

test('an unknown certificate points to sslrootcert, which then works', async () => {
  const url = `${(await newDatabase(postgres.url)).url}?sslmode=verify-full`;
  expect(await startOn(url)).toEqual(refusal('sslrootcert'));

  const server = await temporary(
    startServer({ DATABASE_URL: `${url}&sslrootcert=${postgres.certPath}` }),
  );
  const { rows } = await server.ctx.db.execute(
    'select ssl from pg_stat_ssl where pid = pg_backend_pid()',
  );
  expect(rows).toEqual([{ ssl: true }]);
});
