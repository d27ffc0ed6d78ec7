import type { RsvpAnswer } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { requireAuthorOrAdmin, requireMember } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import { plans, rsvps } from '../../db/schema';
import type { Chooser } from '../changes/latest-choice';
import { announceItem } from '../groups/announce-item';
import { changeGroup } from '../groups/change-group';
import { changeItem, recordChoice } from '../groups/change-item';
import type { BodyOf } from '../inputs';
import { getPlan } from './read-plans';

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
        title: form.title,
        startsAt: new Date(form.starts_at),
        endsAt: form.ends_at ? new Date(form.ends_at) : null,
        location: form.location || null,
        note: form.note || null,
        createdAt: change.now,
      });
      await announceItem(ctx, change, { kind: 'plan', id, actorId: callerId, heading: form.title });
    });
  });
  return getPlan(ctx, callerId, planId);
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
