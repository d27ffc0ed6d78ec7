import { toQuote, type Message, type Quotable, type Quote, type Reaction } from '@pgc/shared';
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { files, messageAttachments, messageLinks, messages, reactions } from '../../db/schema';
import { toLinkPreview } from '../links/to-preview';
import { toAttachment } from '../media/attachment';

type FileRow = typeof files.$inferSelect;
type MessageRow = typeof messages.$inferSelect;
type AsJson<Row> = Omit<Row, 'createdAt'> & { createdAt: string };

type FilesJson = AsJson<FileRow>[] | null;
type QuotedJson = Omit<Quotable, 'attachments'> & { files: FilesJson };

export interface MessageJson extends Omit<AsJson<MessageRow>, 'editedAt'> {
  editedAt: string | null;
  quoted: QuotedJson | null;
  files: FilesJson;
  link: (typeof messageLinks.$inferSelect & { image: AsJson<FileRow> | null }) | null;
  reactions: Reaction[];
}

function jsonObject<Shape>(fields: Record<string, SQLWrapper>): SQL<Shape> {
  const pairs = Object.entries(fields).map(([key, value]) => sql`'${sql.raw(key)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

const fileJson = jsonObject(getTableColumns(files));

const attachedTo = (messageId: SQLWrapper) => sql`(
  select json_agg(${fileJson} order by ${messageAttachments.position})
  from ${messageAttachments} join ${files} on ${eq(files.id, messageAttachments.fileId)}
  where ${eq(messageAttachments.messageId, messageId)})`;

export const quoted = alias(messages, 'quoted');

export const quotedJson = jsonObject<QuotedJson>({
  id: quoted.id,
  seq: quoted.seq,
  sender_id: quoted.senderId,
  body: quoted.body,
  deleted: quoted.deleted,
  files: attachedTo(quoted.id),
});

const linkJson = jsonObject({
  ...getTableColumns(messageLinks),
  image: sql`(select ${fileJson} from ${files} where ${eq(files.id, messageLinks.imageId)})`,
});

const reactionJson = jsonObject({
  emoji: reactions.emoji,
  user_ids: sql`json_agg(${reactions.userId} order by ${reactions.stamp})`,
});

/** A row of `messages` with all its parts, as one value, so that they agree with its stamp. */
export const messageJson = jsonObject<MessageJson>({
  ...getTableColumns(messages),
  quoted: sql`(
    select ${quotedJson} from ${messages} ${quoted} where ${eq(quoted.id, messages.replyTo)})`,
  files: attachedTo(messages.id),
  link: sql`(
    select ${linkJson} from ${messageLinks}
    where ${eq(messageLinks.messageId, messages.id)} and ${messageLinks.position} = 0
      and (${messageLinks.title} is not null or ${messageLinks.imageId} is not null))`,
  reactions: sql`array(
    select ${reactionJson} from ${reactions} where ${eq(reactions.messageId, messages.id)}
    group by ${reactions.emoji} order by min(${reactions.stamp}))`,
});

const toFileRow = (file: AsJson<FileRow>): FileRow => ({
  ...file,
  createdAt: new Date(file.createdAt),
});

const toAttachments = (json: FilesJson) => json?.map((file) => toAttachment(toFileRow(file))) ?? [];

export const quoteOf = (json: QuotedJson): Quote =>
  toQuote({ ...json, attachments: toAttachments(json.files) });

export function toMessage({ link, ...json }: MessageJson): Message {
  return {
    id: json.id,
    conversation_id: json.conversationId,
    seq: json.seq,
    stamp: json.stamp,
    sender_id: json.senderId,
    client_id: json.clientId,
    body: json.body,
    mention_ids: json.mentionIds ?? [],
    reply_to: json.replyTo,
    quote: json.quoted && quoteOf(json.quoted),
    created_at: new Date(json.createdAt).toISOString(),
    edited_at: json.editedAt && new Date(json.editedAt).toISOString(),
    forwarded: json.forwarded,
    deleted: json.deleted,
    attachments: toAttachments(json.files),
    link_preview: link && toLinkPreview(link, link.image && toFileRow(link.image)),
    reactions: json.reactions,
  };
}
