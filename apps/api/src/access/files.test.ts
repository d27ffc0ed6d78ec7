import { DAY, HOUR } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { inChat, newChat } from '../../test/chatting';
import { makePhoto } from '../../test/fixtures';
import { newGroup, startServer } from '../../test/harness';
import { blobKeys, statusOf } from '../../test/stored';
import { files } from '../db/schema';
import { releaseFiles } from '../features/media/sweep';
import { isUnreferenced } from './files';

let server, stranger, ann, ben, group, removeBen, photo;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  stranger = await server.newUser();
  ({ ann, ben, group, removeBen } = await newChat(server));
  photo = await ann.upload(await makePhoto(), 'a.jpg');
});
afterAll(() => server.stop());

async function sees(user) {
  const status = await statusOf(user, photo.url);
  expect([200, 404]).toContain(status);
  expect(await statusOf(user, photo.thumbnail_url)).toBe(status);
  return status === 200;
}
const isOnDisk = async ({ id } = photo) => (await blobKeys(server)).some((key) => key.includes(id));
const sweepAfter = (ms) => {
  server.clock.advance(ms);
  return server.runJob('sweep-files');
};

const inGroup = (name, body) => ann.call(name, { params: { id: group.id }, body });
const uses = {
  message: () => ann.say('', { attachment_ids: [photo.id] }),
  post: () => inGroup('createPost', { kind: 'update', photo_ids: [photo.id] }),
  'group photo': () => inGroup('updateGroup', { photo_id: photo.id }),
  async album() {
    const { id } = await inGroup('createAlbum', { title: 'Summer' });
    await ann.call('addAlbumPhotos', { params: { id }, body: { photo_ids: [photo.id] } });
  },
};

describe('who may read a file', () => {
  it.each(Object.keys(uses))('follows its %s', async (use) => {
    expect([await sees(ann), await sees(ben)]).toEqual([true, false]);
    await uses[use]();
    await sweepAfter(2 * DAY);
    expect([await sees(ann), await sees(ben), await sees(stranger)]).toEqual([true, true, false]);
    await removeBen();
    expect(await sees(ben)).toBe(false);
  });

  it('leaves out its uploader once they have been removed', async () => {
    photo = await ben.upload(await makePhoto(), 'b.jpg');
    await ben.say('', { attachment_ids: [photo.id] });
    await removeBen();
    expect([await sees(ann), await sees(ben)]).toEqual([true, false]);
  });

  it('is nobody once its story has expired', async () => {
    await inGroup('createPost', { kind: 'story', photo_ids: [photo.id] });
    server.clock.advance(23 * HOUR);
    expect(await sees(ben)).toBe(true);
    server.clock.advance(HOUR + 1);
    expect([await sees(ann), await sees(ben)]).toEqual([false, false]);
  });

  it('is, for an avatar, those who know the person and the admins they apply to', async () => {
    photo = await stranger.upload(await makePhoto(), 'me.jpg');
    await stranger.call('updateMe', { body: { avatar_id: photo.id } });
    expect([await sees(stranger), await sees(ann)]).toEqual([true, false]);
    await inGroup('updateGroup', { join_mode: 'request' });
    const { code } = await inGroup('createInvite', {});
    await stranger.call('joinGroup', { body: { code } });
    expect([await sees(ann), await sees(ben)]).toEqual([true, false]);
    await newGroup(ben, stranger);
    expect(await sees(ben)).toBe(true);
  });

  it("is not widened by attaching a file that one may not read, or showing someone else's as one's own", async () => {
    await uses.message();
    const elsewhere = await inChat(stranger, (await newGroup(ben, stranger)).conversation_id);
    expect((await elsewhere.say('', { attachment_ids: [photo.id] })).type).toBe('message.rejected');
    expect((await ben.attempt('updateMe', { body: { avatar_id: photo.id } })).status).toBe(404);
    expect(await sees(stranger)).toBe(false);
  });
});

describe('a file is erased', () => {
  it('after a day unused', async () => {
    await sweepAfter(23 * HOUR);
    expect(await sees(ann)).toBe(true);
    await sweepAfter(2 * HOUR);
    expect([await sees(ann), await isOnDisk()]).toEqual([false, false]);
  });

  it('with its message', async () => {
    await ann.erase(await uses.message());
    expect([await sees(ann), await sees(ben), await isOnDisk()]).toEqual([false, false, false]);
  });

  it('with its message only if no album holds it', async () => {
    const ack = await uses.message();
    await uses.album();
    await ann.erase(ack);
    expect(await sees(ben)).toBe(true);
  });

  it('by a later sweep when the store was down at the time', async () => {
    const ack = await uses.message();
    vi.spyOn(server.ctx.blobs, 'remove').mockRejectedValueOnce(new Error('The store is down'));
    expect((await ann.erase(ack)).status).toBe(204);
    expect([await sees(ann), await isOnDisk()]).toEqual([false, true]);
    await sweepAfter(DAY + HOUR);
    expect(await isOnDisk()).toBe(false);
  });

  it('or attached, never both, when the two race', async () => {
    for (let round = 0; round < 30; round++) {
      const note = await ann.upload(Buffer.from('Milk'), 'a.txt');
      const headStart = async () => {
        for (let step = 0; step < round % 6; step++) await server.ctx.db.execute(sql`select 1`);
      };
      const [answer] = await Promise.all([
        ann.say('', { attachment_ids: [note.id] }),
        headStart().then(() => releaseFiles(server.ctx, [note.id])),
      ]);
      const outcome = [answer.error?.code, await statusOf(ben, note.url), await isOnDisk(note)];
      expect([
        [undefined, 200, true],
        ['attachment_missing', 404, false],
      ]).toContainEqual(outcome);
    }
  });
});

it('knows every table that can refer to a file', async () => {
  const { db } = server.ctx;
  const { rows } = await db.execute(
    sql`select conrelid::regclass::text as name from pg_constraint
      where confrelid = 'files'::regclass and conrelid <> 'file_passages'::regclass`,
  );
  const query = db.select().from(files).where(isUnreferenced).toSQL().sql;
  const checked = [...query.matchAll(/select from "(\w+)"/g)].map((match) => match[1]);
  expect(checked.sort()).toEqual(rows.map((row) => row.name).sort());
});
