import { MINUTE } from '@pgc/shared';
import { lt } from 'drizzle-orm';
import { posts } from '../../db/schema';
import { changeGroup } from '../groups/change-group';
import type { Job } from '../job';
import { erasePosts } from './posts';

/** Only frees the space: a story is unreadable from the moment it expires. */
export const expireStories: Job = {
  name: 'expire-stories',
  everyMs: 5 * MINUTE,
  async run(ctx) {
    const hasExpired = lt(posts.expiresAt, ctx.clock.now());
    const due = await ctx.db
      .selectDistinct({ groupId: posts.groupId })
      .from(posts)
      .where(hasExpired);
    for (const { groupId } of due)
      await changeGroup(ctx, groupId, (change) => erasePosts(change, hasExpired));
  },
};
