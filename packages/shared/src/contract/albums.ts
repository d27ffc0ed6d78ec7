import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  clientId,
  distinctIds,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredLine,
} from './fields';
import { Attachment } from './media';

export const Album = z.object({
  id,
  group_id: id,
  author_id: id,
  title: z.string(),
  /** The newest photo that is not from someone whom the caller has blocked. */
  cover: Attachment.nullable(),
  photo_count: z.int(),
  created_at: instant,
});
export type Album = z.infer<typeof Album>;

export const AlbumPhoto = z.object({
  id,
  /** Rises as photos are added to the album. */
  position: z.int(),
  photo: Attachment,
  uploader_id: id,
  /** Who sent it to the chat, or else whoever added it. */
  sender_id: id,
  created_at: instant,
});
export type AlbumPhoto = z.infer<typeof AlbumPhoto>;

export const AlbumForm = z.object({
  title: requiredLine('The title', limits.albumTitle),
  client_id: clientId,
});

const topics = ['albums'] as const;

export const albumEndpoints = {
  createAlbum: {
    method: 'POST',
    path: '/groups/:id/albums',
    summary: 'Create an album',
    params: byId,
    body: AlbumForm,
    response: Album,
  },
  listAlbums: {
    method: 'GET',
    path: '/groups/:id/albums',
    summary: 'Albums, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(Album),
    topics: [...topics, 'blocks'],
  },
  getAlbum: {
    method: 'GET',
    path: '/albums/:id',
    summary: 'One album',
    params: byId,
    response: Album,
    topics,
  },
  deleteAlbum: {
    method: 'DELETE',
    path: '/albums/:id',
    summary: "Delete an album (admins, or its author while it holds nobody else's photos)",
    params: byId,
  },
  listAlbumPhotos: {
    method: 'GET',
    path: '/albums/:id/photos',
    summary: "An album's photos, newest first or in the order added",
    params: byId,
    query: pageQuery.extend({ order: z.enum(['newest', 'oldest']).default('newest') }),
    response: pageOf(AlbumPhoto),
    topics,
  },
  addAlbumPhotos: {
    method: 'POST',
    path: '/albums/:id/photos',
    summary: "Add the caller's uploads, or photos from this group's chat",
    params: byId,
    body: z.object({
      photo_ids: distinctIds('photos', limits.photosPerAlbumRequest).min(1, 'Choose a photo'),
    }),
  },
  deleteAlbumPhoto: {
    method: 'DELETE',
    path: '/album-photos/:id',
    summary: 'Take a photo out of its album (who added or sent it, or admins)',
    params: byId,
  },
} as const satisfies Endpoints;
