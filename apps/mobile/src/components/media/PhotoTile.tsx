import { StyleSheet, View } from 'react-native';
import type { SentFile } from '../../attachments/sent-file';
import { makeStyles } from '../../theme';
import { FoldedIfBlocked } from '../FoldedIfBlocked';
import { Selectable, type Checkbox } from '../Selectable';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';

export const TILES_ACROSS = 3;

interface PhotoTileProps {
  photo: SentFile;
  checkbox?: Checkbox;
  onPress: () => void;
  onLongPress?: () => void;
}

/** One square of a wall of photos. */
export function PhotoTile({ photo, checkbox, ...presses }: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <FoldedIfBlocked authorId={photo.senderId}>
        <Selectable checkbox={checkbox} onPhoto style={StyleSheet.absoluteFill}>
          <Touchable
            {...presses}
            label={`Photo ${photo.name}`}
            feedback="fade"
            style={StyleSheet.absoluteFill}
          >
            <Thumbnail photo={photo} referrer={photo.referrer} small />
          </Touchable>
        </Selectable>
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
