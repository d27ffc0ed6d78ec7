import { HOUR, type Page, type Plan, type RsvpAnswer } from '@pgc/shared';
import { and, eq, not, sql } from 'drizzle-orm';
import { requireItem } from '../../access/content';
import { isActive, requireMember } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { memberships, plans, rsvps, users } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { personColumns, toPerson } from '../people/person';

/** A plan without an end stays listed for those who arrive late and need the address. */
const ASSUMED_LENGTH_MS = 6 * HOUR;

const endTime = sql`coalesce(${plans.endsAt}, ${plans.startsAt} + ${ASSUMED_LENGTH_MS} * interval '1 ms')`;

/** Someone who has left the group is no longer expected. */
const answerCounts = sql<Partial<Record<RsvpAnswer, number>> | null>`(
  select json_object_agg(answer, total) from (
    select given.answer, count(*) as total from ${rsvps} given
      join ${memberships} on ${memberships.userId} = given.user_id
    where given.plan_id = ${plans.id} and ${memberships.groupId} = ${plans.groupId} and ${isActive}
    group by given.answer) totals)`;

function selectPlans(db: Db, callerId: string) {
  return db
    .select({ plan: plans, author: personColumns, counts: answerCounts, myAnswer: rsvps.answer })
    .from(plans)
    .innerJoin(users, eq(users.id, plans.authorId))
    .leftJoin(rsvps, and(eq(rsvps.planId, plans.id), eq(rsvps.userId, callerId)));
}

type PlanRow = Awaited<ReturnType<typeof selectPlans>>[number];

function toPlan({ plan, author, counts, myAnswer }: PlanRow): Plan {
  return {
    id: plan.id,
    group_id: plan.groupId,
    author: toPerson(author),
    title: plan.title,
    starts_at: plan.startsAt.toISOString(),
    ends_at: plan.endsAt?.toISOString() ?? null,
    location: plan.location,
    note: plan.note,
    counts: { going: 0, maybe: 0, no: 0, ...counts },
    my_answer: myAnswer,
  };
}

export async function getPlan(ctx: Context, callerId: string, id: string): Promise<Plan> {
  await requireItem(ctx.db, callerId, { kind: 'plan', id }, ctx.clock.now());
  const [row] = await selectPlans(ctx.db, callerId).where(eq(plans.id, id));
  if (!row) throw notFound('plan');
  return toPlan(row);
}

export async function listPlans(
  ctx: Context,
  callerId: string,
  groupId: string,
  { when, cursor }: { when: 'upcoming' | 'past'; cursor?: string },
): Promise<Page<Plan>> {
  await requireMember(ctx.db, callerId, groupId);
  const hasEnded = sql`(${endTime} <= ${ctx.clock.now().toISOString()})`;
  const keys = keyset([plans.startsAt, plans.id], when === 'past' ? 'desc' : 'asc', cursor);
  const rows = await selectPlans(ctx.db, callerId)
    .where(and(eq(plans.groupId, groupId), when === 'past' ? hasEnded : not(hasEnded), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ plan }) => [plan.startsAt, plan.id]);
  return { ...page, items: page.items.map(toPlan) };
}
