import type { Group, Page } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { requireOwnPhotos } from '../../access/files';
import {
  isActive,
  isAdmin,
  membershipOf,
  requireAdmin,
  type Membership,
} from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { conversations, groups, memberships } from '../../db/schema';
import { single } from '../../db/single';
import { announce } from '../../platform/bus/announce';
import { notFound } from '../../platform/errors';
import type { BodyOf } from '../inputs';
import { toGroupLabel } from '../people/person';
import { changeGroup } from './change-group';

/** Of a `groups` row in a query with a join. */
export const headCount = (state: Membership['state']) => sql<number>`(
  select count(*)::int from ${memberships} counted
  where counted.group_id = ${groups.id} and counted.state = ${state})`;

const owner = alias(memberships, 'owner');

function selectGroups(db: Db, callerId: string) {
  return db
    .select({
      group: groups,
      conversation_id: conversations.id,
      owner_id: owner.userId,
      role: memberships.role,
      member_count: headCount('active'),
      request_count: headCount('requested'),
    })
    .from(groups)
    .innerJoin(memberships, and(membershipOf(callerId, groups.id), isActive))
    .innerJoin(owner, and(eq(owner.groupId, groups.id), eq(owner.role, 'owner')))
    .innerJoin(conversations, eq(conversations.groupId, groups.id));
}

function toGroup({ group, ...facts }: Awaited<ReturnType<typeof selectGroups>>[number]): Group {
  return {
    ...toGroupLabel(group),
    ...facts,
    description: group.description,
    join_mode: group.joinMode,
    request_count: isAdmin(facts) ? facts.request_count : 0,
    created_at: group.createdAt.toISOString(),
  };
}

export async function getGroup(ctx: Context, callerId: string, groupId: string): Promise<Group> {
  const [row] = await selectGroups(ctx.db, callerId).where(eq(groups.id, groupId));
  if (!row) throw notFound('group');
  return toGroup(row);
}

export async function listGroups(
  ctx: Context,
  callerId: string,
  cursor?: string,
): Promise<Page<Group>> {
  const keys = keyset([groups.createdAt, groups.id], 'asc', cursor);
  const rows = await selectGroups(ctx.db, callerId)
    .where(keys.where)
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ group }) => [group.createdAt, group.id]);
  return { ...page, items: page.items.map(toGroup) };
}

export async function createGroup(ctx: Context, callerId: string, form: BodyOf<'createGroup'>) {
  const { name, description, join_mode: joinMode, photo_id: photoId } = form;
  const createdAt = ctx.clock.now();
  const groupId = await ctx.db.transaction((tx) =>
    createOnce(tx, 'group', callerId, form, async (groupId) => {
      if (photoId) await requireOwnPhotos(tx, callerId, [photoId]);
      await tx
        .insert(groups)
        .values({ id: groupId, name, description, joinMode, photoId, createdAt });
      await tx.insert(conversations).values({ groupId, createdAt });
      await tx
        .insert(memberships)
        .values({ groupId, userId: callerId, role: 'owner', state: 'active', joinedAt: createdAt });
    }),
  );
  announce(ctx.bus, [callerId], { type: 'changed', topics: ['conversations'], group_id: groupId });
  return getGroup(ctx, callerId, groupId);
}

export async function updateGroup(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'updateGroup'>,
) {
  await changeGroup(ctx, groupId, async (change) => {
    const { tx } = change;
    await requireAdmin(tx, callerId, groupId);
    const old = single(await tx.select().from(groups).where(eq(groups.id, groupId)));
    const { name, description, join_mode: joinMode, photo_id: photoId = old.photoId } = form;
    if (photoId !== old.photoId) {
      if (photoId) await requireOwnPhotos(tx, callerId, [photoId]);
      change.release([{ fileId: old.photoId }]);
    }
    await tx
      .update(groups)
      .set({ name, description, joinMode, photoId })
      .where(eq(groups.id, groupId));
    change.invalidate(['group', 'conversations']);
  });
  return getGroup(ctx, callerId, groupId);
}
