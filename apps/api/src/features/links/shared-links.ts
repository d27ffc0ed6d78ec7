import type { Page, SharedLink } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { files, messageLinks, messages } from '../../db/schema';
import { originColumns, toOrigin } from '../media/shared-files';
import { toLinkPreview } from './to-preview';

export async function listSharedLinks(
  ctx: Context,
  userId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<SharedLink>> {
  await requireParticipant(ctx.db, userId, id);
  const paging = keyset([messageLinks.seq, messageLinks.position], 'desc', cursor);
  const rows = await ctx.db
    .select({ origin: originColumns, link: messageLinks, image: files })
    .from(messageLinks)
    .innerJoin(messages, eq(messages.id, messageLinks.messageId))
    .leftJoin(files, eq(files.id, messageLinks.imageId))
    .where(and(eq(messageLinks.conversationId, id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const page = paging.page(rows, ({ link }) => [link.seq, link.position]);
  return {
    ...page,
    items: page.items.map(({ origin, link, image }) => ({
      ...toOrigin(origin),
      link: toLinkPreview(link, image),
    })),
  };
}
