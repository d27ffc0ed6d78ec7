import type { Attachment } from '@pgc/shared';
import { StyleSheet, View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { makeStyles } from '../../theme';
import { FoldedIfBlocked } from '../FoldedIfBlocked';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';

export const TILES_ACROSS = 3;

interface PhotoTileProps {
  photo: Attachment;
  referrer: Referrer;
  authorId: string;
  onPress: () => void;
}

/** One square of a wall of photos. */
export function PhotoTile({ photo, referrer, authorId, onPress }: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <FoldedIfBlocked authorId={authorId}>
        <Touchable
          label={`Photo ${photo.name}`}
          feedback="fade"
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          <Thumbnail photo={photo} referrer={referrer} small />
        </Touchable>
      </FoldedIfBlocked>
    </View>
  );
}

const useStyles = makeStyles(({ colors, line }) => ({
  tile: {
    width: `${100 / TILES_ACROSS}%`,
    aspectRatio: 1,
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.page,
  },
}));
