import { eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { blocks, participants } from '../db/schema';
import { requireParticipant } from './conversations';

/** The conversations that the placeholder `userId` may read now. */
export const selectReadableChats = (db: Db) =>
  db
    .select({ id: participants.conversationId })
    .from(participants)
    .where(eq(participants.userId, sql.placeholder('userId')));

/** By the placeholder `userId`. Unlike `hasNotBlocked`, it reads the blocks once for all rows. */
export const isNotBlocked = (senderId: SQL) => sql`${senderId} <> all(array(
  select blocked_id from ${blocks} where blocker_id = ${sql.placeholder('userId')}))`;

const readableChats = preparedOnce((db) => selectReadableChats(db).prepare('readable_chats'));

export async function searchableChatIds(db: Db, userId: string, onlyId?: string) {
  const chats = onlyId
    ? [await requireParticipant(db, userId, onlyId)]
    : await readableChats(db).execute({ userId });
  return chats.map(({ id }) => id);
}
