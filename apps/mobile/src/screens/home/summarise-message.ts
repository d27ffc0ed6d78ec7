import { describeFiles, type Message } from '@pgc/shared';

const LONGER_THAN_A_ROW = 200;

interface Summarisable extends Pick<Message, 'deleted' | 'body'> {
  attachments: Parameters<typeof describeFiles>[0];
}

/** A message in one line, for a list. */
export function summariseMessage({ deleted, body, attachments }: Summarisable): string {
  if (deleted) return 'Message deleted';
  return body.trim().slice(0, LONGER_THAN_A_ROW).replace(/\s+/g, ' ') || describeFiles(attachments);
}
