import { SECOND } from '@pgc/shared';
import pg from 'pg';
import { errorCode } from '../platform/disk/disk';
import { reasonOf, SetupError } from '../platform/settings/setup-error';
import { single } from './single';

const UNKNOWN_AUTHORITY = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET)/;

async function backendOf(client: pg.Client): Promise<number> {
  return single((await client.query<{ pid: number }>('select pg_backend_pid() as pid')).rows).pid;
}

/** Such a pooler either gives two clients one backend, or moves a client to another. */
async function sharesSessions(connectionString: string): Promise<boolean> {
  const newClient = () =>
    new pg.Client({ connectionString, connectionTimeoutMillis: 30 * SECOND }).on('error', () => {});
  const [first, second] = [newClient(), newClient()];
  try {
    await first.connect();
    await second.connect();
    const backend = await backendOf(first);
    return (await backendOf(second)) === backend || (await backendOf(first)) !== backend;
  } finally {
    await Promise.all([first.end(), second.end()]);
  }
}

function explainFailure(error: unknown): never {
  const remedy = UNKNOWN_AUTHORITY.test(errorCode(error) ?? '')
    ? ". Add ?sslrootcert= with the path of your database provider's CA certificate."
    : '';
  throw new SetupError(`Could not use DATABASE_URL: ${reasonOf(error)}${remedy}`);
}

export async function connectToServer(connectionString: string): Promise<pg.PoolConfig> {
  if (await sharesSessions(connectionString).catch(explainFailure)) {
    throw new SetupError(
      'DATABASE_URL leads to a pooler in transaction mode, such as PgBouncer, which loses prepared statements and locks. Set its pool_mode to session, or use the address of PostgreSQL itself.',
    );
  }
  return {
    connectionString,
    max: 10,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // Frees the locks of a server whose machine vanished in the middle of a transaction. PgBouncer
    // would refuse it as a start-up parameter. Compiling a query takes longer than any of ours runs.
    verify: (client, done) =>
      client.query(`set idle_in_transaction_session_timeout = '1min'; set jit = off`, done),
  };
}
