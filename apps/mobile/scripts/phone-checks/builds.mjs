import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { toolEnvironment } from '../../../../scripts/setup.mjs';
import { app, filesIn, requireAll } from './sources.mjs';

const require = createRequire(import.meta.url);
const output = mkdtempSync(join(tmpdir(), 'pgc-phone-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const folderOf = (name) =>
  require.resolve
    .paths(name)
    .map((modules) => join(modules, name))
    .find(existsSync);

async function run(program, args) {
  const env = { ...toolEnvironment, EXPO_OFFLINE: '1' };
  return (await promisify(execFile)(program, args, { cwd: app, env, maxBuffer: Infinity })).stdout;
}

const runScript = (name, script, args) =>
  run(process.execPath, [join(folderOf(name), script), ...args]);

/** These are the commands that Gradle and CocoaPods run. */
export async function checkAutolinking(platform) {
  const ask = (command) =>
    runScript('expo', 'bin/autolinking', [command, '--platform', platform, '--json']).then(
      JSON.parse,
    );
  const linked = new Set([
    ...Object.keys((await ask('react-native-config')).dependencies),
    ...(await ask('resolve')).modules.map((module) => module.packageName),
  ]);
  const libraries = Object.keys(require('../../package.json').dependencies).filter((name) =>
    existsSync(join(folderOf(name), 'android')),
  );
  const ours = filesIn(['modules'], /expo-module\.config\.json$/).map((path) => path.split('/')[1]);
  requireAll('what is linked', [...libraries, ...ours], [...linked]);
  return `${linked.size} native libraries linked`;
}

export async function checkCodegen(platform) {
  const target = join(output, `codegen-${platform}`);
  const args = ['-p', app, '-t', platform, '-o', target];
  await runScript('react-native', 'scripts/generate-codegen-artifacts.js', args);
  if (!existsSync(target)) throw new Error('Codegen wrote nothing');
  return 'native interfaces generated';
}

export async function checkReleaseBundle(platform) {
  const bundle = join(output, `${platform}.js`);
  await runScript('expo', 'bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${join(app, 'index.ts')}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(output, `assets-${platform}`)}`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const browserOnly = sources.find((source) =>
    /src.native.browser|react-native-web|react-dom/.test(source),
  );
  if (browserOnly) throw new Error(`Browser code in the bundle: ${browserOnly}`);

  const compiler = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform];
  const args = ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle];
  await run(join(folderOf('hermes-compiler'), 'hermesc', compiler), args);
  return `release bundle compiled to ${Math.round(statSync(`${bundle}.hbc`).size / 1024)} KB of Hermes bytecode`;
}
