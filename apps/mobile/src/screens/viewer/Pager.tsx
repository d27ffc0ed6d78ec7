import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { placeOf, type SentFile } from '../../attachments/sent-file';
import { Spinner } from '../../components';
import { ErrorText } from '../../components/ErrorText';
import { Picture } from '../../components/media/Picture';
import { Thumbnail } from '../../components/media/Thumbnail';
import { aspectRatioOf, fitInside, type Size } from '../../components/media/grid-layout';
import { useCachedImage } from '../../components/media/use-cached-image';
import { makeStyles } from '../../theme';
import { usePagerGestures, usePageStyle, type PagerMotion } from './use-pager-gestures';
import type { ViewerSource } from './use-viewer';

interface PlacedPhoto {
  photo: SentFile;
  index: number;
  frame: Size;
}

interface PagerProps extends PlacedPhoto {
  source: ViewerSource;
  onTurn: (step: number) => void;
  onClose: () => void;
}

/** Draws the current photo and its two neighbours, however long the list is. */
export function Pager({ source, photo, index, frame, onTurn, onClose }: PagerProps) {
  const { gesture, motion } = usePagerGestures({
    photoId: photo.id,
    index,
    count: source.photos.length,
    frame,
    fitted: fitInside(aspectRatioOf(photo), frame),
    onTurn,
    onClose,
  });
  const first = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {source.photos.slice(first, index + 2).map((shown, offset) => (
          <Page
            key={placeOf(shown)}
            photo={shown}
            index={first + offset}
            frame={frame}
            current={shown === photo}
            motion={motion}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

function Page({
  photo,
  index,
  frame,
  current,
  motion,
}: PlacedPhoto & { current: boolean; motion: PagerMotion }) {
  const styles = useStyles();
  const { uri, problem } = useCachedImage(
    { url: photo.url, referrer: photo.referrer, attachment: photo },
    () => (current ? 'awaited' : 'offscreen'),
  );
  const placed = usePageStyle(motion, index, frame.width, current);
  return (
    <View aria-hidden={!current} style={[StyleSheet.absoluteFill, styles.page]}>
      <Animated.View style={[fitInside(aspectRatioOf(photo), frame), placed]}>
        <Thumbnail photo={photo} referrer={photo.referrer} small />
        {uri && (
          <Picture
            uri={uri}
            label={photo.name}
            backdrop={photo.backdrop}
            zoomable
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      {current && !uri && (
        <View style={styles.status}>
          {problem ? (
            <ErrorText color="onPhoto" align="center">
              {problem}
            </ErrorText>
          ) : (
            <Spinner color="onPhoto" />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  page: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  status: {
    position: 'absolute',
    top: space.lg,
    maxWidth: size.prose,
    padding: space.sm,
    backgroundColor: colors.photoScrim,
  },
}));
