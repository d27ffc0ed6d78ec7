import { DAY } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { plans, postReplies, posts } from '../../../api/src/db/schema';
import { countTo } from '../../../api/test/chatting';
import { allPages, at, newFamily, uploadPhoto } from '../../../api/test/family';
import { startServer } from '../../../api/test/harness';
import { signedInApp } from '../../test/test-app';
import { watchItem, watchList } from '../../test/watching';

let server;
beforeAll(async () => void (server = await startServer({ RATE_LIMIT_FACTOR: '10' })));
afterAll(() => server.stop());

const dayFromNow = (days: number) => new Date(Date.now() + days * DAY);

/** A group whose lists run past one page, and what Ann's screens show of it. */
async function newWorld() {
  const family = await newFamily(server);
  const { ann, group } = family;
  const thread = await ann.call('createPost', at(group, { kind: 'update', text: 'Thread' }));
  const album = await ann.call('createAlbum', at(group, { title: 'Kept' }));
  const photos = await Promise.all(countTo(4).map(() => uploadPhoto(ann)));
  const { db } = server.ctx;
  const made = { groupId: group.id, authorId: family.ben.id, createdAt: dayFromNow(-1) };
  await db
    .insert(posts)
    .values(countTo(104).map((n) => ({ ...made, kind: 'update', text: `${n}` })));
  await db
    .insert(postReplies)
    .values(countTo(52).map((n) => ({ ...made, postId: thread.id, text: `${n}` })));
  await db
    .insert(plans)
    .values(countTo(52).map((n) => ({ ...made, title: `${n}`, startsAt: dayFromNow(n) })));

  const lists = [
    ['listPosts', at(group)],
    ['listReplies', at(thread)],
    ['listPlans', { ...at(group), query: { when: 'upcoming' } }],
    ['listPlans', { ...at(group), query: { when: 'past' } }],
    ['listStories', at(group)],
    ['listPolls', at(group)],
    ['listAlbums', at(group)],
    ['listAlbumPhotos', { ...at(album), query: { order: 'oldest' } }],
    ['listMembers', at(group)],
    ['listActivity', undefined],
  ];
  const details = [
    ['getPost', thread],
    ['getAlbum', album],
    ['getGroup', group],
    ['getProfile', family.ben],
  ];
  return { ...family, thread, album, photos, lists, details };
}

/** Each takes the world, someone to act, and a number to choose by. */
function writesIn({ ann, group, thread, album, photos }) {
  const onOneOf = (list: string, parent, write) => async (user, n: number) => {
    const items = await allPages(ann, list, at(parent));
    if (items.length > 0) await write(user, items[(n % 2 ? n : n % 3) % items.length], n);
  };
  const erase = (name: string) => (_user, item) =>
    item.id !== thread.id && item.id !== album.id && ann.call(name, at(item));
  return {
    post: (user, n) =>
      user.call('createPost', at(group, { kind: n % 3 ? 'update' : 'story', text: `${n}` })),
    like: onOneOf('listPosts', group, (user, post, n) =>
      user.call('likePost', at(post, { liked: n % 5 > 1 })),
    ),
    likeThread: (user, n) => user.call('likePost', at(thread, { liked: n % 5 > 1 })),
    deletePost: onOneOf('listPosts', group, erase('deletePost')),
    reply: (user, n) => user.call('createReply', at(thread, { text: `${n}` })),
    deleteReply: onOneOf('listReplies', thread, erase('deleteReply')),
    plan: (user, n) =>
      user.call('createPlan', at(group, { title: `${n}`, starts_at: dayFromNow((n % 80) - 20.5) })),
    answer: onOneOf('listPlans', group, (user, plan, n) =>
      user.call('answerPlan', at(plan, { answer: n % 5 ? 'going' : 'no' })),
    ),
    deletePlan: onOneOf('listPlans', group, erase('deletePlan')),
    poll: (user, n) =>
      user.call('createPoll', at(group, { question: `${n}`, options: ['a', 'b'] })),
    vote: onOneOf('listPolls', group, (user, poll, n) =>
      user.call('vote', at(poll, { option_ids: [poll.options[n % 2].id] })),
    ),
    deletePoll: onOneOf('listPolls', group, erase('deletePoll')),
    album: (user, n) => user.call('createAlbum', at(group, { title: `${n}` })),
    deleteAlbum: onOneOf('listAlbums', group, erase('deleteAlbum')),
    addPhoto: (_user, n) =>
      ann.attempt('addAlbumPhotos', at(album, { photo_ids: [photos[n % photos.length].id] })),
    deletePhoto: onOneOf('listAlbumPhotos', album, erase('deleteAlbumPhoto')),
    profile: (user, n) =>
      user.call('updateMe', { body: { display_name: `Name ${n}`, bio: `${n}` } }),
    renameGroup: (_user, n) => ann.call('updateGroup', at(group, { name: `Group ${n}` })),
  };
}

test.each([1, 2])('the old state plus the events equals a fresh fetch (seed %i)', async (seed) => {
  const world = await newWorld();
  const { ann, ben, cat } = world;
  const app = await signedInApp(server.url, ann);
  let lists = [];
  let details = [];

  function closeScreens() {
    for (const screen of [...lists.splice(0), ...details.splice(0)]) screen.close();
  }
  async function openScreens() {
    if (lists.length > 0) return;
    lists = await Promise.all(world.lists.map(([name, input]) => watchList(app, name, input)));
    details = await Promise.all(world.details.map(([name, item]) => watchItem(app, name, item)));
    app.account.people.need(ben.id);
  }

  async function expectSameAsServer() {
    app.goOnline();
    await openScreens();
    const fresh = await Promise.all(world.lists.map(([name, input]) => allPages(ann, name, input)));
    const one = await Promise.all(world.details.map(([name, item]) => ann.call(name, at(item))));
    const me = await ann.call('getMe');
    const { people } = await ann.call('lookUpPeople', { body: { ids: [ben.id] } });
    const compare = () => {
      lists.forEach(({ items, result }, index) => {
        const length = result().hasNextPage ? items().length : Infinity;
        expect(items(), world.lists[index][0]).toEqual(fresh[index].slice(0, length));
      });
      expect(details.map(({ result }) => result().data)).toEqual(one);
      expect(app.account.people.state.getState()).toMatchObject({
        me,
        byId: { [ben.id]: people[0] },
      });
    };
    await vi.waitFor(compare, { timeout: 60_000 });
  }

  // Requests and frames overtake each other.
  const delays = fc.sample(fc.nat(25), { seed, numRuns: 500 });
  let turn = 0;
  app.proxy.onRequest = app.proxy.onFrame = () =>
    new Promise((resolve) => setTimeout(resolve, delays[turn++ % delays.length]));

  const actions = {
    ...writesIn(world),
    openScreens,
    closeScreens,
    loadMore: (_user, n) => void lists[n % 3]?.loadMore(),
    goOffline: app.goOffline,
    goOnline: app.goOnline,
    async restart() {
      closeScreens();
      await app.restart();
    },
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(2), fc.nat(999));
  await openScreens();
  for (const [index, [name, who, n]] of fc
    .sample(step, { seed, numRuns: 75, unbiased: true })
    .entries()) {
    await actions[name]([ann, ben, cat][who], n);
    if (index % 15 === 14) await expectSameAsServer();
  }
  for (const list of lists) while (list.result().hasNextPage) await list.loadMore();
  await expectSameAsServer();
});
