import { randomUUID } from 'node:crypto';
import { retryableSendCodes, type Attachment, type Message } from '@pgc/shared';
import { inArray } from 'drizzle-orm';
import { refusalToWrite, type Roster } from '../../../access/conversations';
import { findReadableFiles } from '../../../access/files';
import type { Db } from '../../../db/database';
import { ApiError, invalid, notFound } from '../../../platform/errors';
import { groupBy } from '../../../platform/group-by';
import { activityOfMessage } from '../../activity/message-activity';
import { languagesOf } from '../../links/languages';
import { linksOf } from '../../links/message-links';
import { toAttachment } from '../../media/attachment';
import { quoted, quotedJson, quoteOf } from '../message-json';
import { loadNames, mentionedIn } from './mentions';
import type { Accepted, Send } from './send';

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

/** The attached files that each sender may read. */
async function loadAttachments(db: Db, sends: Send[], now: Date, lock: boolean) {
  const attaching = sends.filter(({ frame }) => frame.attachment_ids?.length);
  const bySender = new Map<string, Map<string, Attachment>>();
  for (const [senderId, theirs] of groupBy(attaching, (send) => send.senderId)) {
    const fileIds = theirs.flatMap(({ frame }) => frame.attachment_ids ?? []);
    const files = await findReadableFiles(db, senderId, fileIds, now, { lock });
    bySender.set(senderId, byId(files.map(toAttachment)));
  }
  return bySender;
}

/**
 * The files, messages and people that the sends name. Plain text and links need no query. In a
 * transaction, `holdsFiles` keeps the sweep off the files until the commit.
 */
export async function loadReferences(
  db: Db,
  sends: Send[],
  now: Date,
  { holdsFiles = false } = {},
) {
  const originalIds = sends.flatMap(({ frame }) => frame.reply_to ?? []);
  const attachments = await loadAttachments(db, sends, now, holdsFiles);
  const originals =
    originalIds.length > 0
      ? await db
          .select({ id: quoted.id, conversationId: quoted.conversationId, json: quotedJson })
          .from(quoted)
          .where(inArray(quoted.id, originalIds))
      : [];
  return { attachments, originals: byId(originals), names: await loadNames(db, sends) };
}

export function validate(
  { senderId, acceptLanguage, frame }: Send,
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
    const attachment = references.attachments.get(senderId)?.get(fileId);
    if (!attachment)
      return new ApiError(
        404,
        retryableSendCodes.attachmentMissing,
        "An attached file isn't on the server. Upload it again",
      );
    attachments.push(attachment);
  }

  const message: Message = {
    id: randomUUID(),
    conversation_id: roster.conversationId,
    seq: 0,
    stamp: 0,
    sender_id: senderId,
    client_id: frame.client_id,
    body: frame.body,
    mention_ids: mentionedIn({ senderId, frame }, roster, references.names),
    reply_to: original?.id ?? null,
    quote: original ? quoteOf(original.json) : null,
    created_at: createdAt,
    edited_at: null,
    forwarded: frame.forwarded ?? false,
    deleted: false,
    attachments,
    link_preview: null,
    reactions: [],
  };
  const links = linksOf(frame.body);
  const wantsCards = links.length > 0 && frame.link_preview !== false;
  return {
    roster,
    message,
    links,
    cardLanguages: wantsCards ? languagesOf(acceptLanguage) : undefined,
    activity: activityOfMessage(message, roster),
  };
}
