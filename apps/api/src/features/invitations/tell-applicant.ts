import type { requestAnswers } from '@pgc/shared';
import type { Context } from '../../context';
import { activity } from '../../db/schema';
import type { GroupChange } from '../groups/change-group';
import { notifySoon } from '../notifications/notify';

export async function tellApplicant(
  ctx: Context,
  change: GroupChange,
  userId: string,
  kind: keyof typeof requestAnswers,
) {
  const { tx, groupId, now } = change;
  // The applicant stands as the actor, since an outsider must not learn who the admins are.
  await tx.insert(activity).values({ userId, actorId: userId, kind, groupId, createdAt: now });
  change.invalidateFor([userId], ['activity']);
  change.afterCommit(() => notifySoon(ctx));
}
