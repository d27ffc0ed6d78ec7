import { endpoints, matchTerms, termsOf, type AttachmentKind, type SharedLink } from '@pgc/shared';
import { referrerOf } from '../../attachments/referrers';
import { searchableFile } from '../../client/search-device';
import { useConnection, usePagedEndpoint } from '../../store';
import { useHeldFiles } from '../../store/files';

export const referrerIn = (conversationId: string, item: Omit<SharedLink, 'link'>) =>
  referrerOf.message({ ...item, id: item.message_id, conversation_id: conversationId });

/** A chat's photos or documents. Without the server, they are those that the device holds. */
export function useSharedFiles(
  { conversationId: id, q }: { conversationId: string; q: string | undefined },
  kind: AttachmentKind,
) {
  const list = usePagedEndpoint(endpoints.listSharedFiles, { params: { id }, query: { kind, q } });
  const { offline } = useConnection();
  const held = useHeldFiles(offline || list.status === 'error')?.filter(
    ({ conversation_id: conversationId, attachment }) =>
      conversationId === id &&
      attachment.kind === kind &&
      (!q || matchTerms(termsOf(q), { files: [searchableFile(attachment)] })),
  );
  const items = (held ?? list.items).map((one) => ({
    ...one,
    id: one.message_id + one.attachment.id,
    referrer: referrerIn(id, one),
  }));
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
