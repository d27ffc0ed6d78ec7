// Everything about the phone builds that can be checked without a phone SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toolEnvironment } from '../../../scripts/setup.mjs';

const app = join(import.meta.dirname, '..');
const require = createRequire(import.meta.url);
const output = mkdtempSync(join(tmpdir(), 'pgc-phone-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const folderOf = (name) =>
  require.resolve
    .paths(name)
    .map((modules) => join(modules, name))
    .find(existsSync);

function run(program, args) {
  try {
    const env = { ...toolEnvironment, EXPO_OFFLINE: '1' };
    return execFileSync(program, args, {
      cwd: app,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    fail(`${error.message}\n${error.stdout ?? ''}`);
  }
}

const runScript = (name, script, args) =>
  run(process.execPath, [join(folderOf(name), script), ...args]);

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** These are the commands that Gradle and CocoaPods run. */
function checkAutolinking(platform) {
  const ask = (command) =>
    JSON.parse(runScript('expo', 'bin/autolinking', [command, '--platform', platform, '--json']));
  const linked = new Set([
    ...Object.keys(ask('react-native-config').dependencies),
    ...ask('resolve').modules.map((module) => module.packageName),
  ]);
  const unlinked = Object.keys(require('../package.json').dependencies).filter(
    (name) => existsSync(join(folderOf(name), 'android')) && !linked.has(name),
  );
  if (unlinked.length > 0) fail(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  return `${linked.size} native libraries linked`;
}

function checkCodegen(platform) {
  const target = join(output, `codegen-${platform}`);
  runScript('react-native', 'scripts/generate-codegen-artifacts.js', [
    '-p',
    app,
    '-t',
    platform,
    '-o',
    target,
  ]);
  if (!existsSync(target)) fail(`Codegen wrote nothing for ${platform}`);
  return 'native interfaces generated';
}

function checkReleaseBundle(platform) {
  const bundle = join(output, `${platform}.js`);
  runScript('expo', 'bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${join(app, 'index.ts')}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${output}`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const browserOnly = sources.filter((source) =>
    /src.native.browser|react-native-web|react-dom/.test(source),
  );
  if (browserOnly.length > 0) fail(`Browser code in the ${platform} bundle: ${browserOnly[0]}`);

  const compiler = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform];
  run(join(folderOf('hermes-compiler'), 'hermesc', compiler), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  return `release bundle compiled to ${Math.round(statSync(`${bundle}.hbc`).size / 1024)} KB of Hermes bytecode`;
}

for (const platform of ['ios', 'android']) {
  for (const check of [checkAutolinking, checkCodegen, checkReleaseBundle]) {
    console.log(`${platform}: ${check(platform)}`);
  }
}
