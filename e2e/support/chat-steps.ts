import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import { button, field, holdUntil, press, sheet } from './steps';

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
  holdUntil(message(page, words).getByText(words, { exact: true }).first(), sheet(page));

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

/** What the browser saves when `opener` is pressed. */
export async function download(page: Page, opener: Locator) {
  const [saved] = await Promise.all([page.waitForEvent('download'), opener.click()]);
  return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
}

export const reader = (page: Page) => page.getByRole('document', { name: /^(Pages|Text)$/ });

/** Opens a document, waits until the reader shows `words`, saves the file and goes back. */
export async function readAndSave(page: Page, opener: Locator, words: string | RegExp) {
  await opener.click();
  await reader(page).getByText(words).first().waitFor();
  const saved = await download(page, button(page, 'Save'));
  await press(page, 'Back');
  return saved;
}
