import { endpoints, type Post } from '@pgc/shared';
import { View } from 'react-native';
import { countOf, dayAndTime, Icon, Text, toastError, Touchable, useNow } from '../../components';
import { useEndpointMutation, useAccount, useWithChoices } from '../../store';
import { makeStyles } from '../../theme';
import { Byline } from '../group/Byline';

export function PostByline({ post, onDeleted }: { post: Post; onDeleted?: () => void }) {
  const deletePost = useEndpointMutation(endpoints.deletePost);
  const now = useNow();
  return (
    <Byline
      author={post.author}
      groupId={post.group_id}
      caption={dayAndTime(post.created_at, now)}
      noun={post.kind === 'story' ? 'story' : 'post'}
      onDelete={() => deletePost.run({ params: { id: post.id } }).then(onDeleted)}
    />
  );
}

export function PostResponses({ post, onReplies }: { post: Post; onReplies: () => void }) {
  const styles = useStyles();
  const { choices } = useAccount();
  const { liked, like_count: likeCount } = useWithChoices(post);
  const likes = countOf(likeCount, 'like');
  const toggle = () =>
    void choices.choose({ kind: 'like', id: post.id, liked: !liked }).catch(toastError);
  return (
    <View style={styles.line}>
      <Touchable
        label={`${liked ? 'Unlike' : 'Like'}, ${likes}`}
        onPress={toggle}
        style={styles.response}
      >
        <Icon name="heart" color={liked ? 'accentText' : 'muted'} size="medium" filled={liked} />
        <Text color={liked ? 'accentText' : 'muted'}>{likes}</Text>
      </Touchable>
      <Touchable onPress={onReplies} style={styles.response}>
        <Icon name="chat" color="muted" size="medium" />
        <Text color="muted">{countOf(post.reply_count, 'reply', 'replies')}</Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
  },
  response: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
}));
