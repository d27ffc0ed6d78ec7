import { View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { makeStyles } from '../../theme';
import { Touchable } from '../Touchable';
import { Thumbnail, type ShownFile } from './Thumbnail';
import { layOutGrid } from './grid-layout';

interface PhotoGridProps {
  referrer: Referrer;
  photos: readonly ShownFile[];
  onPress: (index: number) => void;
  onLongPress?: () => void;
}

/** Up to ten photos, as wide as their parent. */
export function PhotoGrid({ photos, onPress, onLongPress, referrer }: PhotoGridProps) {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {layOutGrid(photos).map(({ tiles, aspectRatio }, row) => (
        <View key={row} style={[styles.row, { aspectRatio }]}>
          {tiles.map(({ photo, index }) => (
            <View key={index} style={styles.tile}>
              <Touchable
                label={`Photo ${photo.name}`}
                feedback="fade"
                onPress={() => onPress(index)}
                onLongPress={onLongPress}
                style={styles.tile}
              >
                <Thumbnail photo={photo} referrer={referrer} small={tiles.length > 1} />
              </Touchable>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, radius }) => ({
  grid: { gap: chat.photoGap, borderRadius: radius.card, overflow: 'hidden' },
  row: { width: '100%', flexDirection: 'row', gap: chat.photoGap },
  tile: { flex: 1, backgroundColor: colors.pressed },
}));
