import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '..');

const modules = join(root, 'node_modules');

/** The environment for the project's own tools: on the path, and with telemetry off. */
export const toolEnvironment = {
  ...process.env,
  PATH: [join(modules, '.bin'), process.env.PATH].join(delimiter),
  TURBO_TELEMETRY_DISABLED: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs a tool from the project's root, and ends this process if it fails. */
export function run(command, args, environment = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    env: { ...toolEnvironment, ...environment },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

function dependencyFingerprint() {
  const patches = join(root, 'apps/mobile/patches');
  const hash = createHash('sha256').update(readFileSync(join(root, 'package-lock.json')));
  for (const name of readdirSync(patches)) hash.update(readFileSync(join(patches, name)));
  return `${process.platform} ${process.arch} ${hash.digest('hex')}`;
}

export function install() {
  const record = join(modules, '.installed');
  const wanted = dependencyFingerprint();
  if (existsSync(record) && readFileSync(record, 'utf8') === wanted) return;

  console.log('Installing dependencies…');
  // `ci` starts from nothing, whereas `install` touches only what differs from the lock file.
  const command = existsSync(modules) ? ['install', '--no-save'] : ['ci'];
  run('npm', [...command, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']);
  run('patch-package', ['--patch-dir', 'apps/mobile/patches', '--error-on-fail']);
  writeFileSync(record, wanted);
}

export function build() {
  run('turbo', ['run', 'build', '--output-logs=errors-only']);
}
