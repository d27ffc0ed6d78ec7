import { eq, inArray, sql } from 'drizzle-orm';
import type { Db } from './database';
import { conversations } from './schema';

/**
 * Holds back the conversation's sends until `tx` ends, and makes every server validate the next ones
 * afresh. Take it first in any transaction that changes who may read or write there.
 */
export async function lockConversation(tx: Db, conversationId: string): Promise<void> {
  await tx
    .update(conversations)
    .set({ rosterVersion: sql`${conversations.rosterVersion} + 1` })
    .where(eq(conversations.id, conversationId));
}

/** Locks in id order, so that two servers cannot deadlock. Resolves to the ids that exist. */
export async function lockForSending(tx: Db, conversationIds: string[]): Promise<string[]> {
  const locked = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(inArray(conversations.id, conversationIds))
    .orderBy(conversations.id)
    .for('no key update');
  return locked.map(({ id }) => id);
}
