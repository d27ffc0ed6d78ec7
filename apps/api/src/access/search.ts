import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { conversations, participants } from '../db/schema';
import { requireParticipant } from './conversations';

/** Of a `conversations` row: the user may read it now, and it is `onlyId` if that is given. */
export async function readableChats(db: Db, userId: string, onlyId?: string): Promise<SQL> {
  if (onlyId) await requireParticipant(db, userId, onlyId);
  return sql`${conversations.id} in (
    select mine.conversation_id from ${participants} mine
    where mine.user_id = ${userId} ${sql`and mine.conversation_id = ${onlyId}`.if(onlyId)})`;
}
