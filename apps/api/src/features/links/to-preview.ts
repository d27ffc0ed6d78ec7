import { displayDomain, type LinkPreview } from '@pgc/shared';
import { fileUrl, type FileRow } from '../media/attachment';

export function toLinkPreview(
  link: Pick<LinkPreview, 'url' | 'title' | 'description'>,
  image: Pick<FileRow, 'id' | 'width' | 'height' | 'thumbhash'> | null,
): LinkPreview {
  return {
    url: link.url,
    domain: displayDomain(link.url),
    title: link.title,
    description: link.description,
    image_url: image && fileUrl(image.id),
    image_width: image?.width ?? null,
    image_height: image?.height ?? null,
    image_thumbhash: image?.thumbhash ?? null,
  };
}
