import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../attachments/local-file';
import { referrerOf } from '../../attachments/referrers';
import { useAccount, useUploadedCopy } from '../../store';
import { makeStyles, ThemeProvider } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Picture } from './Picture';
import { RemoteImage } from './RemoteImage';

interface LocalPhotoProps {
  photo: LocalFile;
  /** At full size, in place of its thumbnail. */
  whole?: boolean;
}

/** A photo that is not sent yet, filling its parent. */
export function LocalPhoto({ photo, whole }: LocalPhotoProps) {
  const { localFiles } = useAccount();
  const uploaded = useUploadedCopy(photo.id);
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!photo.thumbnailKey) return;
    const found = whole ? localFiles.uri(photo) : localFiles.thumbnailUri(photo);
    found.then(setUri, () => setUri(null));
  }, [localFiles, photo, whole]);

  const drawn = { label: whole ? photo.name : undefined, style: StyleSheet.absoluteFill };
  if (photo.thumbnailKey) return <Picture uri={uri} {...drawn} />;
  // The server converts what this device cannot decode, such as HEIC in most browsers.
  const url = whole ? uploaded?.url : uploaded?.thumbnail_url;
  return (
    <ThemeProvider scheme="plum">
      <Placeholder name={photo.name} />
      {url && (
        <RemoteImage
          url={url}
          thumbhash={uploaded?.thumbhash}
          referrer={referrerOf.draft(photo.id)}
          {...drawn}
        />
      )}
    </ThemeProvider>
  );
}

function Placeholder({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name="photo" color="muted" />
      <Text variant="micro" color="muted" align="center" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.pressed,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: space.xs },
}));
