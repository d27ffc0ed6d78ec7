import type { Person, Profile } from '@pgc/shared';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { isActive } from '../../access/groups';
import { isKnownTo, sharesChatWith } from '../../access/people';
import type { Context } from '../../context';
import { isAmong, preparedOnce } from '../../db/prepared';
import { blocks, groups, memberships, users } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { blockOf } from './blocks';
import { groupLabelColumns, personColumns, toGroupLabel, toPerson } from './person';

export async function getProfile(
  { db }: Context,
  callerId: string,
  userId: string,
): Promise<Profile> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), or(eq(users.id, callerId), sharesChatWith(callerId))));
  if (!user) throw notFound('profile');

  const hasMember = (id: string) =>
    inArray(
      groups.id,
      db
        .select({ id: memberships.groupId })
        .from(memberships)
        .where(and(eq(memberships.userId, id), isActive)),
    );
  const sharedGroups = await db
    .select(groupLabelColumns)
    .from(groups)
    .where(and(hasMember(callerId), hasMember(userId)))
    .orderBy(groups.name);
  return {
    ...toPerson(user),
    bio: user.bio,
    shared_groups: sharedGroups.map(toGroupLabel),
    blocked: (await db.$count(blocks, blockOf(callerId, userId))) > 0,
  };
}

const knownPeople = preparedOnce((db) =>
  db
    .select(personColumns)
    .from(users)
    .where(and(isAmong(users.id, 'ids'), isKnownTo(sql.placeholder('callerId'))))
    .prepare('known_people'),
);

export async function lookUpPeople(
  ctx: Context,
  callerId: string,
  ids: string[],
): Promise<{ people: Person[] }> {
  const rows = await knownPeople(ctx.db).execute({ callerId, ids });
  return { people: rows.map(toPerson) };
}
