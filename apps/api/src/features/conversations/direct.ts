import type { Page, Person } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import { isContactOf, requireContact } from '../../access/conversations';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { conversations, users } from '../../db/schema';
import { single } from '../../db/single';
import { announce } from '../../platform/bus/announce';
import { invalid } from '../../platform/errors';
import { namedLike } from '../people/named-like';
import { personColumns, toPerson } from '../people/person';
import { getConversation } from './list';

export async function listContacts(
  { db }: Context,
  userId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Person>> {
  const byName = sql`lower(${users.displayName}), ${users.id}`;
  const contacts = db
    .select({
      ...personColumns,
      place: sql`row_number() over (order by ${byName})`.mapWith(Number).as('place'),
    })
    .from(users)
    .where(q ? await namedLike(db, isContactOf(userId), q) : isContactOf(userId))
    .as('contacts');
  const paging = keyset([{ expression: sql`place`, kind: 'number' }], 'asc', cursor);
  const rows = await db
    .select()
    .from(contacts)
    .where(paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, next_cursor } = paging.page(rows, ({ place }) => [place]);
  return { items: items.map(toPerson), next_cursor };
}

export async function openDirect(ctx: Context, userId: string, otherId: string) {
  if (userId === otherId) throw invalid("You can't message yourself", 'user_id');
  const [userA, userB] = userId < otherId ? [userId, otherId] : [otherId, userId];
  const findThread = () =>
    ctx.db
      .select({ id: conversations.id, hiddenFrom: conversations.hiddenFrom })
      .from(conversations)
      .where(and(eq(conversations.userA, userA), eq(conversations.userB, userB)));

  const [existing] = await findThread();
  if (!existing) {
    await requireContact(ctx.db, userId, otherId);
    await ctx.db
      .insert(conversations)
      .values({ userA, userB, hiddenFrom: otherId, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
  }
  const { id, hiddenFrom } = existing ?? single(await findThread());
  if (hiddenFrom === userId)
    await ctx.db.update(conversations).set({ hiddenFrom: null }).where(eq(conversations.id, id));
  announce(ctx.bus, [userId], { type: 'changed', topics: ['conversations'] });
  return getConversation(ctx, userId, id);
}
