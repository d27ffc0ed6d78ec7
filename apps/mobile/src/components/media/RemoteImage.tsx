import type { RemoteFile } from '../../attachments/file-cache';
import { Picture, type PictureProps } from './Picture';
import { useCachedImage } from './use-cached-image';

/** What a cached picture belongs to, so that it is purged with its group or story. */
export type CacheOwner = Pick<RemoteFile, 'scope' | 'expiresAt'>;

/** A picture from our server: authorised, and kept for viewing offline. */
export function RemoteImage({
  url,
  scope,
  expiresAt,
  ...picture
}: PictureProps & CacheOwner & { url: string }) {
  const { uri } = useCachedImage({ url, scope, expiresAt });
  // A recycled list row must not show its last picture while this one loads.
  return <Picture key={url} {...picture} uri={uri} />;
}
