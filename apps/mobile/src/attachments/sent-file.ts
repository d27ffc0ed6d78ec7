import type { Attachment, Message } from '@pgc/shared';
import { referrerOf, type Referrer } from './referrers';

/** A file on the server, and the content that it came with. */
export type SentFile = Attachment & {
  referrer: Referrer;
  senderId: string;
  sentAt: string;
  caption?: string;
};

export const filesOf = (message: Message): SentFile[] =>
  message.attachments.map((attachment) => ({
    ...attachment,
    referrer: referrerOf.message(message),
    senderId: message.sender_id,
    sentAt: message.created_at,
    caption: message.body,
  }));

/** A forwarded file keeps its id, so it can be in one chat twice. */
export const placeOf = ({ id, referrer }: SentFile) => referrer.id + id;

export const distinctFiles = (files: readonly SentFile[]) => [
  ...new Map(files.map((file) => [file.id, file])).values(),
];
