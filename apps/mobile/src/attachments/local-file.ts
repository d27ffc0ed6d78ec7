import { AttachmentKind } from '@pgc/shared';
import { z } from 'zod';

/** A file in the app's own storage, on its way to the server. Drafts and the Outbox store these. */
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
  /** Set until the file is checked and compressed. Till then its facts are the picker's guesses. */
  unprepared: z
    .object({
      /** Where the picker left it. Null once there is a copy under `key`. */
      uri: z.string().nullable(),
      photosOnly: z.boolean(),
    })
    .optional(),
});
export type LocalFile = z.infer<typeof LocalFile>;
