import { UPLOAD_PATH, type Attachment } from '@pgc/shared';
import type { files } from '../../db/schema';

export type FileRow = typeof files.$inferSelect;

export const fileUrl = (fileId: string) => `${UPLOAD_PATH}/${fileId}`;

export function thumbnailUrl(fileId: string | null): string | null {
  return fileId && `${fileUrl(fileId)}/thumbnail`;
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
    thumbnail_url: file.hasThumbnail ? thumbnailUrl(file.id) : null,
    thumbhash: file.thumbhash,
    backdrop: file.backdrop,
    page_count: file.pageCount,
  };
}
