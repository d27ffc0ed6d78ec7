import { endpoints, type Post } from '@pgc/shared';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { referrerOf } from '../../attachments/referrers';
import {
  AppBar,
  FoldedIfBlocked,
  IconButton,
  LinkedText,
  Pending,
  Screen,
  useHasPassed,
} from '../../components';
import { RemoteImage } from '../../components/media/RemoteImage';
import { aspectRatioOf, fitInside, type Size } from '../../components/media/grid-layout';
import type { ScreenProps } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { makeStyles, ThemeProvider } from '../../theme';
import { StoryEnded } from './MomentScreen';
import { PostByline, PostResponses } from './post-parts';

/** The most of the stage's height that a photo takes, so that the words under it begin in view. */
const SHARE_ABOVE_WORDS = 0.8;

export function StoriesScreen({ navigation, route }: ScreenProps<'Stories'>) {
  const { groupId, postId } = route.params;
  const stories = usePagedEndpoint(endpoints.listStories, { params: { id: groupId } });
  const index = stories.items.findIndex(({ id }) => id === postId);
  const [previous, story, next] = [-1, 0, 1].map((step) => stories.items[index + step]);
  const expired = useHasPassed(story?.expires_at ?? null);

  function show(other: Post | undefined) {
    if (other) navigation.setParams({ postId: other.id });
    if (other === stories.items.at(-1)) stories.loadMore();
  }

  return (
    <ThemeProvider scheme="plum">
      <Screen>
        <AppBar title="Story" subtitle={story && `${index + 1} of ${stories.items.length}`}>
          <IconButton
            icon="back"
            label="Previous story"
            disabled={!previous}
            onPress={() => show(previous)}
          />
          <IconButton
            icon="forward"
            label="Next story"
            disabled={!next}
            onPress={() => show(next)}
          />
        </AppBar>
        {stories.status !== 'ready' && <Pending error={stories.error} onRetry={stories.retry} />}
        {stories.status === 'ready' && (!story || expired) && <StoryEnded />}
        {story && !expired && (
          <FoldedIfBlocked key={postId} authorId={story.author.id}>
            <Story
              story={story}
              onReplies={() => navigation.push('Moment', { postId })}
              onDeleted={() => navigation.goBack()}
            />
          </FoldedIfBlocked>
        )}
      </Screen>
    </ThemeProvider>
  );
}

function Story({
  story,
  onReplies,
  onDeleted,
}: {
  story: Post;
  onReplies: () => void;
  onDeleted: () => void;
}) {
  const styles = useStyles();
  const [photo] = story.photos;
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const room = { ...stage, height: stage.height * (story.text ? SHARE_ABOVE_WORDS : 1) };
  return (
    <>
      <View style={styles.edge}>
        <PostByline post={story} onDeleted={onDeleted} />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.stage}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        {photo && stage.width > 0 && (
          <RemoteImage
            referrer={referrerOf.post(story)}
            url={photo.url}
            thumbhash={photo.thumbhash}
            backdrop={photo.backdrop}
            label={photo.name}
            style={[styles.photo, fitInside(aspectRatioOf(photo), room)]}
          />
        )}
        {story.text !== '' && (
          <View style={styles.edge}>
            <LinkedText body={story.text} variant={photo ? 'title' : 'display'} />
          </View>
        )}
      </ScrollView>
      <View style={styles.edge}>
        <PostResponses post={story} onReplies={onReplies} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  edge: { paddingHorizontal: space.lg, paddingVertical: space.md },
  stage: { flexGrow: 1, justifyContent: 'center' },
  photo: { alignSelf: 'center' },
}));
