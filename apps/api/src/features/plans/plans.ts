import { isDeepStrictEqual } from 'node:util';
import { ENDS_TOO_EARLY, type RsvpAnswer } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { requireAuthorOrAdmin, requireMember } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import { activity, plans, rsvps } from '../../db/schema';
import { single } from '../../db/single';
import { invalid } from '../../platform/errors';
import type { Chooser } from '../changes/latest-choice';
import { announceItem } from '../groups/announce-item';
import { changeGroup } from '../groups/change-group';
import { changeItem, recordChoice } from '../groups/change-item';
import type { BodyOf } from '../inputs';
import { getPlan } from './read-plans';

const toColumns = (form: BodyOf<'createPlan'>) => ({
  title: form.title,
  startsAt: new Date(form.starts_at),
  endsAt: form.ends_at ? new Date(form.ends_at) : null,
  location: form.location || null,
  note: form.note || null,
});

export async function createPlan(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'createPlan'>,
) {
  const planId = await changeGroup(ctx, groupId, async (change) => {
    await requireMember(change.tx, callerId, groupId);
    return createOnce(change.tx, 'plan', callerId, form, async (id) => {
      await change.tx.insert(plans).values({
        id,
        groupId,
        authorId: callerId,
        ...toColumns(form),
        timeZone: form.time_zone,
        createdAt: change.now,
      });
      await announceItem(ctx, change, { kind: 'plan', id, actorId: callerId });
    });
  });
  return getPlan(ctx, callerId, planId);
}

export async function updatePlan(
  ctx: Context,
  callerId: string,
  id: string,
  form: BodyOf<'updatePlan'>,
) {
  await changeItem(ctx, callerId, { kind: 'plan', id }, async (change, { member, authorId }) => {
    const { tx } = change;
    requireAuthorOrAdmin(member, authorId, 'change');
    const plan = single(await tx.select().from(plans).where(eq(plans.id, id)));
    const times = { starts_at: plan.startsAt.toISOString(), ends_at: plan.endsAt?.toISOString() };
    const next = toColumns({ ...plan, ...times, ...form });
    if (next.endsAt && next.endsAt <= next.startsAt) throw invalid(ENDS_TOO_EARLY, 'ends_at');
    if (isDeepStrictEqual({ ...plan, ...next }, plan)) return;

    await tx
      .update(plans)
      .set({ ...next, revision: plan.revision + 1 })
      .where(eq(plans.id, id));
    await tx
      .delete(activity)
      .where(and(eq(activity.planId, id), eq(activity.kind, 'plan_changed')));
    await announceItem(ctx, change, {
      kind: 'plan',
      id,
      actorId: callerId,
      edited: true,
    });
  });
  return getPlan(ctx, callerId, id);
}

export async function answerPlan(ctx: Context, chooser: Chooser, id: string, answer: RsvpAnswer) {
  const { userId } = chooser;
  const outcome = await recordChoice(ctx, chooser, { kind: 'plan', id }, async (change) => {
    await change.tx
      .insert(rsvps)
      .values({ planId: id, userId, answer })
      .onConflictDoUpdate({ target: [rsvps.planId, rsvps.userId], set: { answer } });
    change.itemChanged({ kind: 'plan', id });
  });
  return { ...(await getPlan(ctx, userId, id)), ...outcome };
}

export function deletePlan(ctx: Context, callerId: string, id: string) {
  return changeItem(ctx, callerId, { kind: 'plan', id }, async (change, { member, authorId }) => {
    requireAuthorOrAdmin(member, authorId);
    await change.tx.delete(plans).where(eq(plans.id, id));
    change.itemChanged({ kind: 'plan', id, deleted: true });
  });
}
