import { HOUR, type Page, type Plan, type RsvpAnswer } from '@pgc/shared';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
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

const hasEnded = (now: Date) => sql<boolean>`(${endTime} <= ${now.toISOString()})`;

/** Someone who has left the group is no longer expected. */
const givenAnswers = sql<Plan['answers']>`(
  select coalesce(json_agg(
    json_build_object('user_id', given.user_id, 'answer', given.answer) order by given.user_id), '[]')
  from ${rsvps} given join ${memberships} on ${memberships.userId} = given.user_id
  where given.plan_id = ${plans.id} and ${memberships.groupId} = ${plans.groupId} and ${isActive})`;

function selectPlans(db: Db, callerId: string, now: Date) {
  return db
    .select({
      plan: plans,
      author: personColumns,
      answers: givenAnswers,
      myAnswer: rsvps.answer,
      ended: hasEnded(now),
    })
    .from(plans)
    .innerJoin(users, eq(users.id, plans.authorId))
    .leftJoin(rsvps, and(eq(rsvps.planId, plans.id), eq(rsvps.userId, callerId)));
}

type PlanRow = Awaited<ReturnType<typeof selectPlans>>[number];

function toPlan({ plan, author, answers, myAnswer, ended }: PlanRow): Plan {
  const count = (kind: RsvpAnswer) => answers.filter(({ answer }) => answer === kind).length;
  return {
    id: plan.id,
    group_id: plan.groupId,
    author: toPerson(author),
    title: plan.title,
    starts_at: plan.startsAt.toISOString(),
    ends_at: plan.endsAt?.toISOString() ?? null,
    ended,
    location: plan.location,
    note: plan.note,
    time_zone: plan.timeZone,
    revision: plan.revision,
    answers,
    counts: { going: count('going'), maybe: count('maybe'), no: count('no') },
    my_answer: myAnswer,
  };
}

export async function readPlans({ db, clock }: Context, callerId: string, ids: string[]) {
  return (await selectPlans(db, callerId, clock.now()).where(inArray(plans.id, ids))).map(toPlan);
}

export async function getPlan(ctx: Context, callerId: string, id: string): Promise<Plan> {
  await requireItem(ctx.db, callerId, { kind: 'plan', id }, ctx.clock.now());
  const [plan] = await readPlans(ctx, callerId, [id]);
  if (!plan) throw notFound('plan');
  return plan;
}

export async function listPlans(
  ctx: Context,
  callerId: string,
  groupId: string,
  { when, cursor }: { when: 'upcoming' | 'past'; cursor?: string },
): Promise<Page<Plan>> {
  await requireMember(ctx.db, callerId, groupId);
  const now = ctx.clock.now();
  const isListed = when === 'past' ? hasEnded(now) : not(hasEnded(now));
  const keys = keyset([plans.startsAt, plans.id], when === 'past' ? 'desc' : 'asc', cursor);
  const rows = await selectPlans(ctx.db, callerId, now)
    .where(and(eq(plans.groupId, groupId), isListed, keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ plan }) => [plan.startsAt, plan.id]);
  return { ...page, items: page.items.map(toPlan) };
}
