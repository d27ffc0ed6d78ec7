import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { placeOf } from '../../attachments/sent-file';
import { IconButton, Text } from '../../components';
import type { Size } from '../../components/media/grid-layout';
import { hasMouse, onArrowKey } from '../../native/desktop-input';
import { holdFocus, onDismissKey } from '../../native/overlay';
import { makeStyles } from '../../theme';
import { Pager } from './Pager';
import { PhotoActions } from './PhotoActions';
import { PhotoByline, PhotoCaption } from './photo-facts';
import type { ViewerSource } from './use-viewer';

/** The next page of a list is asked for this many photos before its end. */
const LOOK_AHEAD = 3;

interface ViewerProps {
  source: ViewerSource;
  firstIndex: number;
  onClose: () => void;
}

export function Viewer({ source, firstIndex, onClose }: ViewerProps) {
  const styles = useStyles();
  const { photos } = source;
  const [frame, setFrame] = useState<Size | null>(null);
  const places = photos.map(placeOf);
  const [chosen, setChosen] = useState({ place: places[firstIndex], index: firstIndex });
  // The photo stays while others come and go. If it goes itself, its neighbour takes its place.
  const found = places.findIndex((place) => place === chosen.place);
  const index = found >= 0 ? found : Math.min(chosen.index, photos.length - 1);
  const photo = photos[index];

  function turn(step: number) {
    const place = places[index + step];
    if (place) setChosen({ place, index: index + step });
  }

  const onArrow = useEffectEvent(turn);
  const onDismiss = useEffectEvent(onClose);
  const onNearEnd = useEffectEvent(() => source.hasMore && source.loadMore?.());
  useEffect(() => onArrowKey((step) => onArrow(step)), []);
  useEffect(() => onDismissKey(() => onDismiss()), []);
  useEffect(() => {
    if (index >= photos.length - LOOK_AHEAD) onNearEnd();
  }, [index, photos.length]);

  if (!photo) return null;
  return (
    <View
      ref={holdFocus}
      role="dialog"
      aria-modal
      aria-label="Photo viewer"
      tabIndex={-1}
      style={styles.viewer}
    >
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <PhotoByline photo={photo} />
        <Text variant="label" color="muted" aria-live="polite" style={styles.counter}>
          {`${index + 1} of ${photos.length}${source.hasMore ? '+' : ''}`}
        </Text>
      </View>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        {frame && (
          <Pager
            source={source}
            photo={photo}
            index={index}
            frame={frame}
            onTurn={turn}
            onClose={onClose}
          />
        )}
        {photo.caption ? <PhotoCaption key={photo.referrer.id} text={photo.caption} /> : null}
        {hasMouse && index > 0 && (
          <IconButton
            icon="back"
            label="Previous photo"
            onPress={() => turn(-1)}
            style={[styles.arrow, styles.previous]}
          />
        )}
        {hasMouse && index < photos.length - 1 && (
          <IconButton
            icon="forward"
            label="Next photo"
            onPress={() => turn(1)}
            style={[styles.arrow, styles.next]}
          />
        )}
      </View>
      <PhotoActions source={source} photo={photo} index={index} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  viewer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  counter: { paddingHorizontal: space.md },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  arrow: { position: 'absolute', backgroundColor: colors.photoScrim },
  previous: { left: space.xs },
  next: { right: space.xs },
}));
