import { ActivityKind, limits, type Activity, type Page } from '@pgc/shared';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { activity } from '../../db/schema';
import { announceToUsers } from '../changes/record';
import { toGroupLabel, toPerson } from '../people/person';
import {
  isListed,
  isUnseen,
  isVisible,
  selectActivity,
  targetOf,
  type ActivityRow,
} from './entries';
import { excerpt } from './excerpt';

function toActivity(row: ActivityRow): Activity {
  return {
    id: row.entry.id,
    kind: ActivityKind.parse(row.entry.kind),
    actor: toPerson(row.actor),
    group:
      row.group &&
      toGroupLabel(
        row.entry.kind === 'request_denied' ? { ...row.group, photoId: null } : row.group,
      ),
    excerpt: excerpt(row.text),
    target: targetOf(row),
    seen: row.entry.seen,
    created_at: row.entry.createdAt.toISOString(),
  };
}

const isShownTo = (callerId: string, now: Date) =>
  and(eq(activity.userId, callerId), isListed, isVisible(now));

export async function countUnseenActivity({ db, clock }: Context, callerId: string) {
  const unseen = await selectActivity(db)
    .where(and(isShownTo(callerId, clock.now()), isUnseen))
    .limit(limits.unreadCount);
  return { count: unseen.length };
}

export function markActivitySeen(ctx: Context, callerId: string, through: string) {
  const isShown = and(eq(activity.userId, callerId), lte(activity.createdAt, new Date(through)));
  return announceToUsers(ctx, [callerId], { topics: ['activity'] }, (tx) =>
    tx
      .update(activity)
      .set({ seen: true })
      .where(and(isShown, isListed, isUnseen)),
  );
}

export async function listActivity(
  ctx: Context,
  callerId: string,
  cursor?: string,
): Promise<Page<Activity>> {
  const keys = keyset([activity.createdAt, activity.id], 'desc', cursor);
  const rows = await selectActivity(ctx.db)
    .where(and(isShownTo(callerId, ctx.clock.now()), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ entry }) => [entry.createdAt, entry.id]);
  return { ...page, items: page.items.map(toActivity) };
}
