import { AttachmentKind } from '@pgc/shared';
import { z } from 'zod';

/** A checked file in the app's own storage, ready to upload. Drafts and the Outbox store these. */
export const LocalFile = z.object({
  /** Also the `upload_id`, by which the server knows a repeat. */
  id: z.string(),
  key: z.string(),
  kind: AttachmentKind,
  name: z.string(),
  mime: z.string(),
  size: z.number(),
  /** Null, like the thumbnail, for a document and for a photo that the device cannot decode. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  thumbnailKey: z.string().nullable(),
});
export type LocalFile = z.infer<typeof LocalFile>;
