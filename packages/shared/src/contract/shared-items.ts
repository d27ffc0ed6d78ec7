import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, searchedPageOf, searchQuery } from './fields';
import { LinkPreview } from './links';
import { Attachment, AttachmentKind } from './media';

const origin = z.object({ message_id: id, seq: z.int(), sender_id: id, created_at: instant });

export const SharedFile = origin.extend({
  attachment: Attachment,
  /** The text of its message. */
  caption: z.string(),
});
export type SharedFile = z.infer<typeof SharedFile>;

export const SharedLink = origin.extend({ link: LinkPreview });
export type SharedLink = z.infer<typeof SharedLink>;

export const sharedItemEndpoints = {
  listSharedFiles: {
    method: 'GET',
    path: '/conversations/:id/attachments',
    summary: "A chat's photos or documents, newest first, searched by name, caption and text",
    params: byId,
    query: searchQuery.extend({ kind: AttachmentKind }),
    response: searchedPageOf(SharedFile),
  },
  listSharedLinks: {
    method: 'GET',
    path: '/conversations/:id/links',
    summary: "A chat's links, newest first, searched by title and address",
    params: byId,
    query: searchQuery,
    response: searchedPageOf(SharedLink),
  },
} as const satisfies Endpoints;
