import type { AttachmentKind, Page, SharedFile } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { files, messageAttachments, messages } from '../../db/schema';
import { toAttachment } from './attachment';

export const originColumns = {
  id: messages.id,
  seq: messages.seq,
  senderId: messages.senderId,
  createdAt: messages.createdAt,
};

export const toOrigin = (
  message: Pick<typeof messages.$inferSelect, keyof typeof originColumns>,
) => ({
  message_id: message.id,
  seq: message.seq,
  sender_id: message.senderId,
  created_at: message.createdAt.toISOString(),
});

export async function listSharedFiles(
  ctx: Context,
  userId: string,
  { id, kind, cursor }: { id: string; kind: AttachmentKind; cursor?: string },
): Promise<Page<SharedFile>> {
  await requireParticipant(ctx.db, userId, id);
  const { conversationId, messageId, fileId, seq, position } = messageAttachments;
  const paging = keyset([seq, position], 'desc', cursor);
  const rows = await ctx.db
    .select({ origin: originColumns, caption: messages.body, position, file: files })
    .from(messageAttachments)
    .innerJoin(messages, eq(messages.id, messageId))
    .innerJoin(files, eq(files.id, fileId))
    .where(and(eq(conversationId, id), eq(files.kind, kind), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const page = paging.page(rows, (row) => [row.origin.seq, row.position]);
  return {
    ...page,
    items: page.items.map(({ origin, caption, file }) => ({
      ...toOrigin(origin),
      attachment: toAttachment(file),
      caption,
    })),
  };
}
