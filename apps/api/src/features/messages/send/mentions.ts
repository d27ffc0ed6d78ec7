import { findMentions, limits, mentionStarts } from '@pgc/shared';
import { eq, inArray } from 'drizzle-orm';
import type { Roster } from '../../../access/conversations';
import type { Db } from '../../../db/database';
import { participants, users } from '../../../db/schema';
import { groupBy } from '../../../platform/group-by';
import type { Send } from './send';

/** The names in a forward were meant for another chat. */
const mayNameSomeone = ({ frame: { body, forwarded } }: Send) =>
  !forwarded && body.includes('@') && mentionStarts(body).length > 0;

/** The people of each chat in which one of the sends has an `@`. */
export async function loadNames(db: Db, sends: Send[]) {
  const chatIds = sends.filter(mayNameSomeone).map(({ frame }) => frame.conversation_id);
  const people =
    chatIds.length > 0
      ? await db
          .select({ chatId: participants.conversationId, id: users.id, name: users.displayName })
          .from(participants)
          .innerJoin(users, eq(users.id, participants.userId))
          .where(inArray(participants.conversationId, chatIds))
      : [];
  return groupBy(people, ({ chatId }) => chatId);
}

/** Those whom the sender chose and, in a group, those whose name is typed out and theirs alone. */
export function mentionedIn(
  send: Send,
  roster: Roster,
  names: Awaited<ReturnType<typeof loadNames>>,
): string[] {
  const people = roster.groupId && mayNameSomeone(send) && names.get(roster.conversationId);
  const chosen = send.frame.mention_ids ?? [];
  const typed = people
    ? findMentions(send.frame.body, people).flatMap(({ ids }) => (ids.length === 1 ? ids : []))
    : [];
  return [...chosen, ...typed]
    .filter((id, index, all) => all.indexOf(id) === index && roster.userIds.includes(id))
    .slice(0, limits.mentionsPerMessage);
}
