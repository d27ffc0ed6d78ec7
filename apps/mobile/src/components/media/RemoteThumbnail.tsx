import type { Attachment } from '@pgc/shared';
import { StyleSheet } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { useConnection } from '../../store';
import { useFirstHeld } from '../../store/files';
import type { PictureProps } from './Picture';
import { RemoteImage } from './RemoteImage';

interface RemoteThumbnailProps extends Pick<PictureProps, 'anchor'> {
  file: Attachment;
  referrer: Referrer;
  /** Drawn small enough for the tile, which takes far fewer bytes. */
  small?: boolean;
}

/** A small copy of a file on the server, filling its parent. One on the device comes first. */
export function RemoteThumbnail({ file, small, ...picture }: RemoteThumbnailProps) {
  const { offline } = useConnection();
  const thumbnail = file.thumbnail_url ?? file.url;
  const tile = file.tile_url ?? thumbnail;
  const wanted = small ? tile : thumbnail;
  const held = useFirstHeld(offline ? [wanted, thumbnail, tile] : [wanted, thumbnail]);
  return (
    <RemoteImage
      {...picture}
      url={held ?? wanted}
      attachment={file}
      thumbhash={file.thumbhash}
      style={StyleSheet.absoluteFill}
    />
  );
}
