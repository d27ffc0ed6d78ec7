import type { Page, Person } from '@pgc/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { isKnownTo } from '../../access/people';
import type { Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { accounts, blocks, conversations, users } from '../../db/schema';
import { invalid, notFound } from '../../platform/errors';
import { announceToUsers, type Change } from '../changes/record';
import { personColumns, toPerson } from './person';

export const blockOf = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

async function changeBlock(
  ctx: Context,
  callerId: string,
  otherId: string,
  apply: (tx: Db) => Promise<unknown>,
) {
  const pair = [callerId, otherId];
  // Unread counts leave out blocked people, so the chat list changes too.
  const change: Change = { topics: ['blocks', 'conversations'], user_id: otherId };
  await announceToUsers(ctx, [callerId], change, async (tx) => {
    const [thread] = await tx
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(inArray(conversations.userA, pair), inArray(conversations.userB, pair)));
    if (thread) await lockConversation(tx, thread.id);
    await apply(tx);
  });
}

export async function block(ctx: Context, callerId: string, otherId: string) {
  if (otherId === callerId) throw invalid("You can't block yourself");
  await changeBlock(ctx, callerId, otherId, async (tx) => {
    const [other] = await tx
      .select({ id: users.id })
      .from(users)
      .innerJoin(accounts, eq(accounts.userId, users.id))
      .where(and(eq(users.id, otherId), isKnownTo(callerId)));
    if (!other) throw notFound('profile');
    await tx
      .insert(blocks)
      .values({ blockerId: callerId, blockedId: otherId, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
  });
}

export const unblock = (ctx: Context, callerId: string, otherId: string) =>
  changeBlock(ctx, callerId, otherId, (tx) => tx.delete(blocks).where(blockOf(callerId, otherId)));

export async function listBlocks(
  ctx: Context,
  callerId: string,
  cursor?: string,
): Promise<Page<Person>> {
  const keys = keyset([blocks.createdAt, users.id], 'desc', cursor);
  const rows = await ctx.db
    .select({ ...personColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, callerId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, (row) => [row.blockedAt, row.id]);
  return { ...page, items: page.items.map(toPerson) };
}
