import { and, eq, inArray } from 'drizzle-orm';
import { requireAuthorOrAdmin, requireMember } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import { pollOptions, polls, votes } from '../../db/schema';
import { single } from '../../db/single';
import { ApiError, invalid } from '../../platform/errors';
import type { Chooser } from '../changes/latest-choice';
import { announceItem } from '../groups/announce-item';
import { changeGroup } from '../groups/change-group';
import { changeItem, recordChoice } from '../groups/change-item';
import type { BodyOf } from '../inputs';
import { getPoll, hasClosed } from './read-polls';

export async function createPoll(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'createPoll'>,
) {
  const { question, multiple } = form;
  const closesAt = form.closes_at ? new Date(form.closes_at) : null;
  const pollId = await changeGroup(ctx, groupId, async (change) => {
    const { tx, now } = change;
    await requireMember(tx, callerId, groupId);
    return createOnce(tx, 'poll', callerId, form, async (id) => {
      if (hasClosed(closesAt, now)) throw invalid('Choose a close time in the future', 'closes_at');
      await tx
        .insert(polls)
        .values({ id, groupId, authorId: callerId, question, multiple, closesAt, createdAt: now });
      const options = form.options.map((label, position) => ({ pollId: id, label, position }));
      await tx.insert(pollOptions).values(options);
      await announceItem(ctx, change, { kind: 'poll', id, actorId: callerId });
    });
  });
  return getPoll(ctx, callerId, pollId);
}

export async function vote(ctx: Context, chooser: Chooser, id: string, optionIds: string[]) {
  const { userId } = chooser;
  const outcome = await recordChoice(ctx, chooser, { kind: 'poll', id }, async (change) => {
    const { tx, now } = change;
    const poll = single(await tx.select().from(polls).where(eq(polls.id, id)));
    if (hasClosed(poll.closesAt, now))
      throw new ApiError(409, 'poll_closed', 'This poll has closed');
    if (!poll.multiple && optionIds.length > 1) throw invalid('Choose one option', 'option_ids');
    const isChosen = and(eq(pollOptions.pollId, id), inArray(pollOptions.id, optionIds));
    if ((await tx.$count(pollOptions, isChosen)) < optionIds.length)
      throw invalid("Choose from this poll's options", 'option_ids');

    await tx.delete(votes).where(and(eq(votes.pollId, id), eq(votes.userId, userId)));
    await tx.insert(votes).values(optionIds.map((optionId) => ({ pollId: id, optionId, userId })));
    change.itemChanged({ kind: 'poll', id });
  });
  return { ...(await getPoll(ctx, userId, id)), ...outcome };
}

export function deletePoll(ctx: Context, callerId: string, id: string) {
  return changeItem(ctx, callerId, { kind: 'poll', id }, async (change, { member, authorId }) => {
    requireAuthorOrAdmin(member, authorId);
    await change.tx.delete(polls).where(eq(polls.id, id));
    change.itemChanged({ kind: 'poll', id, deleted: true });
  });
}
