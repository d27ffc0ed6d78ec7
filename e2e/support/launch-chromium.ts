import { chromium, type BrowserContextOptions } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

const disabledFeatures = [
  // Each window would load its address bar's pop-ups, which costs more than loading the app.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
  // Playwright's own list, which this option replaces.
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,PaintHolding',
  'DestroyProfileOnBrowserClose,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,LensOverlay',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

/** It can reach nothing but loopback. */
const program = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    `--disable-features=${disabledFeatures.join()}`,
    '--host-resolver-rules=MAP home-network.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});

/** Its contexts are private windows, which hold what a page stores in memory. */
export const launchChromium = () => chromium.launch(program());

/** An ordinary window, which stores in `folder`. */
export const launchProfile = (folder: string, options: BrowserContextOptions) =>
  chromium.launchPersistentContext(folder, { ...program(), ...options });
