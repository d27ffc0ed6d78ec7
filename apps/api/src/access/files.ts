import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { isAmong, preparedOnce } from '../db/prepared';
import {
  albumPhotos,
  albums,
  blocks,
  files,
  groups,
  memberships,
  messageAttachments,
  messageLinks,
  participants,
  postPhotos,
  posts,
  users,
} from '../db/schema';
import { notFound } from '../platform/errors';
import { isKnownTo } from './people';

const isMemberOf = (viewerId: SQLWrapper, groupId: PgColumn) => sql`exists (
  select from ${memberships} mine
  where mine.group_id = ${groupId} and mine.user_id = ${viewerId} and mine.state = 'active')`;

const takesPartIn = (viewerId: SQLWrapper, conversationId: PgColumn) => sql`exists (
  select from ${participants} mine
  where mine.conversation_id = ${conversationId} and mine.user_id = ${viewerId})`;

/** Every column that can refer to a file, and who may read the file through that row. */
const references: {
  column: PgColumn;
  isVisible: (viewerId: SQLWrapper, now: SQLWrapper) => SQL;
}[] = [
  {
    column: messageAttachments.fileId,
    isVisible: (viewerId) => takesPartIn(viewerId, messageAttachments.conversationId),
  },
  {
    column: messageLinks.imageId,
    isVisible: (viewerId) => takesPartIn(viewerId, messageLinks.conversationId),
  },
  {
    column: postPhotos.fileId,
    isVisible: (viewerId, now) => sql`exists (
      select from ${posts}
      where ${posts.id} = ${postPhotos.postId} and ${isMemberOf(viewerId, posts.groupId)}
        and (${posts.expiresAt} is null or ${posts.expiresAt} >= ${now}))`,
  },
  {
    column: albumPhotos.fileId,
    isVisible: (viewerId) => sql`exists (
      select from ${albums}
      where ${albums.id} = ${albumPhotos.albumId} and ${isMemberOf(viewerId, albums.groupId)})`,
  },
  {
    // Someone who waits for approval has the group in their list of invitations.
    column: groups.photoId,
    isVisible: (viewerId) => sql`exists (
      select from ${memberships} mine
      where mine.group_id = ${groups.id} and mine.user_id = ${viewerId}
        and mine.state in ('active', 'requested'))`,
  },
  {
    // Avatars also show in one's list of blocked people and in an admin's join requests.
    column: users.avatarId,
    isVisible: (viewerId) => sql`(${isKnownTo(viewerId)}
      or exists (
        select from ${blocks} block
        where block.blocker_id = ${viewerId} and block.blocked_id = ${users.id})
      or exists (
        select from ${memberships} theirs
          join ${memberships} mine on mine.group_id = theirs.group_id
        where theirs.user_id = ${users.id} and theirs.state = 'requested'
          and mine.user_id = ${viewerId} and mine.state = 'active' and mine.role <> 'member'))`,
  },
];

const refersToFile = (column: PgColumn, condition = sql`true`) =>
  sql`exists (select from ${column.table} where ${column} = ${files.id} and ${condition})`;

/** Of a `files` row. */
export const isUnreferenced = sql.join(
  references.map(({ column }) => sql`not ${refersToFile(column)}`),
  sql` and `,
);

/** Of a `files` row. It is its uploader's until something refers to it, then that thing's readers'. */
function isReadableBy(viewerId: SQLWrapper): SQL {
  const now = sql.placeholder('now');
  const reasons = [
    ...references.map(({ column, isVisible }) => refersToFile(column, isVisible(viewerId, now))),
    sql`(${files.uploaderId} = ${viewerId} and ${isUnreferenced})`,
  ];
  return sql`(${sql.join(reasons, sql` or `)})`;
}

const selectReadable = (db: Db) =>
  db
    .select()
    .from(files)
    .where(and(isAmong(files.id, 'fileIds'), isReadableBy(sql.placeholder('viewerId'))));

const readableFiles = preparedOnce((db) => selectReadable(db).prepare('readable_files'));
const lockedReadableFiles = preparedOnce((db) =>
  selectReadable(db).for('key share').prepare('locked_readable_files'),
);

/** In a transaction, `lock` keeps the sweep off the files until the commit. */
export function findReadableFiles(
  db: Db,
  viewerId: string,
  fileIds: string[],
  now: Date,
  { lock = false } = {},
) {
  const query = (lock ? lockedReadableFiles : readableFiles)(db);
  return query.execute({ viewerId, fileIds, now: now.toISOString() });
}

export async function requireReadableFile(db: Db, viewerId: string, fileId: string, now: Date) {
  const [file] = await findReadableFiles(db, viewerId, [fileId], now);
  if (!file) throw notFound('file');
  return file;
}

/** Inside a transaction this also keeps the sweep off the photos until the commit. */
export async function requireOwnPhotos(db: Db, userId: string, fileIds: readonly string[]) {
  const wanted = [...new Set(fileIds)];
  if (wanted.length === 0) return;
  const own = await db
    .select({ id: files.id })
    .from(files)
    .where(and(inArray(files.id, wanted), eq(files.uploaderId, userId), eq(files.kind, 'photo')))
    .for('key share');
  if (own.length < wanted.length) throw notFound('photo');
}
