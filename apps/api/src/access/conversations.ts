import { and, eq, inArray, ne, not, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { isAmong, preparedOnce } from '../db/prepared';
import { accounts, conversations, memberships, participants, users } from '../db/schema';
import { ApiError, forbidden, notFound } from '../platform/errors';
import { requireAdmin } from './groups';
import { hasNotBlocked } from './people';

type UserRef = string | SQLWrapper;

const subquery = new QueryBuilder();

const cannotMessage = () => new ApiError(403, 'blocked', "You can't message this person");

const eitherBlocks = (one: UserRef, other: UserRef) =>
  sql<boolean>`not (${hasNotBlocked(one, other)} and ${hasNotBlocked(other, one)})`;

const conversationOfParticipant = preparedOnce((db) =>
  db
    .select({ id: conversations.id, groupId: conversations.groupId, stamp: conversations.stamp })
    .from(conversations)
    .innerJoin(participants, eq(participants.conversationId, conversations.id))
    .where(
      and(
        eq(conversations.id, sql.placeholder('conversationId')),
        eq(participants.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('conversation_of_participant'),
);

export async function requireParticipant(db: Db, userId: string, conversationId: string) {
  const [conversation] = await conversationOfParticipant(db).execute({ userId, conversationId });
  if (!conversation) throw notFound('chat');
  return conversation;
}

/** Who takes part in a conversation. It holds for as long as `version` is the stored one. */
export interface Roster {
  conversationId: string;
  groupId: string | null;
  version: number;
  userIds: readonly string[];
  /** A direct thread that a block or an erased account has made read-only. */
  closed: boolean;
}

const rostersOf = preparedOnce((db) => {
  const { id, groupId, rosterVersion, userA, userB } = conversations;
  const people = subquery
    .select({ id: participants.userId })
    .from(participants)
    .where(eq(participants.conversationId, id));
  const livingAccounts = db.$count(accounts, sql`${accounts.userId} in (${userA}, ${userB})`);
  return db
    .select({
      conversationId: id,
      groupId,
      version: rosterVersion,
      userIds: sql<string[]>`to_json(array${people})`,
      closed: sql<boolean>`${groupId} is null
        and (${eitherBlocks(userA, userB)} or ${livingAccounts} < 2)`,
    })
    .from(conversations)
    .where(isAmong(id, 'conversationIds'))
    .prepare('rosters');
});

export const loadRosters = (db: Db, conversationIds: string[]): Promise<Roster[]> =>
  rostersOf(db).execute({ conversationIds });

/** Why `userId` may not send or react there, if they may not. */
export function refusalToWrite(roster: Roster, userId: string): ApiError | null {
  if (!roster.userIds.includes(userId)) return notFound('chat');
  return roster.closed ? cannotMessage() : null;
}

export function requireSeesMessage(roster: Roster, userId: string): void {
  if (!roster.userIds.includes(userId)) throw notFound('message');
}

export async function requireMayDeleteMessage(
  db: Db,
  roster: Roster,
  userId: string,
  senderId: string,
): Promise<void> {
  requireSeesMessage(roster, userId);
  if (userId === senderId) return;
  if (!roster.groupId) throw forbidden('You can delete only your own messages');
  await requireAdmin(db, userId, roster.groupId);
}

export function requireMayEditMessage(roster: Roster, userId: string, senderId: string): void {
  requireSeesMessage(roster, userId);
  if (userId !== senderId) throw forbidden('You can edit only your own messages');
  if (roster.closed) throw cannotMessage();
}

/** Holds for someone else who is active in one of `userId`'s groups. */
function sharesGroup(userId: string, other: SQLWrapper) {
  const mine = alias(memberships, 'mine');
  return inArray(
    other,
    subquery
      .select({ id: memberships.userId })
      .from(mine)
      .innerJoin(memberships, eq(memberships.groupId, mine.groupId))
      .where(
        and(
          eq(mine.userId, userId),
          eq(mine.state, 'active'),
          eq(memberships.state, 'active'),
          ne(memberships.userId, userId),
        ),
      ),
  );
}

/** Holds for the rows of `users` with whom `userId` may start a direct thread. */
export const isContactOf = (userId: string) =>
  and(sharesGroup(userId, users.id), not(eitherBlocks(userId, users.id)));

export async function requireContact(db: Db, userId: string, otherId: string): Promise<void> {
  const [other] = await db
    .select({ blocked: eitherBlocks(userId, otherId) })
    .from(users)
    .where(and(eq(users.id, otherId), sharesGroup(userId, users.id)));
  if (!other) throw notFound('person');
  if (other.blocked) throw cannotMessage();
}
