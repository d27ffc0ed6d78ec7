import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

const requireAsServer = createRequire(new URL('../../../api/package.json', import.meta.url));
const importHelpers = (name) => tsImport(`../../../api/test/${name}`, import.meta.url);
/** `tsImport` would load them anew for each test file. */
let helpers;

/** Hands the tests, as `outside`, what cannot be loaded under React Native's module rules. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  phoneFolder = mkdtempSync(join(tmpdir(), 'pgc-phone-'));

  constructor(...args) {
    super(...args);
    this.global.outside = {
      phoneFolder: this.phoneFolder,
      sharp: requireAsServer('sharp'),
      network: { fetch, FormData, Blob, AbortController, WebSocket: requireAsServer('ws') },
    };
  }

  async setup() {
    await super.setup();
    helpers ??= [await importHelpers('spawn-server.ts'), await importHelpers('fixtures/index.ts')];
    Object.assign(this.global.outside, ...helpers);
  }

  async teardown() {
    await super.teardown();
    rmSync(this.phoneFolder, { recursive: true, force: true });
  }
}
