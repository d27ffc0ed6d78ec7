import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';
import { openS3Store } from '../../src/platform/blobs/s3-store';
import { issueCertificate } from '../fixtures/certificate';
import { freePort, newFolder, removeFolder, runSql } from '../place';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findProgram(name: string, from: string) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    '/usr/sbin',
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  ];
  const path = folders.map((folder) => join(folder, name)).find(existsSync);
  if (!path) throw new Error(`The cluster tests need ${name} on PATH. It comes with ${from}.`);
  return path;
}

/** `checkReady` throws until the service answers. */
export async function startService({
  program,
  args,
  folder,
  url,
  checkReady,
  user = {},
  env = process.env,
  crash = 'SIGKILL',
}) {
  let child, exited;
  const signal = (name) => child.kill(name);

  async function start() {
    let output = '';
    child = spawn(program, args, { cwd: folder, env, stdio: ['ignore', 'pipe', 'pipe'], ...user });
    exited = once(child, 'exit');
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    await vi
      .waitFor(() => checkReady(output), { timeout: 120_000, interval: 100 })
      .catch(async (cause) => {
        await kill();
        throw new Error(`${program} did not start:\n${output.slice(-2000)}`, { cause });
      });
  }

  function kill() {
    signal(crash);
    return exited;
  }

  await start();
  return { url, start, kill, signal, stop: () => kill().then(() => removeFolder(folder)) };
}

/** PostgreSQL and PgBouncer refuse to run as root. */
async function unprivilegedOwnerOf(path: string) {
  if (process.getuid() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  await chown(path, uid, gid);
  return { uid, gid };
}

export async function startPostgres() {
  const [initdb, program] = ['initdb', 'postgres'].map((name) =>
    findProgram(name, "Debian's postgresql"),
  );
  const [folder, port] = [await newFolder(), await freePort()];
  const user = await unprivilegedOwnerOf(folder);
  const setUp = ['-D', '.', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  await promisify(execFile)(initdb, setUp, { cwd: folder, ...user });
  const { certPath, keyPath } = await issueCertificate(folder);
  await unprivilegedOwnerOf(keyPath);
  const tls = ['--ssl=on', `--ssl_cert_file=${certPath}`, `--ssl_key_file=${keyPath}`];

  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const service = await startService({
    program,
    args: ['-D', '.', '-h', '127.0.0.1', '-p', port, '-k', '', ...tls],
    folder,
    user,
    url: `postgres://chat@127.0.0.1:${port}/postgres`,
    // Ends every backend at once and without a checkpoint, so the next start is a crash recovery.
    crash: 'SIGQUIT',
    checkReady: () => runSql(adminUrl, 'select 1'),
  });
  await runSql(adminUrl, 'create role chat login createdb');
  return { ...service, adminUrl, certPath };
}

export async function startPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  const [folder, port] = [await newFolder(), await freePort()];
  const target = new URL(databaseUrl);
  await writeFile(
    join(folder, 'pgbouncer.ini'),
    `[databases]
     * = host=127.0.0.1 port=${target.port} user=${target.username}
     [pgbouncer]
     listen_addr = 127.0.0.1
     listen_port = ${port}
     unix_socket_dir = ${folder}
     auth_type = any
     pool_mode = ${mode}
    `,
  );
  const url = Object.assign(target, { port }).href;
  return startService({
    program: findProgram('pgbouncer', "Debian's pgbouncer"),
    args: ['pgbouncer.ini'],
    folder,
    user: await unprivilegedOwnerOf(folder),
    url,
    checkReady: () => runSql(url, 'select 1'),
  });
}

export async function startRedis() {
  const port = await freePort();
  return startService({
    program: findProgram('redis-server', "Debian's redis-server"),
    args: ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    folder: await newFolder(),
    url: `redis://127.0.0.1:${port}`,
    checkReady(output: string) {
      if (!output.includes('Ready to accept connections')) throw new Error('Not ready');
    },
  });
}

export async function startS3() {
  const program = findProgram('weed', "conda-forge's seaweedfs");
  const folder = await newFolder();
  const identity = {
    name: 'chat',
    credentials: [{ accessKey: 'key', secretKey: 'se/cret' }],
    actions: ['Admin'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.raftHashicorp': true,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }

  const url = `http://key:se%2Fcret@127.0.0.1:${flags['s3.port']}/chat`;
  return startService({
    program,
    args: ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    folder,
    url,
    async checkReady() {
      const store = await openS3Store(url);
      await writeFile(join(folder, 'probe'), 'probe');
      await store.put('probe', join(folder, 'probe'));
      await store.remove(['probe']);
    },
  });
}
