import { expect } from 'vitest';
import { makePhoto } from '../../apps/api/test/fixtures';
import type { Scene } from './scenes';

/** From the next `moment` on, the page's connections are closed. `forGood` refuses new ones too. */
function loseStorage(moment: string, forGood: boolean) {
  window.isSamePage = true;
  function lose() {
    const { transaction } = IDBDatabase.prototype;
    const { open } = IDBFactory.prototype;
    const reopened = new WeakSet();
    IDBDatabase.prototype.transaction = function (...args) {
      if (!reopened.has(this)) this.close();
      return transaction.apply(this, args);
    };
    IDBFactory.prototype.open = function (...args) {
      window.triedToReopen = true;
      if (forGood)
        throw new DOMException('Connection to Indexed Database server lost', 'UnknownError');
      const request = open.apply(this, args);
      request.addEventListener('success', () => reopened.add(request.result));
      return request;
    };
  }
  addEventListener(moment, lose, { once: true, capture: true });
}

/** Keeps a write open, as a slow disk does, for as long as the page runs. */
function slowDownWrites() {
  window.isSamePage = true;
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    const keepOpen = () => void (this.count().onsuccess = keepOpen);
    keepOpen();
    return put.apply(this, args);
  };
}

export async function lostStorageFlow({ page, ann, received }: Scene) {
  const isSamePage = () => page.run(() => window.isSamePage === true);
  await page.signIn(ann);
  await page.press('Family');

  await page.run(loseStorage, 'input', false);
  await page.write('Message', 'one');
  await page.press('Send');
  await expect.poll(received).toEqual(['one']);
  expect(await isSamePage()).toBe(true);

  await page.run(loseStorage, 'input', true);
  await page.write('Message', '2');
  await expect.poll(isSamePage).toBe(false);
  await expect.poll(page.draft).toBe('2');

  if (page.keepsCaches) {
    await page.run(loseStorage, 'change', true);
    await page.attach('Gallery', { 'lake.jpg': await makePhoto() });
    await expect.poll(isSamePage).toBe(false);
    await expect.poll(() => page.pictureWidth('[aria-label="Attached files"]')).toBeGreaterThan(0);
  }

  await page.run(loseStorage, 'click', true);
  await page.press('Send');
  await expect.poll(received).toEqual(['one', page.keepsCaches ? '2 lake.jpg' : '2']);
  expect(await isSamePage()).toBe(false);
  await expect.poll(page.draft).toBe('');

  await page.open('/app/new-group');
  await page.write('Group name', 'choir');
  await page.run(loseStorage, 'visibilitychange', true);
  const resume = () => page.run(() => document.dispatchEvent(new Event('visibilitychange')));
  await resume();
  await expect.poll(() => page.run(() => window.triedToReopen)).toBe(true);
  await page.press('Create group');
  await expect
    .poll(async () => JSON.stringify(await ann.call('listConversations')))
    .toContain('choir');
  await expect.poll(() => resume().then(isSamePage)).toBe(false);
  await page.see('choir');
}

export async function leftPageFlow({ page, ann, group, received }: Scene) {
  await page.signIn(ann);
  await page.open(`/app/groups/${group.id}/chat`);
  await page.see('No messages yet');

  await page.run(slowDownWrites);
  await page.write('Message', 'half');
  await page.open('/app/settings');
  await page.see('Link previews');

  await page.run(() => history.back());
  const draftOfNewPage = () => !window.isSamePage && document.querySelector('textarea').value;
  await expect.poll(() => page.run(draftOfNewPage)).toBe('half');
  await page.press('Send');
  await expect.poll(received).toEqual(['half']);
}
