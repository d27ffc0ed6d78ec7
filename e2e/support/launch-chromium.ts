import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

/** It can reach nothing but loopback. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
