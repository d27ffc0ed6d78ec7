import type { Me } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { requireOwnPhotos } from '../../access/files';
import type { Context } from '../../context';
import { accounts, blocks, users } from '../../db/schema';
import { single } from '../../db/single';
import type { BodyOf } from '../inputs';
import { releaseFiles } from '../media/sweep';
import { toPerson } from './person';
import { logPersonChanged } from './person-changed';

export async function getMe({ db }: Context, userId: string): Promise<Me> {
  const { user, account } = single(
    await db
      .select({ user: users, account: accounts })
      .from(users)
      .innerJoin(accounts, eq(accounts.userId, users.id))
      .where(eq(users.id, userId)),
  );
  const blocked = await db.select().from(blocks).where(eq(blocks.blockerId, userId));
  return {
    ...toPerson(user),
    bio: user.bio,
    email: account.email,
    birth_date: account.birthDate,
    link_previews: account.linkPreviews,
    blocked_user_ids: blocked.map((block) => block.blockedId),
  };
}

export async function updateMe(ctx: Context, userId: string, form: BodyOf<'updateMe'>) {
  const isCaller = eq(users.id, userId);
  const { replacedAvatarId, announceChange } = await ctx.db.transaction(async (tx) => {
    const old = single(await tx.select().from(users).where(isCaller).for('no key update'));
    const { display_name: displayName, bio, avatar_id: avatarId = old.avatarId } = form;
    const replacesAvatar = avatarId !== old.avatarId;
    if (replacesAvatar && avatarId) await requireOwnPhotos(tx, userId, [avatarId]);
    await tx.update(users).set({ displayName, bio, avatarId }).where(isCaller);
    const { link_previews: linkPreviews } = form;
    if (linkPreviews !== undefined)
      await tx.update(accounts).set({ linkPreviews }).where(eq(accounts.userId, userId));
    return {
      replacedAvatarId: replacesAvatar ? old.avatarId : null,
      announceChange: await logPersonChanged(ctx, tx, userId),
    };
  });

  announceChange();
  if (replacedAvatarId) await releaseFiles(ctx, [replacedAvatarId]);
  return getMe(ctx, userId);
}
