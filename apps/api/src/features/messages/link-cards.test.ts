import { MINUTE } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newChat } from '../../../test/chatting';
import { startSite } from '../../../test/fixtures';
import { spawnServer, startServer } from '../../../test/harness';
import { blobKeys, statusOf } from '../../../test/stored';
import { temporary } from '../../../test/temporary';

const ALLOW_SITE = { LINK_PREVIEW_ALLOW: '127.0.0.1' };

let server, site;
beforeAll(
  async () => void ([server, site] = await Promise.all([startServer(ALLOW_SITE), startSite()])),
);
afterAll(() => Promise.all([site.stop(), server.stop()]));

/** A page that answers only when told to. */
function heldPage(path) {
  const waiting = [];
  return {
    url: site.route(path, (_, response) => waiting.push(response)),
    asked: () => expect.poll(() => waiting.length).toBe(1),
    answer: () => waiting[0].writeHead(302, { location: site.page(path) }).end(),
  };
}

test('a send does not wait for its card, which follows by event and by catch-up', async () => {
  const { ann, ben, removeBen } = await newChat(server);
  const page = heldPage('/late');
  const { seq } = await ann.say(`${page.url} or ${site.page('/second')}`);
  expect((await ben.socket.next('message.new')).message.link_preview).toBeNull();

  await page.asked();
  page.answer();
  const { message } = await ben.socket.next('message.updated');
  expect(message.link_preview).toMatchObject({ url: page.url, title: 'A day at the lake' });
  expect((await ben.changes(seq)).messages).toEqual([message]);
  expect(site.hits('/second')).toBe(0);

  expect(await statusOf(ben, message.link_preview.image_url)).toBe(200);
  await removeBen();
  expect(await statusOf(ben, message.link_preview.image_url)).toBe(404);
});

test('a card still arrives when the server is killed while fetching it', async () => {
  const doomed = await temporary(spawnServer(ALLOW_SITE));
  const { ann, ben } = await newChat(doomed);
  const page = heldPage('/interrupted');
  await ann.say(page.url);
  await page.asked();
  await doomed.kill('SIGKILL');
  site.page('/interrupted', { title: 'After the restart' });
  await doomed.start();
  await expect
    .poll(ben.history, { timeout: MINUTE, interval: 200 })
    .toMatchObject([{ link_preview: { title: 'After the restart' } }]);
});

test('opting out fetches nothing, and a failed fetch leaves the plain link and is not repeated', async () => {
  const { ann } = await newChat(server);
  await ann.say(site.page('/unwanted'), { link_preview: false });
  await ann.say(`${site.url}/gone`);
  for (let round = 0; round < 2; round++) {
    await server.ctx.jobs.drain();
    server.clock.advance(MINUTE);
  }
  expect([site.hits('/unwanted'), site.hits('/gone')]).toEqual([0, 1]);
  expect(await ann.history()).toMatchObject([{ link_preview: null }, { link_preview: null }]);
});

test('a message deleted during the fetch gets no card and leaves no image', async () => {
  const { ann } = await newChat(server);
  const before = await blobKeys(server);
  const page = heldPage('/regretted');
  await ann.erase(await ann.say(page.url).finally(page.asked));
  page.answer();
  await server.restart();
  expect(await ann.history()).toMatchObject([{ deleted: true, link_preview: null }]);
  expect(await blobKeys(server)).toEqual(before);
});

test("a chat's links, photos and documents are listed newest first, and searched", async () => {
  const { ann, ben, chatId } = await newChat(server);
  await ann.say(site.page('/sale', { title: '100% Wolle' }));
  await ben.socket.next('message.updated');
  await ann.say('https://example.org/a and https://xn--mnchen-3ya.de', { link_preview: false });
  await ann.erase(await ann.say('https://example.org/deleted', { link_preview: false }));
  const files = await Promise.all(
    ['Счёт.txt', 'a_b.txt'].map((name) => ann.upload(Buffer.from('a'), name)),
  );
  await ann.say('', { attachment_ids: files.map(({ id }) => id) });

  const found = async (list, query) =>
    (await ben.call(list, { params: { id: chatId }, query })).items.map(
      (item) => item.link?.domain ?? item.attachment.name,
    );
  expect(await found('listSharedLinks')).toEqual(['münchen.de', 'example.org', '127.0.0.1']);
  for (const [q, domain] of [
    ['wolle', '127.0.0.1'],
    ['100%', '127.0.0.1'],
    ['EXAMPLE', 'example.org'],
    ['münchen', 'münchen.de'],
  ]) {
    expect(await found('listSharedLinks', { q })).toEqual([domain]);
  }
  expect(await found('listSharedFiles', { kind: 'document', q: 'СЧЁТ' })).toEqual(['Счёт.txt']);
  expect(await found('listSharedFiles', { kind: 'document', q: 'b a' })).toEqual(['a_b.txt']);
  expect(await found('listSharedFiles', { kind: 'photo' })).toEqual([]);
});
