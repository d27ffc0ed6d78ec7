import { randomUUID } from 'node:crypto';
import { retryableSendCodes, toQuote, type Attachment, type Message } from '@pgc/shared';
import { inArray } from 'drizzle-orm';
import { refusalToWrite, type Roster } from '../../../access/conversations';
import type { Db } from '../../../db/database';
import { files } from '../../../db/schema';
import { ApiError, invalid, notFound } from '../../../platform/errors';
import { activityOfMessage } from '../../activity/message-activity';
import { linkRows } from '../../links/message-links';
import { toAttachment } from '../../media/attachment';
import { quoted, quotedJson } from '../message-json';
import type { Accepted, Send } from './send';

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

function selectFiles(db: Db, ids: string[], holds: boolean) {
  const query = db.select().from(files).where(inArray(files.id, ids));
  return holds ? query.for('key share') : query;
}

/**
 * The files and messages that the sends name. Plain text and links need no query. In a transaction,
 * `holdsFiles` keeps the sweep off the files until the commit.
 */
export async function loadReferences(db: Db, sends: Send[], { holdsFiles = false } = {}) {
  const fileIds = sends.flatMap(({ frame }) => frame.attachment_ids ?? []);
  const originalIds = sends.flatMap(({ frame }) => frame.reply_to ?? []);
  const fileRows = fileIds.length > 0 ? await selectFiles(db, fileIds, holdsFiles) : [];
  const originals =
    originalIds.length > 0
      ? await db
          .select({ id: quoted.id, conversationId: quoted.conversationId, json: quotedJson })
          .from(quoted)
          .where(inArray(quoted.id, originalIds))
      : [];
  return { files: byId(fileRows), originals: byId(originals) };
}

export function validate(
  { senderId, frame }: Send,
  roster: Roster | undefined,
  references: Awaited<ReturnType<typeof loadReferences>>,
  createdAt: string,
): Accepted | ApiError {
  if (!roster) return notFound('chat');
  const refusal = refusalToWrite(roster, senderId);
  if (refusal) return refusal;

  const original = frame.reply_to ? references.originals.get(frame.reply_to) : undefined;
  if (frame.reply_to && original?.conversationId !== roster.conversationId)
    return invalid("The message you're replying to isn't in this chat", 'reply_to');

  const attachments: Attachment[] = [];
  for (const fileId of frame.attachment_ids ?? []) {
    const file = references.files.get(fileId);
    if (file?.uploaderId !== senderId)
      return new ApiError(
        404,
        retryableSendCodes.attachmentMissing,
        "An attached file isn't on the server. Upload it again",
      );
    attachments.push(toAttachment(file));
  }

  const message: Message = {
    id: randomUUID(),
    conversation_id: roster.conversationId,
    seq: 0,
    stamp: 0,
    sender_id: senderId,
    client_id: frame.client_id,
    body: frame.body,
    mention_ids: frame.mention_ids?.filter((id) => roster.userIds.includes(id)) ?? [],
    reply_to: original?.id ?? null,
    quote: original ? toQuote(original.json) : null,
    created_at: createdAt,
    deleted: false,
    attachments,
    link_preview: null,
    reactions: [],
  };
  return {
    roster,
    message,
    links: linkRows(frame.body, frame.link_preview ?? true),
    activity: activityOfMessage(message, roster),
  };
}
