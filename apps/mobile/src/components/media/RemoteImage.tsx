import type { Referrer } from '../../attachments/referrers';
import { Picture, type PictureProps } from './Picture';
import { useCachedImage } from './use-cached-image';

interface RemoteImageProps extends PictureProps {
  url: string;
  referrer: Referrer;
}

/** A picture from our server: authorised, and kept for viewing offline. */
export function RemoteImage({ url, referrer, ...picture }: RemoteImageProps) {
  const { uri } = useCachedImage({ url, referrer });
  // A recycled list row must not show its last picture while this one loads.
  return <Picture key={url} {...picture} uri={uri} />;
}
