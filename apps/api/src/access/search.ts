import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { participants } from '../db/schema';
import { requireParticipant } from './conversations';

/** The conversations that the placeholder `userId` may read now. */
export const selectReadableChats = (db: Db) =>
  db
    .select({ id: participants.conversationId })
    .from(participants)
    .where(eq(participants.userId, sql.placeholder('userId')));

const readableChats = preparedOnce((db) => selectReadableChats(db).prepare('readable_chats'));

export async function searchableChatIds(db: Db, userId: string, onlyId?: string) {
  const chats = onlyId
    ? [await requireParticipant(db, userId, onlyId)]
    : await readableChats(db).execute({ userId });
  return chats.map(({ id }) => id);
}
