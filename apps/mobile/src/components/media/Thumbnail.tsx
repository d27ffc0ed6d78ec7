import type { Attachment } from '@pgc/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../attachments/local-file';
import { referrerOf, type Referrer } from '../../attachments/referrers';
import { useAccount } from '../../store';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Picture } from './Picture';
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
  if (!isUploaded(photo)) return <LocalThumbnail key={photo.id} photo={photo} />;
  return <RemoteThumbnail file={photo} referrer={referrer} small={small} />;
}

function LocalThumbnail({ photo }: { photo: LocalFile }) {
  const styles = useStyles();
  const { localFiles } = useAccount();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    localFiles.thumbnailUri(photo).then(setUri, () => setUri(null));
  }, [localFiles, photo]);

  if (photo.thumbnailKey) return <Picture uri={uri} style={StyleSheet.absoluteFill} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.undecoded]}>
      <Icon name="photo" color="muted" />
      <Text variant="micro" color="muted" align="center" numberOfLines={1} style={styles.name}>
        {photo.name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  undecoded: { alignItems: 'center', justifyContent: 'center' },
  name: { alignSelf: 'stretch', paddingHorizontal: space.xs },
}));
