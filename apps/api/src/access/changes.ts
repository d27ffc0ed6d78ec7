import { and, eq, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { albumPhotos, albums, memberships, plans, polls, postReplies, posts } from '../db/schema';
import { isUnexpired } from './content';
import { isActive, membershipOf } from './groups';

/** An array of the audiences whose entries in the change log a person may read. */
export const audiencesOf = (userId: Placeholder): SQL => sql`(${userId}::uuid || array(
  select mine.group_id from ${memberships} mine
  where mine.user_id = ${userId} and mine.state = 'active'))`;

/** Those of the ids that are posts, replies, plans, polls, albums or album photos that a person may see. */
export async function findVisibleItems(db: Db, userId: string, ids: string[], now: Date) {
  const among = (table: typeof posts | typeof plans | typeof polls | typeof albums, also?: SQL) =>
    db
      .select({ id: table.id })
      .from(table)
      .innerJoin(memberships, and(membershipOf(userId, table.groupId), isActive))
      .where(and(inArray(table.id, ids), also));
  const rows = await unionAll(
    among(posts, isUnexpired(now)),
    db
      .select({ id: postReplies.id })
      .from(postReplies)
      .innerJoin(posts, and(eq(posts.id, postReplies.postId), isUnexpired(now)))
      .innerJoin(memberships, and(membershipOf(userId, posts.groupId), isActive))
      .where(inArray(postReplies.id, ids)),
    among(plans),
    among(polls),
    among(albums),
    db
      .select({ id: albumPhotos.id })
      .from(albumPhotos)
      .innerJoin(albums, eq(albums.id, albumPhotos.albumId))
      .innerJoin(memberships, and(membershipOf(userId, albums.groupId), isActive))
      .where(inArray(albumPhotos.id, ids)),
  );
  return new Set(rows.map(({ id }) => id));
}
