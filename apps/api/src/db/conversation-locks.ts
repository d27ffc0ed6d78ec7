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

/**
 * Without `wait`, the conversations that another transaction holds are left out, as `busyIds`. An
 * id in neither list does not exist.
 */
export async function lockForSending(tx: Db, conversationIds: string[], { wait = false } = {}) {
  const select = (ids: string[]) =>
    tx.select({ id: conversations.id }).from(conversations).where(inArray(conversations.id, ids));
  const locked = await select(conversationIds).for(
    'no key update',
    wait ? {} : { skipLocked: true },
  );
  const lockedIds = locked.map(({ id }) => id);
  const rest = conversationIds.filter((id) => !lockedIds.includes(id));
  const busy = rest.length > 0 ? await select(rest) : [];
  return { lockedIds, busyIds: busy.map(({ id }) => id) };
}
