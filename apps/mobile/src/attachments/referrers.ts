import {
  DAY,
  type Album,
  type AlbumPhoto,
  type Attachment,
  type Message,
  type Post,
} from '@pgc/shared';
import { z } from 'zod';

/** A piece of content that shows a file, and so keeps it on the device. */
export const Referrer = z.object({
  /** An album refers to its cover. A draft stands for whatever is not sent or saved yet. */
  kind: z.enum(['message', 'post', 'album_photo', 'album', 'person', 'group', 'draft']),
  id: z.string(),
  /** The album, conversation or group whose loss takes this content with it. */
  holders: z.array(z.string()),
  expiresAt: z.number().optional(),
  /** What lists a message's files once the message itself has left the device. */
  origin: z.object({ seq: z.int(), sender_id: z.string(), created_at: z.string() }).optional(),
});
export type Referrer = z.infer<typeof Referrer>;

type MessageFacts = Pick<Message, 'id' | 'conversation_id' | 'seq' | 'sender_id' | 'created_at'>;
type AlbumFacts = Pick<Album, 'id' | 'group_id'>;

export const referrerOf = {
  message: ({ id, conversation_id, seq, sender_id, created_at }: MessageFacts): Referrer => ({
    kind: 'message',
    id,
    holders: [conversation_id],
    origin: { seq, sender_id, created_at },
  }),
  /** A quoted photo stays only as long as the message that it came in. */
  quoted: ({ id }: { id: string }, conversationId: string): Referrer => ({
    kind: 'message',
    id,
    holders: [conversationId],
  }),
  post: ({ id, group_id, expires_at }: Pick<Post, 'id' | 'group_id' | 'expires_at'>): Referrer => ({
    kind: 'post',
    id,
    holders: [group_id],
    expiresAt: expires_at ? Date.parse(expires_at) : undefined,
  }),
  albumPhoto: ({ id }: Pick<AlbumPhoto, 'id'>, album: AlbumFacts): Referrer => ({
    kind: 'album_photo',
    id,
    holders: [album.id, album.group_id],
  }),
  album: ({ id, group_id }: AlbumFacts): Referrer => ({ kind: 'album', id, holders: [group_id] }),
  person: ({ id }: { id: string }): Referrer => ({ kind: 'person', id, holders: [] }),
  group: ({ id }: { id: string }): Referrer => ({ kind: 'group', id, holders: [] }),
  draft: (holderId: string): Referrer => ({ kind: 'draft', id: holderId, holders: [] }),
};

export const urlsOf = (files: readonly Attachment[]): string[] =>
  files.flatMap((file) =>
    [file.url, file.thumbnail_url, file.tile_url].flatMap((url) => url ?? []),
  );

export const isSame = (a: Referrer, b: Referrer) => a.id === b.id && a.kind === b.kind;

/** No event tells of an abandoned draft, so it expires, and it gives way to real content. */
export function withReferrer(referrers: Referrer[], added: Referrer): Referrer[] {
  const others = referrers.filter((one) => one.kind !== 'draft' && !isSame(one, added));
  const known = referrers.find((one) => isSame(one, added));
  if (added.kind !== 'draft') return [...others, { ...known, ...added }];
  return others.length > 0 ? others : [{ ...added, expiresAt: Date.now() + DAY }];
}
