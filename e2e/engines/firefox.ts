import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { launch } from 'puppeteer-core';
import { expect } from 'vitest';
import { newFolder, removeFolder } from '../../apps/api/test/place';
import { FILE_INPUT, PHONE, type Driver } from './driver';

/** With no names resolved, none of Firefox's own services can be reached. */
const NO_BACKGROUND_TRAFFIC = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'dom.push.connection.enabled': false,
};

export async function startFirefox(): Promise<Driver> {
  const downloads = await newFolder();
  const browser = await launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    timeout: 0,
    extraPrefsFirefox: {
      ...NO_BACKGROUND_TRAFFIC,
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
      'browser.download.alwaysOpenPanel': false,
      'ui.prefersReducedMotion': 1,
    },
  });
  const [page] = await browser.pages();
  await page.setViewport(PHONE);
  page.setDefaultTimeout(60_000);
  page.on('dialog', (dialog) => dialog.accept().catch(() => undefined));

  return {
    keepsCaches: true,
    async goto(url) {
      await page.evaluate((next) => {
        window.isBeingLeft = true;
        setTimeout(() => location.assign(next));
      }, url);
      const hasLoaded = () => !window.isBeingLeft && document.readyState === 'complete';
      await expect.poll(() => page.evaluate(hasLoaded)).toBe(true);
    },
    run: (script, ...args) => page.evaluate(script, ...args),
    click: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    chooseFiles: async (paths) => (await page.$(FILE_INPUT)).uploadFile(...paths),
    async download(start) {
      async function read() {
        const name = (await readdir(downloads)).find((file) => !file.endsWith('.part'));
        return readFile(join(downloads, name));
      }
      await start();
      // The file is empty until all of it has come.
      await expect.poll(async () => (await read()).length).toBeGreaterThan(0);
      return read();
    },
    screenshot: () => page.screenshot(),
    async stop() {
      await browser.close();
      await removeFolder(downloads);
    },
  };
}
