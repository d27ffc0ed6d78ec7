import { chromium, type BrowserContextOptions } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

/** It can reach nothing but loopback. */
const program = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--host-resolver-rules=MAP home-network.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});

/** Its contexts are private windows, which hold what a page stores in memory. */
export const launchChromium = () => chromium.launch(program());

/** An ordinary window, which stores in `folder`. */
export const launchProfile = (folder: string, options: BrowserContextOptions) =>
  chromium.launchPersistentContext(folder, { ...program(), ...options });
