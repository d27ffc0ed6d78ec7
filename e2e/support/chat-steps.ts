import type { Locator, Page } from 'playwright-core';
import { field, press } from './steps';

export type Files = Record<string, Uint8Array>;

export const chatPath = (group, tabName = 'chat') => `/app/groups/${group.id}/${tabName}`;

export const messageList = (page: Page) => page.getByRole('log', { name: 'Messages' });
export const messages = (page: Page) => messageList(page).getByRole('article');
export const message = (page: Page, words: string) =>
  messages(page).filter({ has: page.getByText(words, { exact: true }) });

export async function say(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await press(page, 'Send');
}

/** Answers the picker that `source` opens in the Attach sheet. */
export async function pick(page: Page, source: string, files: Files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, source)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function attach(page: Page, files: Files, source = 'Document') {
  await press(page, 'Attach');
  await pick(page, source, files);
}

export const longPress = (page: Page, words: string) =>
  message(page, words).getByText(words, { exact: true }).first().click({ delay: 700 });

/** The pixel sizes of the finished pictures inside `scope`. Placeholders are left out. */
export const pictureSizes = (scope: Locator) =>
  scope
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) =>
      images
        .filter((image) => image.naturalWidth > 32)
        .map((image) => [image.naturalWidth, image.naturalHeight]),
    );

export const isInView = (target: Locator) =>
  target.evaluateAll(async ([element]) => {
    if (!element) return false;
    return new Promise((resolve) =>
      new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio > 0.9)).observe(
        element,
      ),
    );
  });

/** Taps a document and reads what its new tab was given. */
export async function openInTab(page: Page, opener: Locator) {
  const [tab] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await tab.waitForURL(/^blob:/);
  const { type, bytes } = await page.evaluate(async (url) => {
    const blob = await (await fetch(url)).blob();
    return { type: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
  }, tab.url());
  return { tab, type, bytes: Buffer.from(bytes) };
}
