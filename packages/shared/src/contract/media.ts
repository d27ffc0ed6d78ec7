import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id } from './fields';

export const AttachmentKind = z.enum(['photo', 'document']);
export type AttachmentKind = z.infer<typeof AttachmentKind>;

export const Attachment = z.object({
  id,
  kind: AttachmentKind,
  url: z.string(),
  mime: z.string(),
  size: z.int(),
  name: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  thumbnail_url: z.string().nullable(),
  /** The thumbnail at 384 px, in a third of the bytes, for grids and lists. */
  tile_url: z.string().nullish(),
  /** Base64 ThumbHash, shown until the thumbnail arrives. */
  thumbhash: z.string().nullable(),
  /** For a photo with transparency: the colour to draw behind it, so that its lines show. */
  backdrop: z.string().nullish(),
  /** Pages, sheets or slides. */
  page_count: z.int().nullable(),
  /** The first lines of a document that has no thumbnail. Tabs separate a sheet's cells. */
  excerpt: z.string().nullish(),
});
export type Attachment = z.infer<typeof Attachment>;

export const UPLOAD_PATH = '/media';

const byteCount = z.coerce.number<number>().int().nonnegative();

/**
 * The text fields of multipart `POST /media`, which come before `file`. `upload_id` is chosen by
 * the client and makes a repeat harmless. With `offset` and `total_size`, `file` is one piece:
 * the answer is 202 `UploadStatus` until the last piece, and 409 `wrong_offset` after a gap,
 * unless `any_order` is set.
 */
export const UploadFields = z.object({
  name: z.string().optional(),
  upload_id: id.optional(),
  offset: byteCount.optional(),
  total_size: byteCount.optional(),
  any_order: z.stringbool().optional(),
});
export type UploadFields = z.infer<typeof UploadFields>;

export const UploadStatus = z.object({
  /** The bytes that are stored from the start on, with no gap. */
  received: z.int(),
  /** What is stored beyond a gap, if anything: each stretch's first byte and the one after it. */
  ahead: z.array(z.tuple([z.int(), z.int()])).optional(),
  attachment: Attachment.nullable(),
});
export type UploadStatus = z.infer<typeof UploadStatus>;

export const mediaEndpoints = {
  getUploadStatus: {
    method: 'GET',
    path: '/uploads/:id',
    summary: "How much of the caller's upload is stored; 0 bytes when it is unknown or was swept",
    params: byId,
    response: UploadStatus,
  },
  discardUpload: {
    method: 'DELETE',
    path: '/uploads/:id',
    summary: "Erase the caller's upload, whole or in pieces, unless something refers to it",
    params: byId,
  },
} as const satisfies Endpoints;
