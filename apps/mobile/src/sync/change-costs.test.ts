import { inChunks } from '@pgc/shared';
import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { albumPhotos, files, posts } from '../../../api/src/db/schema';
import { countTo } from '../../../api/test/chatting';
import { at, quickUser, uploadPhoto } from '../../../api/test/family';
import { newGroup, startServer } from '../../../api/test/harness';
import { signedInApp, until } from '../../test/test-app';
import { watchItem, watchList } from '../../test/watching';

const KB = 1024;

let server;
const connections: Socket[] = [];
beforeAll(async () => {
  server = await startServer();
  server.app.server.on('connection', (connection) => connections.push(connection));
});
afterAll(() => server.stop());

/** In both directions, with every header. */
const bytesSoFar = () =>
  connections.reduce((sum, one) => sum + one.bytesRead + one.bytesWritten, 0);

async function quiet({ account }) {
  await account.socket.answers();
  await until(() => !account.queryClient.isFetching());
}

test('a like and a new bio each cost twenty open apps under 30 KB', async () => {
  const people = await Promise.all(countTo(20).map((n) => quickUser(server, `Cousin ${n}`)));
  const [ann, ben] = people;
  const group = await newGroup(ann, ...people.slice(1));
  const older = { groupId: group.id, authorId: ann.id, kind: 'update', createdAt: new Date(0) };
  await server.ctx.db
    .insert(posts)
    .values(countTo(60).map(() => ({ ...older, text: randomUUID() })));
  const photos = await Promise.all(countTo(10).map(() => uploadPhoto(ann)));
  const form = { kind: 'update', text: 'Look', photo_ids: photos.map(({ id }) => id) };
  const post = await ann.call('createPost', at(group, form));

  const apps = await Promise.all(people.map((person) => signedInApp(server.url, person)));
  const feeds = await Promise.all(apps.map((app) => watchList(app, 'listPosts', at(group))));
  await Promise.all(apps.map((app) => watchList(app, 'listActivity')));
  const profile = await watchItem(apps[1], 'getProfile', ann);
  await Promise.all(apps.map((app) => app.account.lists.catchUp()));

  async function cost(change, isShown) {
    await Promise.all(apps.map(quiet));
    const before = bytesSoFar();
    await change();
    await until(isShown);
    await Promise.all(apps.map(quiet));
    return bytesSoFar() - before;
  }

  const like = await cost(
    () => ben.call('likePost', at(post, { liked: true })),
    () => feeds.every((feed) => feed.items()[0].like_count === 1),
  );
  expect(feeds.map((feed) => feed.items()[0].liked)).toEqual(people.map((one) => one === ben));
  const bio = await cost(
    () => ann.call('updateMe', { body: { bio: 'Gardening' } }),
    () => profile.result().data.bio === 'Gardening',
  );
  expect(like).toBeLessThan(30 * KB);
  expect(bio).toBeLessThan(30 * KB);
});

test('at the end of 5,000 photos, one more or a reconnect takes at most 3 requests', async () => {
  const [ann, ben] = await Promise.all([quickUser(server), quickUser(server)]);
  const group = await newGroup(ann, ben);
  const album = await ben.call('createAlbum', at(group, { title: 'Everything' }));
  const { db } = server.ctx;
  const [file] = await db
    .select()
    .from(files)
    .where(eq(files.id, (await uploadPhoto(ben)).id));
  const entry = { albumId: album.id, uploaderId: ben.id, createdAt: new Date() };
  const entries = countTo(5000).map((position) => ({ ...entry, position, fileId: randomUUID() }));
  for (const some of inChunks(entries, 1000)) {
    await db.insert(files).values(some.map(({ fileId }) => ({ ...file, id: fileId })));
    await db.insert(albumPhotos).values(some);
  }

  const app = await signedInApp(server.url, ann);
  await app.account.lists.catchUp();
  await watchList(app, 'listAlbums', at(group));
  const heading = await watchItem(app, 'getAlbum', album);
  const wall = await watchList(app, 'listAlbumPhotos', {
    ...at(album),
    query: { order: 'oldest' },
  });
  while (wall.result().hasNextPage) await wall.loadMore();

  async function requestsFor(action, photoCount: number) {
    app.proxy.requests.length = 0;
    await action();
    await until(() => app.account.socket.isOnline() && app.proxy.count('GET /changes'));
    await until(() => wall.items().length === photoCount);
    await quiet(app);
    return app.proxy.requests;
  }
  const addPhoto = async () =>
    ben.call('addAlbumPhotos', at(album, { photo_ids: [(await uploadPhoto(ben)).id] }));
  const whileAway = (action) => async () => {
    app.goOffline();
    await action();
    app.goOnline();
    // A reconnect's last request must not count toward the next action.
    await until(() => app.proxy.count('GET /notifications'));
  };

  expect(await requestsFor(addPhoto, 5001)).toHaveLength(1);
  expect(
    (
      await requestsFor(
        whileAway(() => {}),
        5001,
      )
    ).slice(3),
  ).toEqual([]);
  expect((await requestsFor(whileAway(addPhoto), 5002)).slice(3)).toEqual([]);
  expect(wall.items().map(({ position }) => position)).toEqual(countTo(5002));
  expect(heading.result().data.photo_count).toBe(5002);
});
