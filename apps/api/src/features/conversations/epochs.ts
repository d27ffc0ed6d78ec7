import { and, desc, eq, lte, max, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { batchedLookup } from '../../db/batched-lookup';
import type { Db } from '../../db/database';
import { fixedLimit, isAmong, preparedOnce } from '../../db/prepared';
import { conversations, epochs, epochStamps } from '../../db/schema';
import { single } from '../../db/single';

/** The stamp that a row of `conversations` had when the epoch with this number ended. */
export function stampAtEndOf(epoch: number | SQLWrapper) {
  const recorded = new QueryBuilder()
    .select({ stamp: epochStamps.stamp })
    .from(epochStamps)
    .where(and(eq(epochStamps.conversationId, conversations.id), lte(epochStamps.epoch, epoch)))
    .orderBy(desc(epochStamps.epoch))
    .limit(fixedLimit(1));
  return sql`coalesce(${recorded}, 0)`.mapWith(Number);
}

/**
 * A server cannot know that it starts on an older copy of its data. So it records how far the last
 * epoch got in this copy, and a device that saw that epoch get further knows what was lost.
 */
export function beginEpoch(db: Db): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('epochs'))`);
    const ended = single(await tx.select({ last: max(epochs.number) }).from(epochs)).last ?? 0;
    const changed = tx
      .select({
        conversationId: conversations.id,
        epoch: sql<number>`${ended}::integer`.as('epoch'),
        stamp: conversations.stamp,
      })
      .from(conversations)
      .where(ne(conversations.stamp, stampAtEndOf(ended)))
      // Another server may be deleting one.
      .for('key share');
    await tx.insert(epochStamps).select(changed);
    await tx.insert(epochs).values({ number: ended + 1 });
  });
}

const currentAndGiven = preparedOnce((db) =>
  db
    .select()
    .from(epochs)
    .where(
      or(
        isAmong(epochs.id, 'epochIds'),
        eq(epochs.number, sql`(select max(number) from ${epochs})`),
      ),
    )
    .orderBy(desc(epochs.number))
    .prepare('current_and_given_epochs'),
);

const lookUpEpoch = batchedLookup(async (db, keys) => {
  const found = await currentAndGiven(db).execute({ epochIds: keys.filter(Boolean) });
  return new Map(keys.map((key) => [key, found]));
});

/** `number` is null for an epoch that this database never had. */
export async function findEpoch(db: Db, epochId: string | null) {
  const found = (await lookUpEpoch(db, epochId ?? '')) ?? [];
  const given = found.find(({ id }) => id === epochId);
  return { currentId: single(found).id, number: given?.number ?? null };
}
