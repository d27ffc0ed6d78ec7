import type { LinkPreview } from '@pgc/shared';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { files, messageLinks } from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import { toLinkPreview } from '../links/to-preview';

/** Every link of these messages, with or without a card. */
export async function loadLinks(db: Db, messageIds: string[]) {
  const rows = await db
    .select({ link: messageLinks, image: files })
    .from(messageLinks)
    .leftJoin(files, eq(files.id, messageLinks.imageId))
    .where(inArray(messageLinks.messageId, messageIds))
    .orderBy(messageLinks.position);
  const byMessage = groupBy(rows, ({ link }) => link.messageId);
  return (messageId: string): LinkPreview[] =>
    byMessage.get(messageId)?.map(({ link, image }) => toLinkPreview(link, image)) ?? [];
}
