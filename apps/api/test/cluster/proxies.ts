// Caddy and nginx with the files that hosts get, changed only in their addresses and certificate.
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort, newFolder } from '../place';
import { findProgram, startService } from './services';

export const infraPath = (name: string) =>
  fileURLToPath(new URL(`../../../../infra/${name}`, import.meta.url));

async function startProxy(name: string, config: string, args: string[], port: number) {
  const folder = await newFolder();
  await writeFile(join(folder, 'config'), config);
  return startService({
    program: findProgram(name, `Debian's ${name}`),
    args,
    folder,
    env: { HOME: folder },
    url: `https://localhost:${port}`,
    async checkReady() {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect').finally(() => socket.destroy());
    },
  });
}

export async function startCaddy({ port, serverPort, certPath, keyPath }) {
  const site = (await readFile(infraPath('Caddyfile'), 'utf8'))
    .replace(
      'chat.example.org {',
      `https://localhost:${port} {\nbind 127.0.0.1\ntls ${certPath} ${keyPath}`,
    )
    .replace(':8080', `:${serverPort}`);
  const config = `{\nadmin off\nauto_https off\nocsp_stapling off\n}\n${site}`;
  return startProxy('caddy', config, ['run', '--adapter', 'caddyfile', '--config', 'config'], port);
}

export async function startNginx({ port, serverPort, certPath, keyPath }, edit = (site) => site) {
  const site = (await readFile(infraPath('nginx.conf'), 'utf8'))
    .replaceAll(/listen \[::\].*/g, '')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace(/\S+fullchain.pem/, certPath)
    .replace(/\S+privkey.pem/, keyPath)
    .replace(':8080', `:${serverPort}`);
  const folders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  const config = `daemon off; master_process off; pid pid; error_log stderr; events {}
    http { ${folders.join(' ')}\n${edit(site)} }`;
  return startProxy('nginx', config, ['-p', '.', '-c', 'config', '-e', 'stderr'], port);
}
