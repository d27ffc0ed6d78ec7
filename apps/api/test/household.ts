import { expect } from 'vitest';
import { countTo, inChat, newChat } from './chatting';
import { makePdf, makePhoto } from './fixtures';
import { clientOf } from './harness';

/** Fills a server, and returns a check that another server holds the same and carries on. */
export async function moveIn(server) {
  const { ann, ben, chatId } = await newChat(server);
  const photo = await ann.upload(await makePhoto({ width: 800, height: 600 }), 'beach.jpg');
  const pdf = await ann.upload(makePdf({ pages: 2 }), 'Счёт №7.pdf');
  await ann.call('updateMe', { body: { avatar_id: photo.id } });
  for (let round = 0; round < 11; round++)
    await Promise.all(countTo(100).map((n) => ben.say(`${n}`)));
  await ben.react(
    await ann.say(`"It's" \\ 旅 🎉\r\n\t$1`, { attachment_ids: [photo.id, pdf.id] }),
    '👍',
  );

  const urls = [photo.url, photo.thumbnail_url, pdf.url, pdf.thumbnail_url];
  const seenBy = async (user) => ({
    page: await user.page(),
    summary: await user.summary(),
    files: await Promise.all(
      urls.map(async (url) => (await user.request('GET', url)).body.toString('hex')),
    ),
  });
  const before = await seenBy(ben);

  return async function expectSameAt(other) {
    const { token } = await other.call('signIn', {
      body: { email: ben.email, password: ben.password },
    });
    const returned = await inChat(clientOf(other.url, token), chatId);
    expect(await seenBy(returned)).toEqual(before);
    expect((await returned.page({ before: 51 })).messages).toHaveLength(50);
    expect((await returned.say()).seq).toBeGreaterThan(before.page.messages.at(-1).seq);
  };
}
