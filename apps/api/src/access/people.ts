import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { accounts, blocks, memberships, participants, users } from '../db/schema';

type UserId = string | SQLWrapper;

/** Of a `users` row: shares a group or a direct thread with the viewer, who may see the profile. */
export const sharesChatWith = (viewerId: UserId): SQL => sql`exists (
  select from ${participants} mine
    join ${participants} theirs on theirs.conversation_id = mine.conversation_id
  where mine.user_id = ${viewerId} and theirs.user_id = ${users.id})`;

/**
 * Of a `users` row: the viewer may know its name. What past members wrote stays in a group, and an
 * erased person's row says only "Deleted user".
 */
export const isKnownTo = (viewerId: UserId): SQL => sql`(
  ${users.id} = ${viewerId}
  or exists (
    select from ${memberships} theirs
      join ${memberships} mine on mine.group_id = theirs.group_id
    where theirs.user_id = ${users.id} and mine.user_id = ${viewerId} and mine.state = 'active'
      and (theirs.state = 'active' or theirs.former_state is not null))
  or not exists (select from ${accounts} account where account.user_id = ${users.id})
  or ${sharesChatWith(viewerId)})`;

export const hasNotBlocked = (userId: UserId, otherId: UserId): SQL => sql`not exists (
  select from ${blocks} block where block.blocker_id = ${userId} and block.blocked_id = ${otherId})`;
