import type { Message } from '@pgc/shared';
import { countOf } from '../../components/wording';

const LONGER_THAN_A_ROW = 200;

/** A message in one line, for a list of chats. */
export function summariseMessage({ deleted, body, attachments }: Message): string {
  if (deleted) return 'Message deleted';
  const words = body.trim().slice(0, LONGER_THAN_A_ROW).replace(/\s+/g, ' ');
  if (words) return words;
  const [first, second] = attachments;
  if (first && !second) return first.kind === 'photo' ? 'Photo' : first.name;
  const onlyPhotos = attachments.every(({ kind }) => kind === 'photo');
  return countOf(attachments.length, onlyPhotos ? 'photo' : 'file');
}
