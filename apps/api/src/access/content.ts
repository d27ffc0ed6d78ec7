import { and, desc, eq, gte, inArray, isNull, or, type Placeholder } from 'drizzle-orm';
import type { Db } from '../db/database';
import {
  albums,
  files,
  memberships,
  messageAttachments,
  messages,
  plans,
  polls,
  posts,
} from '../db/schema';
import { notFound } from '../platform/errors';
import { requireOwnPhotos } from './files';
import { isActive, membershipOf, type Membership } from './groups';

const tables = { post: posts, plan: plans, poll: polls, album: albums };

/** Something that a member made in a group. */
export interface Item {
  kind: keyof typeof tables;
  id: string;
  /** The part of it that was asked for, which a refusal then names instead. */
  part?: string;
}

export interface ItemAccess {
  authorId: string;
  /** The caller's membership of the item's group. */
  member: Membership;
}

export const isUnexpired = (now: Date | Placeholder) =>
  or(isNull(posts.expiresAt), gte(posts.expiresAt, now));

export async function requireItem(db: Db, userId: string, { kind, id, part }: Item, now: Date) {
  const table = tables[kind];
  const [access]: ItemAccess[] = await db
    .select({ authorId: table.authorId, member: memberships })
    .from(table)
    .innerJoin(memberships, and(membershipOf(userId, table.groupId), isActive))
    .where(and(eq(table.id, id), kind === 'post' ? isUnexpired(now) : undefined));
  if (!access) throw notFound(part ?? kind);
  return access;
}

/**
 * Each must be a photo from this chat or an upload of the caller's own. Holds off the sweep, and
 * returns who first sent each of those from the chat.
 */
export async function requireAlbumPhotos(
  db: Db,
  userId: string,
  conversationId: string,
  photoIds: string[],
) {
  const inChat = await db
    .select({ id: files.id, senderId: messages.senderId })
    .from(messageAttachments)
    .innerJoin(messages, eq(messages.id, messageAttachments.messageId))
    .innerJoin(files, and(eq(files.id, messageAttachments.fileId), eq(files.kind, 'photo')))
    .where(and(eq(messageAttachments.conversationId, conversationId), inArray(files.id, photoIds)))
    .orderBy(desc(messages.seq))
    .for('key share', { of: files });
  const rest = photoIds.filter((id) => !inChat.some((photo) => photo.id === id));
  await requireOwnPhotos(db, userId, rest);
  return new Map(inChat.map(({ id, senderId }) => [id, senderId]));
}
