import { MINUTE } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, countTo, newChat, sendFrame } from '../../../test/chatting';
import { startSite } from '../../../test/fixtures';
import { spawnServer, startServer } from '../../../test/harness';
import { connectSocket } from '../../../test/socket';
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
  const { seq } = await ann.say(page.url);
  expect((await ben.socket.next('message.new')).message.link_preview).toBeNull();

  await page.asked();
  page.answer();
  const { message } = await ben.socket.next('message.updated');
  expect(message.link_preview).toMatchObject({ url: page.url, title: 'A day at the lake' });
  expect((await ben.changes(seq)).messages).toEqual([message]);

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

async function sharedLinks(user, id) {
  await server.ctx.jobs.drain();
  const { items } = await user.call('listSharedLinks', { params: { id } });
  return items.map(({ link }) => link).reverse();
}
const titlesOf = (links) => links.map(({ title }) => title);
const edit = (user, { message_id: id }, body, headers?) =>
  user.request('PATCH', `/messages/${id}`, { body }, headers);

test('four further links get titles that search finds, also after an edit', async () => {
  const { ann, chatId } = await newChat(server);
  const urls = countTo(6).map((n) => site.page(`/stop-${n}`, { title: `Stop ${n}` }));
  const sent = await ann.say(urls.join(' '));
  const links = await sharedLinks(ann, chatId);
  expect(titlesOf(links)).toEqual(['Stop 1', 'Stop 2', 'Stop 3', 'Stop 4', 'Stop 5', null]);
  expect(links.filter((link) => link.image_url)).toEqual([links[0]]);

  await edit(ann, sent, `${urls[1]} ${site.page('/added', { title: 'Lighthouse' })}`);
  expect(await sharedLinks(ann, chatId)).toMatchObject([
    { title: 'Stop 2', image_width: 720 },
    { title: 'Lighthouse', image_url: null },
  ]);
  await expect
    .poll(async () => (await ann.request('GET', '/search?q=lighthouse')).body.items)
    .toMatchObject([{ message: { id: sent.message_id } }]);
});

test('adding a link does not bring back a card that was turned down', async () => {
  const { ann, chatId } = await newChat(server);
  const [declined, extra] = ['Declined', 'Extra'].map((title) => site.page(`/${title}`, { title }));
  await edit(ann, await ann.say(declined, { link_preview: false }), `${declined} ${extra}`);
  expect(titlesOf(await sharedLinks(ann, chatId))).toEqual([null, 'Extra']);
});

test("a card is in the sender's language, by socket, by HTTP and after an edit", async () => {
  const { ann, chatId } = await newChat(server);
  const url = site.route('/hello', ({ headers }, response) =>
    response.end(`<title>${headers['accept-language']}</title>`),
  );
  const reading = (language) => ({
    authorization: `Bearer ${ann.token}`,
    'accept-language': language,
  });
  const socket = await connectSocket(server.url, ann.token, { headers: reading('de') });
  await answerTo(socket, sendFrame(chatId, url));
  await ann.request(
    'POST',
    `/conversations/${chatId}/messages`,
    sendFrame(chatId, url),
    reading('fr'),
  );
  await edit(ann, await ann.say('Soon'), url, reading('pl'));
  expect(titlesOf(await sharedLinks(ann, chatId))).toEqual(['de', 'fr', 'pl']);
});

test("with the account's previews off nothing is fetched, whatever a client asks", async () => {
  const { ann, ben, chatId } = await newChat(server);
  const url = site.page('/secret', { title: 'Secret' });
  const turn = (link_previews) => ann.call('updateMe', { body: { link_previews } });
  expect(await turn(false)).toMatchObject({ link_previews: false });
  expect((await ann.call('previewLink', { body: { url } })).title).toBeNull();
  await ann.say(url, { link_preview: true });
  await ann.say(url, { forwarded: true });
  await edit(ann, await ann.say('Soon'), url);
  await turn(true);
  await server.ctx.jobs.drain();
  expect(site.hits('/secret')).toBe(0);

  await ann.say(url);
  expect(titlesOf(await sharedLinks(ben, chatId))).toEqual([null, null, null, 'Secret']);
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
