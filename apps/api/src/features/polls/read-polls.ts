import { percentOf, type Page, type Poll } from '@pgc/shared';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { requireItem } from '../../access/content';
import { requireMember } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { pollOptions, polls, users, votes } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import { personColumns, toPerson } from '../people/person';

export const hasClosed = (closesAt: Date | null, now: Date) => closesAt !== null && closesAt <= now;

function selectPolls(db: Db) {
  return db
    .select({ poll: polls, author: personColumns })
    .from(polls)
    .innerJoin(users, eq(users.id, polls.authorId));
}

/** One statement, so that votes and voters are counted at the same moment. */
async function tallyOptions(db: Db, callerId: string, pollIds: string[]) {
  const turnout = db
    .select({ pollId: votes.pollId, voters: sql`count(distinct ${votes.userId})`.as('voters') })
    .from(votes)
    .where(inArray(votes.pollId, pollIds))
    .groupBy(votes.pollId)
    .as('turnout');
  const options = await db
    .select({
      id: pollOptions.id,
      pollId: pollOptions.pollId,
      label: pollOptions.label,
      chosen: sql<boolean>`bool_or(${votes.userId} = ${callerId}) is true`,
      total: count(votes.userId),
      voters: sql<number>`coalesce(max(${turnout.voters}), 0)::int`,
    })
    .from(pollOptions)
    .leftJoin(turnout, eq(turnout.pollId, pollOptions.pollId))
    .leftJoin(votes, eq(votes.optionId, pollOptions.id))
    .where(inArray(pollOptions.pollId, pollIds))
    .groupBy(pollOptions.id)
    .orderBy(pollOptions.position);
  return groupBy(options, (option) => option.pollId);
}

async function withResults(
  ctx: Context,
  callerId: string,
  rows: Awaited<ReturnType<typeof selectPolls>>,
): Promise<Poll[]> {
  const pollIds = rows.map(({ poll }) => poll.id);
  const tallies = await tallyOptions(ctx.db, callerId, pollIds);

  return rows.map(({ poll, author }) => {
    const options = tallies.get(poll.id) ?? [];
    const closed = hasClosed(poll.closesAt, ctx.clock.now());
    const showsResults = closed || options.some((option) => option.chosen);
    const reveal = (figure: number) => (showsResults ? figure : null);
    return {
      id: poll.id,
      group_id: poll.groupId,
      author: toPerson(author),
      question: poll.question,
      multiple: poll.multiple,
      closes_at: poll.closesAt?.toISOString() ?? null,
      closed,
      voter_count: reveal(options[0]?.voters ?? 0),
      options: options.map(({ id, label, chosen, total, voters }) => ({
        id,
        label,
        chosen,
        votes: reveal(total),
        percent: reveal(percentOf(total, voters)),
      })),
      created_at: poll.createdAt.toISOString(),
    };
  });
}

export async function readPolls(ctx: Context, callerId: string, ids: string[]): Promise<Poll[]> {
  return withResults(ctx, callerId, await selectPolls(ctx.db).where(inArray(polls.id, ids)));
}

export async function getPoll(ctx: Context, callerId: string, id: string): Promise<Poll> {
  await requireItem(ctx.db, callerId, { kind: 'poll', id }, ctx.clock.now());
  const [poll] = await readPolls(ctx, callerId, [id]);
  if (!poll) throw notFound('poll');
  return poll;
}

export async function listPolls(
  ctx: Context,
  callerId: string,
  groupId: string,
  cursor?: string,
): Promise<Page<Poll>> {
  await requireMember(ctx.db, callerId, groupId);
  const keys = keyset([polls.createdAt, polls.id], 'desc', cursor);
  const rows = await selectPolls(ctx.db)
    .where(and(eq(polls.groupId, groupId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ poll }) => [poll.createdAt, poll.id]);
  return { ...page, items: await withResults(ctx, callerId, page.items) };
}
