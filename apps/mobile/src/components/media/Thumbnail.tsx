import type { Attachment } from '@pgc/shared';
import type { LocalFile } from '../../attachments/local-file';
import { referrerOf, type Referrer } from '../../attachments/referrers';
import { LocalPhoto } from './LocalPhoto';
import { RemoteThumbnail } from './RemoteThumbnail';

/** A file on the server, or one that is still only on this device. */
export type ShownFile = Attachment | LocalFile;

export const isUploaded = (file: ShownFile): file is Attachment => 'url' in file;

interface ThumbnailProps {
  photo: ShownFile;
  /** Left out for a photo that is not sent yet. */
  referrer?: Referrer;
  small?: boolean;
}

/** The small copy of a photo, filling its parent. */
export function Thumbnail({ photo, referrer = referrerOf.draft(photo.id), small }: ThumbnailProps) {
  if (!isUploaded(photo)) return <LocalPhoto key={photo.id} photo={photo} />;
  return <RemoteThumbnail file={photo} referrer={referrer} small={small} />;
}
