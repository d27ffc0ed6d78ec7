import type { Post } from '@pgc/shared';
import { useState } from 'react';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { referrerOf } from '../../attachments/referrers';
import { LinkedText } from '../../components';
import { RemoteImage } from '../../components/media/RemoteImage';
import { aspectRatioOf, fitInside, type Size } from '../../components/media/grid-layout';
import { makeStyles, useTheme } from '../../theme';
import { pageTurn } from '../viewer/zoom';

/** The most of the stage's height that a photo takes, so that the words under it begin in view. */
const SHARE_ABOVE_WORDS = 0.8;

/** A story's photo and words. A tap on the left third goes back and any other on, as does a swipe. */
export function StoryStage({ story, onTurn }: { story: Post; onTurn: (step: number) => void }) {
  const styles = useStyles();
  const { space } = useTheme();
  const window = useWindowDimensions();
  const [photo] = story.photos;
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const room = { ...stage, height: stage.height * (story.text ? SHARE_ABOVE_WORDS : 1) };

  // A browser follows a drag of the mouse with a click.
  const dragged = useSharedValue(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.lg, space.lg])
    .failOffsetY([-space.xxl, space.xxl])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onEnd(({ translationX, velocityX }, completed) => {
      const step = pageTurn(translationX, velocityX, stage.width);
      if (completed && step !== 0) onTurn(step);
    });

  function tap({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.pageX - (window.width - stage.width) / 2;
    if (!dragged.get()) onTurn(x < stage.width / 3 ? -1 : 1);
  }

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.fill}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Pressable accessible={false} tabIndex={-1} onPress={tap} style={styles.stage}>
          {photo && stage.width > 0 && (
            <View style={styles.photo}>
              <RemoteImage
                referrer={referrerOf.post(story)}
                url={photo.url}
                thumbhash={photo.thumbhash}
                backdrop={photo.backdrop}
                label={photo.name}
                style={fitInside(aspectRatioOf(photo), room)}
              />
            </View>
          )}
          {story.text !== '' && (
            <View style={styles.words}>
              <LinkedText body={story.text} variant={photo ? 'title' : 'display'} />
            </View>
          )}
        </Pressable>
      </GestureDetector>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flexGrow: 1 },
  stage: { flexGrow: 1, justifyContent: 'center' },
  photo: { alignSelf: 'center' },
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
