// Starts the server and Metro so that a debug build on a phone in the same network reaches both.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { build, install, root, toolEnvironment } from './setup.mjs';

/** Home networks first: the other private ranges are often a VPN's or Docker's. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .map(({ address }) => address);
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const host = process.env.HOST || localNetworkAddress();
if (!host || host === '0.0.0.0') {
  console.error(
    'Join the same network as the phone, or set HOST to the address at which it reaches this computer.',
  );
  process.exit(1);
}
const serverUrl = `http://${host}:${process.env.PORT || 8080}`;

install();
build();

console.log(`The phone will use ${serverUrl}. This is not encrypted, so use only test accounts.`);

const app = join(root, 'apps/mobile');
const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
const reach = host === '127.0.0.1' ? '--localhost' : '--lan';

const children = [
  spawn(process.execPath, [join(root, 'apps/api/dist/main.js')], {
    env: {
      SIGN_UP: 'open',
      PHONE_APP: '1',
      ...process.env,
      HOST: host,
      PUBLIC_URL: serverUrl,
      INSECURE_DEV_NETWORK: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expo, 'start', '--dev-client', reach, ...process.argv.slice(2)], {
    cwd: app,
    env: {
      ...toolEnvironment,
      EXPO_OFFLINE: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  }),
];

const stopBoth = () => children.forEach((child) => child.killed || child.kill());

process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
