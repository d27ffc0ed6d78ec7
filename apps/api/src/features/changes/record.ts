import type { ChangeEvent, ItemChange, ItemKind, Topic } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { changeLog } from '../../db/schema';
import { announce } from '../../platform/bus/announce';

export interface ChangedItems {
  kind: ItemKind;
  ids: string[];
  parent_id: string | null;
  deleted: boolean;
}

/** A `changed` frame before it has its stamp. */
export type Change = Omit<ChangeEvent, 'change_stamp' | 'items'> & { items?: ChangedItems };

export interface LogEntry {
  /** People, or groups standing for their members. */
  audienceIds: readonly string[];
  change: Change;
}

const topicOf: Record<ItemKind, Topic> = {
  post: 'posts',
  post_counts: 'posts',
  reply: 'posts',
  plan: 'plans',
  poll: 'polls',
  album: 'albums',
  album_photo: 'albums',
  person: 'people',
};

export const changeOfItems = (items: ChangedItems): Change => ({
  topics: [topicOf[items.kind]],
  items,
});

/** For an item that reads the same to everyone who is told, who then need not fetch it. */
export function changeWithUpdate(update: ItemChange): Change {
  const { kind, id, parent_id, value } = update;
  return { ...changeOfItems({ kind, ids: [id], parent_id, deleted: !value }), update };
}

/**
 * Stamps follow the clock, so a server that is put back in time never issues one of its lost stamps
 * again. A device that holds one thereby learns that it is ahead.
 */
export const stampAt = (time: Date) => time.getTime() * 1000;

function rowsOf({ audienceIds, change: { items, topics, group_id } }: LogEntry) {
  const subjects = items
    ? items.ids.map((item_id) => ({ kind: items.kind, item_id, parent_id: items.parent_id }))
    : topics.map((topic) => ({ topic, parent_id: group_id }));
  return audienceIds.flatMap((audience_id) => subjects.map((one) => ({ ...one, audience_id })));
}

/**
 * Writes to the change log, and resolves to the stamp. Call it last in a transaction: its lock
 * makes stamps commit in order, so that a reader can never pass one that is still to appear.
 */
export async function logChanges(tx: Db, now: Date, entries: LogEntry[]) {
  const rows = entries.flatMap(rowsOf);
  if (rows.length === 0) return undefined;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('change_log'))`);
  const logged = await tx.execute<{ stamp: string }>(sql`
    with next as (select greatest(max(stamp) + 1, ${stampAt(now)}::bigint) as stamp from ${changeLog}),
    inserted as (
      insert into ${changeLog} (stamp, audience_id, topic, kind, item_id, parent_id)
      select next.stamp, entry.* from next, jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
        as entry(audience_id uuid, topic text, kind text, item_id uuid, parent_id uuid))
    select stamp from next`);
  return Number(logged.rows[0]?.stamp);
}

export function announceChange(
  { bus }: Context,
  userIds: readonly string[],
  change: Change,
  stamp: number | undefined,
): void {
  announce(bus, userIds, { type: 'changed', ...change, change_stamp: stamp });
}

/**
 * Runs `write`, if any, and tells these people which of their reads it has outdated: at once if they
 * are connected, and else when they next catch up.
 */
export async function announceToUsers(
  ctx: Context,
  userIds: readonly string[],
  change: Change,
  write?: (tx: Db) => Promise<unknown>,
): Promise<void> {
  if (userIds.length === 0 && !write) return;
  const stamp = await ctx.db.transaction(async (tx) => {
    await write?.(tx);
    return logChanges(tx, ctx.clock.now(), [{ audienceIds: userIds, change }]);
  });
  announceChange(ctx, userIds, change, stamp);
}
