import { randomUUID } from 'node:crypto';
import { ClientFrame, endpoints } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, inChat, received, sendFrame } from '../../test/chatting';
import { at, newFamily, quickUser, uploadPhoto } from '../../test/family';
import { clientOf, PASSWORD, startServer } from '../../test/harness';

const ROLES = ['stranger', 'requester', 'removed', 'member', 'admin', 'owner'];
const OK = 'ok';
const ANYONE = [OK, OK, OK, OK, OK, OK];
const MEMBERS = [404, 404, 404, OK, OK, OK];
const ADMINS = [404, 404, 404, 403, OK, OK];
const OWNER = [404, 404, 404, 403, 403, OK];
/** Stands in all that the group holds, and must be in no answer to anyone outside it. */
const SECRET = 'Confidential';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** A group with one of everything, all made by Dan, a member who is never the caller. */
async function newWorld() {
  const { ann, ben, cat, dan, group, chatId, seat, invite } = await newFamily(server);
  const [stranger, requester, removed, applicant] = await Promise.all(
    Array.from({ length: 4 }, () => quickUser(server)),
  );
  const code = await invite();
  const join = (user) => user.call('joinGroup', { body: { code: code.code } });
  await join(removed);
  await ann.call('removeMember', { params: seat(removed) });
  await ann.call('updateGroup', at(group, { join_mode: 'request', description: SECRET }));
  await Promise.all([requester, applicant].map(join));
  await dan.call('updateMe', { body: { display_name: SECRET } });

  const make = {
    post: () => dan.call('createPost', at(group, { kind: 'update', text: SECRET })),
    reply: async () => dan.call('createReply', at(await make.post(), { text: SECRET })),
    plan: () => dan.call('createPlan', at(group, PLAN)),
    poll: () => dan.call('createPoll', at(group, POLL)),
    album: () => dan.call('createAlbum', at(group, { title: SECRET })),
    async albumPhoto() {
      const album = await make.album();
      await dan.call('addAlbumPhotos', at(album, { photo_ids: [(await uploadPhoto(dan)).id] }));
      return (await dan.call('listAlbumPhotos', at(album))).items[0];
    },
    async message(uploadId = randomUUID()) {
      const file = await dan.upload(Buffer.from(SECRET), `${SECRET}.txt`, { upload_id: uploadId });
      const author = await inChat(dan, chatId);
      await author.say(SECRET, {
        attachment_ids: [file.id],
        mention_ids: [stranger.id, requester.id, removed.id],
      });
      await author.socket.close();
      return (await author.history()).at(-1);
    },
  };
  const callers = [stranger, requester, removed, cat, ben, ann];
  return { callers, group, chat: { id: chatId }, dan, applicant, code, seat, make };
}

const PLAN = { title: SECRET, starts_at: '2090-01-01T10:00:00Z' };
const POLL = { question: SECRET, options: ['a', 'b'] };
const none = () => undefined;
const only = (body) => () => ({ body });
const onGroup =
  (body?) =>
  ({ group }) =>
    at(group, body);
const onChat =
  (body?) =>
  ({ chat }) =>
    at(chat, body);
const onA =
  (thing, body?) =>
  async ({ make }) =>
    at(await make[thing](), body);
const onDan = ({ dan }) => at(dan);
const withCode = ({ code }) => ({ body: { code: code.code } });
const onReaction = async ({ make }) => ({ params: { id: (await make.message()).id, emoji: '👍' } });
const afterNews = async ({ make }) => void (await Promise.all([make.message(), make.plan()]));

const table = {
  signOut: [ANYONE, none],
  signOutEverywhere: [ANYONE, none],
  getMe: [ANYONE, none],
  updateMe: [ANYONE, only({ bio: 'Hello' })],
  changePassword: [ANYONE, only({ current_password: PASSWORD, password: `${PASSWORD}!` })],
  requestDeletion: [ANYONE, only({ password: PASSWORD })],

  getProfile: [MEMBERS, onDan],
  lookUpPeople: [ANYONE, ({ dan }) => ({ body: { ids: [dan.id] } })],
  listBlocks: [ANYONE, none],
  block: [MEMBERS, onDan],
  unblock: [ANYONE, onDan],

  createGroup: [ANYONE, only({ name: 'Another', join_mode: 'invite' })],
  listGroups: [ANYONE, none],
  getGroup: [MEMBERS, onGroup()],
  updateGroup: [ADMINS, onGroup({ name: 'Renamed' })],
  deleteGroup: [OWNER, onGroup({ name: 'Family' })],
  leaveGroup: [[404, 404, 404, OK, OK, 409], onGroup()],
  transferGroup: [OWNER, ({ group, dan }) => at(group, { user_id: dan.id })],
  listMembers: [MEMBERS, onGroup()],
  setMemberRole: [OWNER, ({ seat, dan }) => ({ params: seat(dan), body: { role: 'admin' } })],
  removeMember: [ADMINS, ({ seat, dan }) => ({ params: seat(dan) })],
  createInvite: [ADMINS, onGroup({})],
  listGroupInvites: [ADMINS, onGroup()],
  listMyInvites: [ANYONE, none],
  revokeInvite: [ADMINS, ({ code }) => at(code)],
  previewInvite: [ANYONE, withCode],
  joinGroup: [ANYONE, withCode],
  listJoinRequests: [ADMINS, onGroup()],
  answerJoinRequest: [
    ADMINS,
    ({ seat, applicant }) => ({ params: seat(applicant), body: { approve: true } }),
  ],
  listMyRequests: [ANYONE, none],
  getStanding: [ANYONE, onGroup()],
  withdrawRequest: [[404, OK, 404, 404, 404, 404], onGroup()],

  catchUp: [
    ANYONE,
    async ({ make, dan }) => {
      const { stamp } = await dan.call('catchUp');
      await Promise.all([make.reply(), make.plan(), make.poll(), make.albumPhoto()]);
      await dan.call('updateMe', { body: { bio: SECRET } });
      return { query: { after: stamp } };
    },
  ],
  findGoneItems: [ANYONE, async ({ make }) => ({ body: { ids: [(await make.post()).id] } })],

  listConversations: [ANYONE, afterNews],
  getConversation: [MEMBERS, onChat()],
  listContacts: [ANYONE, none],
  openDirect: [MEMBERS, ({ dan }) => ({ body: { user_id: dan.id } })],
  markRead: [MEMBERS, onChat({ seq: 0 })],
  listMessages: [MEMBERS, onChat()],
  syncConversations: [ANYONE, () => ({ body: { epoch: null, checksums: [] } })],
  listRevisions: [MEMBERS, ({ chat }) => ({ params: chat, query: { after: 0 } })],
  listChanges: [MEMBERS, ({ chat }) => ({ params: chat, query: { after: 0 } })],
  cancelSend: [MEMBERS, ({ chat }) => ({ params: { ...chat, client_id: randomUUID() } })],
  sendMessage: [MEMBERS, ({ chat }) => at(chat, sendFrame(chat.id))],
  editMessage: [[404, 404, 404, 403, 403, 403], onA('message', { body: 'Hello' })],
  deleteMessage: [ADMINS, onA('message')],
  addReaction: [MEMBERS, onReaction],
  removeReaction: [MEMBERS, onReaction],
  listSharedFiles: [MEMBERS, ({ chat }) => ({ params: chat, query: { kind: 'photo' } })],
  listSharedLinks: [MEMBERS, onChat()],
  search: [ANYONE, ({ make }) => make.message().then(() => ({ query: { q: SECRET } }))],
  previewLink: [ANYONE, () => ({ body: { url: server.url } })],
  getUploadStatus: [
    ANYONE,
    async ({ make }) => {
      const id = randomUUID();
      await make.message(id);
      return at({ id });
    },
  ],
  discardUpload: [ANYONE, () => at({ id: randomUUID() })],

  cancelPost: [ANYONE, () => ({ params: { client_id: randomUUID() } })],
  cancelReply: [ANYONE, () => ({ params: { client_id: randomUUID() } })],
  createPost: [MEMBERS, onGroup({ kind: 'story', text: 'Hello' })],
  listPosts: [MEMBERS, onGroup()],
  listStories: [MEMBERS, onGroup()],
  getPost: [MEMBERS, onA('post')],
  deletePost: [ADMINS, onA('post')],
  likePost: [MEMBERS, onA('post', { liked: true })],
  listReplies: [MEMBERS, onA('post')],
  createReply: [MEMBERS, onA('post', { text: 'Hello' })],
  deleteReply: [ADMINS, onA('reply')],
  createPlan: [MEMBERS, onGroup(PLAN)],
  listPlans: [MEMBERS, onGroup()],
  getPlan: [MEMBERS, onA('plan')],
  answerPlan: [MEMBERS, onA('plan', { answer: 'going' })],
  updatePlan: [ADMINS, onA('plan', { location: 'Park' })],
  deletePlan: [ADMINS, onA('plan')],
  createPoll: [MEMBERS, onGroup(POLL)],
  listPolls: [MEMBERS, onGroup()],
  getPoll: [MEMBERS, onA('poll')],
  vote: [
    MEMBERS,
    ({ make }) => make.poll().then((poll) => at(poll, { option_ids: [poll.options[0].id] })),
  ],
  deletePoll: [ADMINS, onA('poll')],
  createAlbum: [MEMBERS, onGroup({ title: 'Summer' })],
  listAlbums: [MEMBERS, onGroup()],
  getAlbum: [MEMBERS, onA('album')],
  deleteAlbum: [ADMINS, onA('album')],
  listAlbumPhotos: [MEMBERS, onA('album')],
  addAlbumPhotos: [
    MEMBERS,
    async ({ make }, caller) =>
      at(await make.album(), { photo_ids: [(await uploadPhoto(caller)).id] }),
  ],
  deleteAlbumPhoto: [ADMINS, onA('albumPhoto')],

  listActivity: [ANYONE, afterNews],
  countUnseenActivity: [ANYONE, none],
  markActivitySeen: [ANYONE, only({ through: PLAN.starts_at })],
  listNotifications: [ANYONE, afterNews],
  markNotificationsRead: [ANYONE, ({ group }) => ({ body: { kind: 'post', id: group.id } })],
  unregisterDevice: [ANYONE, none],
  getNotificationPrefs: [ANYONE, none],
  updateNotificationPrefs: [ANYONE, only({ polls: false })],
  muteGroup: [MEMBERS, onGroup({ muted: true })],
  registerDevice: [ANYONE, only({ push_token: 'local', platform: 'test' })],
};

const overSocket = (act) => async (world, _caller, client) => {
  const socket = await client.connect().catch(() => null);
  if (!socket) return { status: 401 };
  const frame = await act(socket, world).finally(socket.close);
  return { status: frame.error?.code === 'not_found' ? 404 : frame.error ? 400 : 200, body: frame };
};
const ping = overSocket(async (socket) => (await received(socket, 'pong'))[0]);
const routeOf = ({ method, path }) => `${method} ${path}`;

const everything = {
  ...Object.fromEntries(
    Object.entries(table).map(([name, [expected, inputFor]]) => [
      routeOf(endpoints[name]),
      [
        expected,
        async (world, caller, client) => client.attempt(name, await inputFor(world, caller)),
      ],
    ]),
  ),
  'POST /media': [ANYONE, (_world, _caller, client) => client.tryUpload(Buffer.from('a'), 'a.txt')],
  'GET /media/:id': [
    MEMBERS,
    async ({ make }, _, client) => client.request('GET', (await make.message()).attachments[0].url),
  ],
  'GET /media/:id/thumbnail': [
    MEMBERS,
    async ({ make }, _, client) =>
      client.request('GET', (await make.albumPhoto()).photo.thumbnail_url),
  ],
  'GET /media/:id/tile': [
    MEMBERS,
    async ({ make }, _, client) => client.request('GET', (await make.albumPhoto()).photo.tile_url),
  ],
  'frame checksum.get': [
    ANYONE,
    overSocket((socket) => {
      socket.send({ type: 'checksum.get' });
      return socket.next('checksum');
    }),
  ],
  'frame ping': [ANYONE, ping],
  'frame message.send': [
    MEMBERS,
    overSocket((socket, { chat }) => answerTo(socket, sendFrame(chat.id))),
  ],
};

test('the table holds every route and frame that needs a session', async () => {
  const routes = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path: path.replace(/{(\w+)}/g, ':$1'),
      isPublic: security.length === 0,
    })),
  );
  const frames = ClientFrame.options.map((frame) => `frame ${frame.shape.type.value}`);
  const guarded = routes.filter(({ isPublic }) => !isPublic).map(routeOf);
  expect(Object.keys(everything).sort()).toEqual([...guarded, ...frames].sort());
  for (const { path } of routes.filter(({ isPublic }) => isPublic)) {
    expect(path).toMatch(
      /^\/(auth\/(signup|signin|verify|reset)\b|invites\/inspect$|unsubscribe$|health$|server$)/,
    );
  }
});

let worldForReading;

test.each(Object.entries(everything))('%s', async (route, [expected, call]) => {
  let world = await (route.startsWith('GET') ? (worldForReading ??= newWorld()) : newWorld());
  expect((await call(world, world.dan, clientOf(server.url))).status).toBe(401);

  const outcomes = {};
  for (const [index, role] of ROLES.entries()) {
    const caller = world.callers[index];
    const { status, body } = await call(world, caller, caller);
    outcomes[role] = status < 300 ? OK : status;
    const answer = JSON.stringify(body ?? '').replace(caller.email, '');
    expect(answer, role).not.toContain('@example.org');
    if (index < ROLES.indexOf('member')) expect(answer, role).not.toContain(SECRET);
    // What the admin has just changed or removed must be there again for the owner.
    if (role === 'admin' && expected === ADMINS) world = await newWorld();
  }
  expect(outcomes).toEqual(Object.fromEntries(ROLES.map((role, index) => [role, expected[index]])));
});

test("a group's events reach its members' sockets and nobody else's", async () => {
  const { callers, make, dan } = await newWorld();
  for (const caller of callers) await caller.call('registerDevice', table.registerDevice[1]());
  const sockets = await Promise.all(callers.map((caller) => caller.connect()));
  const { id } = await make.message();
  await Promise.all([make.reply(), make.plan(), make.poll(), make.albumPhoto()]);
  await dan.call('addReaction', { params: { id, emoji: '👍' } });
  await dan.call('deleteMessage', at({ id }));

  await Promise.all(sockets.slice(ROLES.indexOf('member')).map((one) => one.next('notification')));
  const heard = await Promise.all(
    sockets.map(async (socket) => {
      await received(socket, 'pong');
      return [...new Set(socket.frames.map(({ type }) => type))].sort();
    }),
  );
  const inside = [
    'changed',
    'message.deleted',
    'message.new',
    'notification',
    'pong',
    'reaction.changed',
  ];
  expect(heard).toEqual([['pong'], ['pong'], ['pong'], inside, inside, inside]);
});
