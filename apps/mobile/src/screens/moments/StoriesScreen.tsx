import { useEffect } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  FoldedIfBlocked,
  IconButton,
  Pending,
  Screen,
  useHasPassed,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useAccount, useMe } from '../../store';
import { makeStyles, ThemeProvider } from '../../theme';
import { StoryEnded } from './MomentScreen';
import { StoryStage } from './StoryStage';
import { PostByline, PostResponses } from './post-parts';
import { useStories } from './use-stories';

export function StoriesScreen({ navigation, route }: ScreenProps<'Stories'>) {
  const styles = useStyles();
  const { groupId, postId } = route.params;
  const { watchedStories } = useAccount();
  const blockedIds = useMe().blocked_user_ids;
  const list = useStories(groupId);
  const stories = list.items.filter(
    ({ id, author }) => id === postId || !blockedIds.includes(author.id),
  );
  const index = stories.findIndex(({ id }) => id === postId);
  const story = stories[index];
  const expired = useHasPassed(story?.expires_at ?? null);
  useEffect(() => story && watchedStories.add(story), [watchedStories, story]);

  function turn(step: number) {
    const other = stories[index + step];
    if (other) navigation.setParams({ postId: other.id });
    else if (step > 0) navigation.goBack();
  }

  return (
    <ThemeProvider scheme="plum">
      <Screen>
        <AppBar title="Story" subtitle={story && `${index + 1} of ${stories.length}`}>
          <IconButton
            icon="back"
            label="Previous story"
            disabled={index <= 0}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="forward"
            label="Next story"
            disabled={index === stories.length - 1}
            onPress={() => turn(1)}
          />
        </AppBar>
        {list.status !== 'ready' && <Pending error={list.error} onRetry={list.retry} />}
        {list.status === 'ready' && (!story || expired) && <StoryEnded />}
        {story && !expired && (
          <FoldedIfBlocked key={postId} authorId={story.author.id}>
            <View style={styles.edge}>
              <PostByline post={story} onDeleted={() => navigation.goBack()} />
            </View>
            <StoryStage story={story} onTurn={turn} />
            <View style={styles.edge}>
              <PostResponses post={story} onReplies={() => navigation.push('Moment', { postId })} />
            </View>
          </FoldedIfBlocked>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ space }) => ({
  edge: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
