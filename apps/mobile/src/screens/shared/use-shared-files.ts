import { endpoints, matchTerms, termsOf, type AttachmentKind, type SharedLink } from '@pgc/shared';
import { useState } from 'react';
import { referrerOf } from '../../attachments/referrers';
import { placeOf, type SentFile } from '../../attachments/sent-file';
import { searchableFile } from '../../client/search-device';
import { useConnection, usePagedEndpoint } from '../../store';
import { useHeldFiles } from '../../store/files';
import type { Selection } from '../selection/use-selection';

export const referrerIn = (conversationId: string, item: Omit<SharedLink, 'link'>) =>
  referrerOf.message({ ...item, id: item.message_id, conversation_id: conversationId });

export interface SharedQuery {
  conversationId: string;
  q: string | undefined;
  selection: Selection;
}

/** A chat's photos or documents. Without the server, they are those that the device holds. */
export function useSharedFiles(
  { conversationId: id, q, selection }: SharedQuery,
  kind: AttachmentKind,
) {
  const list = usePagedEndpoint(endpoints.listSharedFiles, { params: { id }, query: { kind, q } });
  const isCutOff = useConnection().offline || list.status === 'error';
  const [listsHeld, setListsHeld] = useState(isCutOff);
  // A tunnel must not take files out of a selection.
  if (listsHeld !== isCutOff && !selection.active) setListsHeld(isCutOff);

  const captions = new Map(list.items.map((one) => [one.message_id, one.caption]));
  const held = useHeldFiles(listsHeld)?.filter(
    ({ conversation_id: conversationId, attachment }) =>
      conversationId === id &&
      attachment.kind === kind &&
      (!q || matchTerms(termsOf(q), { files: [searchableFile(attachment)] })),
  );
  const items = (held ?? list.items).map((one) => {
    const file: SentFile = {
      ...one.attachment,
      referrer: referrerIn(id, one),
      senderId: one.sender_id,
      sentAt: one.created_at,
      caption: captions.get(one.message_id),
    };
    return { ...one, id: placeOf(file), file };
  });
  if (!held) return { ...list, items, heldOnly: false };
  const whole = {
    status: 'ready',
    error: null,
    hasMore: false,
    loadingMore: false,
    loadMore() {},
  } as const;
  return { ...list, ...whole, items, heldOnly: true };
}
