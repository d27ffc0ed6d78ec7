import { UPLOAD_PATH, type Attachment } from '@pgc/shared';
import type { files } from '../../db/schema';

export type FileRow = typeof files.$inferSelect;

export const fileUrl = (fileId: string) => `${UPLOAD_PATH}/${fileId}`;

export function tileUrl(fileId: string | null): string | null {
  return fileId && `${fileUrl(fileId)}/tile`;
}

export function toAttachment(file: Omit<FileRow, 'createdAt'>): Attachment {
  return {
    id: file.id,
    kind: file.kind,
    url: fileUrl(file.id),
    mime: file.mime,
    size: file.size,
    name: file.name,
    width: file.width,
    height: file.height,
    thumbnail_url: file.hasThumbnail ? `${fileUrl(file.id)}/thumbnail` : null,
    tile_url: file.hasThumbnail ? tileUrl(file.id) : null,
    thumbhash: file.thumbhash,
    backdrop: file.backdrop,
    page_count: file.pageCount,
    excerpt: file.excerpt,
  };
}
