import { requestAnswers } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { activity, groups } from '../../db/schema';
import { single } from '../../db/single';
import type { GroupChange } from '../groups/change-group';
import { deliver, findDevicesOf } from '../notifications/listeners';

export async function tellApplicant(
  ctx: Context,
  change: GroupChange,
  userId: string,
  kind: keyof typeof requestAnswers,
) {
  const { tx, groupId, now } = change;
  // The applicant stands as the actor, since an outsider must not learn who the admins are.
  await tx.insert(activity).values({ userId, actorId: userId, kind, groupId, createdAt: now });
  const group = single(await tx.select().from(groups).where(eq(groups.id, groupId)));
  const devices = await findDevicesOf(tx, userId);
  change.invalidateFor([userId], ['activity']);
  change.afterCommit(() => {
    deliver(ctx, devices, {
      id: `${groupId}:answer`,
      title: group.name,
      body: requestAnswers[kind],
      target: { kind: 'group', group_id: groupId },
    });
  });
}
