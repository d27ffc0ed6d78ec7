import {
  changeLimits,
  type ChangesSince,
  type ItemChange,
  type ItemKind,
  type ItemValue,
} from '@pgc/shared';
import { and, eq, gt, lte, max, sql } from 'drizzle-orm';
import { audiencesOf } from '../../access/changes';
import type { Context } from '../../context';
import { fixedLimit, preparedOnce } from '../../db/prepared';
import { activity, changeLog, users } from '../../db/schema';
import { single } from '../../db/single';
import { groupBy } from '../../platform/group-by';
import { readAlbums } from '../albums/albums';
import { readAlbumPhotos } from '../albums/photos';
import { oldestKeptStamp } from '../changes/prune';
import { readPostCounts, readPosts } from '../moments/read-posts';
import { readReplies } from '../moments/responses';
import { lookUpPeople } from '../people/profiles';
import { readPlans } from '../plans/read-plans';
import { readPolls } from '../polls/read-polls';

type Reader<Value> = (ctx: Context, callerId: string, ids: string[]) => Promise<Value[]>;

/** The log names only what the caller may see, so these need not check again. */
const readers: { [Kind in ItemKind]: Reader<ItemValue<Kind>> } = {
  post: readPosts,
  post_counts: ({ db }, callerId, ids) => readPostCounts(db, callerId, ids),
  reply: ({ db }, _callerId, ids) => readReplies(db, ids),
  plan: readPlans,
  poll: readPolls,
  album: readAlbums,
  album_photo: ({ db }, _callerId, ids) => readAlbumPhotos(db, ids),
  person: async (...request) => (await lookUpPeople(...request)).people,
};

const userId = sql.placeholder('userId');
const isLogged = (name: string) =>
  sql<boolean>`exists (select from ${changeLog} where stamp = ${sql.placeholder(name)})`;

const selectPosition = preparedOnce((db) =>
  db
    .select({
      first: sql`(select coalesce(min(stamp), 0) from ${changeLog})`.mapWith(Number),
      last: sql`(select coalesce(max(stamp), 0) from ${changeLog})`.mapWith(Number),
      hasAfter: isLogged('after'),
      hasSeen: isLogged('seen'),
      newestActivityId: sql<string | null>`(
        select entry.id from ${activity} entry where entry.user_id = ${userId} and entry.kind <> 'post'
        order by entry.created_at desc, entry.id desc limit 1)`,
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('change_log_position'),
);

const { topic, kind, itemId, parentId, stamp, audienceId } = changeLog;

const selectChanged = preparedOnce((db) =>
  db
    .select({ topic, kind, itemId, parentId, stamp: max(stamp).mapWith(Number) })
    .from(changeLog)
    .where(
      and(
        sql`${audienceId} = any(${audiencesOf(userId)})`,
        gt(stamp, sql.placeholder('after')),
        lte(stamp, sql.placeholder('last')),
      ),
    )
    .groupBy(topic, kind, itemId, parentId)
    .limit(fixedLimit(changeLimits.perCatchUp + 1))
    .prepare('change_log_entries'),
);

type Entry = Pick<typeof changeLog.$inferSelect, 'kind' | 'itemId' | 'parentId'>;

async function readItems(ctx: Context, callerId: string, entries: Entry[]) {
  const named = entries.flatMap(({ kind, itemId, parentId }) =>
    kind && itemId ? { kind, id: itemId, parent_id: parentId } : [],
  );
  const items: ItemChange[] = [];
  for (const [kind, ofKind] of groupBy(named, (item) => item.kind)) {
    const ids = ofKind.map(({ id }) => id);
    const found = new Map((await readers[kind](ctx, callerId, ids)).map((one) => [one.id, one]));
    for (const item of ofKind)
      items.push({ ...item, value: found.get(item.id) ?? null } as ItemChange);
  }
  return items;
}

/** When nothing has changed, as for most apps after a restart, this is one short query. */
export async function catchUp(
  ctx: Context,
  callerId: string,
  { after, seen = 0 }: { after?: number; seen?: number },
): Promise<ChangesSince> {
  const asked = { userId: callerId, after: after ?? 0, seen };
  const position = single(await selectPosition(ctx.db).execute(asked));
  const { first, last } = position;
  // Stamp 0 stands for the empty log, and holds until the log's start has been pruned.
  const isWhole = last === 0 || first >= oldestKeptStamp(ctx.clock.now());
  const isKnown = (after === 0 ? isWhole : position.hasAfter) && (seen === 0 || position.hasSeen);
  const entries =
    isKnown && after !== last ? await selectChanged(ctx.db).execute({ ...asked, last }) : [];
  const complete = isKnown && entries.length <= changeLimits.perCatchUp;
  const told = complete ? entries : [];
  return {
    stamp: last,
    complete,
    items: await readItems(ctx, callerId, told),
    topics: told.flatMap(({ topic, parentId, stamp }) =>
      topic ? { topic, group_id: parentId, stamp } : [],
    ),
    newest_activity_id: position.newestActivityId,
  };
}
