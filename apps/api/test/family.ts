import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { accounts, files, notificationPrefs, users } from '../src/db/schema';
import { hashPassword } from '../src/features/accounts/secrets';
import { startSession } from '../src/features/accounts/sessions';
import { contentKey, thumbnailKey, tileKey } from '../src/features/media/loose-blobs';
import { makePhoto } from './fixtures';
import { clientOf, newGroup, PASSWORD, type TestServer, type TestUser } from './harness';

const sharedHash = hashPassword(PASSWORD);

/** Skips mail and hashing, for tests that need many people and are not about signing up. */
export async function quickUser({ ctx, url }: TestServer, name = 'Someone'): Promise<TestUser> {
  const id = randomUUID();
  const email = `${id}@example.org`;
  const passwordHash = await sharedHash;
  const token = await ctx.db.transaction(async (tx) => {
    await tx.insert(users).values({ id, displayName: name, createdAt: ctx.clock.now() });
    await tx.insert(accounts).values({ userId: id, email, passwordHash, birthDate: '1990-01-01' });
    await tx.insert(notificationPrefs).values({ userId: id });
    return startSession(tx, id, ctx.clock.now());
  });
  return { id, name, token, email, password: PASSWORD, ...clientOf(url, token) };
}

/** Ann owns the group, Ben is an admin, and Cat and Dan are members. */
export async function newFamily(server: TestServer) {
  const names = ['Ann', 'Ben', 'Cat', 'Dan'];
  const [ann, ben, cat, dan] = await Promise.all(names.map((name) => quickUser(server, name)));
  const group = await newGroup(ann, ben, cat, dan);
  const params = { id: group.id };
  const seat = (user: TestUser) => ({ ...params, user_id: user.id });
  await ann.call('setMemberRole', { params: seat(ben), body: { role: 'admin' } });
  const invite = (body = {}, by = ann) => by.call('createInvite', { params, body });
  return { ann, ben, cat, dan, group, params, seat, invite, chatId: group.conversation_id };
}

export const at = ({ id }, body?) => ({ params: { id }, body });

export const uploadPhoto = async (user: TestUser) =>
  user.upload(await makePhoto({ width: 64, height: 48 }), 'photo.jpg');

export async function isErased({ ctx }: TestServer, { id }) {
  const blobs = await Promise.all(
    [contentKey(id), thumbnailKey(id), tileKey(id)].map((key) => ctx.blobs.read(key)),
  );
  blobs.forEach((blob) => blob?.destroy());
  return (
    blobs.every((blob) => blob === null) && (await ctx.db.$count(files, eq(files.id, id))) === 0
  );
}

export async function allPages(user: TestUser, name, { params = {}, query = {} } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(name, { params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

export const statuses = async (attempts) =>
  (await Promise.all(attempts)).map(({ status }) => status).sort();

export const changeOf = (topic: string) => (frame) =>
  frame.type === 'changed' && frame.topics.includes(topic);
