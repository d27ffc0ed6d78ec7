import type { LinkPreview } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isAmong, preparedOnce } from '../../db/prepared';
import { files, messageLinks } from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import { toLinkPreview } from '../links/to-preview';

const linksOfMessages = preparedOnce((db) =>
  db
    .select({ link: messageLinks, image: files })
    .from(messageLinks)
    .leftJoin(files, eq(files.id, messageLinks.imageId))
    .where(isAmong(messageLinks.messageId, 'messageIds'))
    .orderBy(messageLinks.position)
    .prepare('searched_links'),
);

/** Every link of these messages, with or without a card. */
export async function loadLinks(db: Db, messageIds: string[]) {
  const rows = await linksOfMessages(db).execute({ messageIds });
  const byMessage = groupBy(rows, ({ link }) => link.messageId);
  return (messageId: string): LinkPreview[] =>
    byMessage.get(messageId)?.map(({ link, image }) => toLinkPreview(link, image)) ?? [];
}
