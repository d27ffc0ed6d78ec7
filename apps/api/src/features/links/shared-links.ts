import { domainToASCII } from 'node:url';
import type { Page, SharedLink } from '@pgc/shared';
import { and, eq, or } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { files, messageLinks, messages } from '../../db/schema';
import { containsText } from '../../db/search';
import { originColumns, toOrigin } from '../media/shared-files';
import { toLinkPreview } from './to-preview';

function matches(search: string) {
  // A domain is shown in its own letters even when the link spells it in Punycode.
  const encoded = domainToASCII(search);
  return or(
    containsText(messageLinks.title, search),
    containsText(messageLinks.url, search),
    encoded.includes('xn--') ? containsText(messageLinks.url, encoded) : undefined,
  );
}

export async function listSharedLinks(
  ctx: Context,
  userId: string,
  { id, q, cursor }: { id: string; q?: string; cursor?: string },
): Promise<Page<SharedLink>> {
  await requireParticipant(ctx.db, userId, id);
  const paging = keyset([messageLinks.seq, messageLinks.position], 'desc', cursor);
  const rows = await ctx.db
    .select({ origin: originColumns, link: messageLinks, image: files })
    .from(messageLinks)
    .innerJoin(messages, eq(messages.id, messageLinks.messageId))
    .leftJoin(files, eq(files.id, messageLinks.imageId))
    .where(and(eq(messageLinks.conversationId, id), q ? matches(q) : undefined, paging.where))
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
