import { eq, sql } from 'drizzle-orm';
import { invites } from '../../db/schema';
import type { GroupChange } from '../groups/change-group';

/** Takes a use of a code, or gives one back. A code that was revoked has no id any more. */
export async function addUses({ tx }: GroupChange, inviteId: string | null, uses: 1 | -1) {
  if (!inviteId) return;
  await tx
    .update(invites)
    .set({ uses: sql`${invites.uses} + ${uses}` })
    .where(eq(invites.id, inviteId));
}
