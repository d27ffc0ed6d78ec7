import { endpoints } from '@pgc/shared';
import { EmptyState, FloatingButton, PagedList } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useJobs, usePagedEndpoint } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { PostCard } from './PostCard';
import { StoryRings } from './StoryRings';
import { UnsentCard, unsentRows } from './UnsentCard';

export function MomentsTab({ groupId }: { groupId: string }) {
  const navigation = useAppNavigation();
  const posts = usePagedEndpoint(endpoints.listPosts, { params: { id: groupId } });
  useMarkRead('post', groupId, posts.items[0]?.id);
  const unsent = unsentRows(posts, useJobs('post', groupId)).reverse();
  return (
    <>
      <PagedList
        list={{ ...posts, items: [...unsent, ...posts.items] }}
        header={<StoryRings groupId={groupId} />}
        renderItem={(post) =>
          'job' in post ? (
            <UnsentCard job={post.job} />
          ) : (
            <PostCard
              post={post}
              onOpen={() => navigation.navigate('Moment', { postId: post.id })}
            />
          )
        }
        empty={
          <EmptyState
            icon="moments"
            title="No moments yet"
            message="Post an update or some photos, or a story that lasts a day."
          />
        }
        rowsPerScreen={3}
        underFloatingButton
      />
      <FloatingButton
        label="New post"
        onPress={() => navigation.navigate('NewPost', { groupId, kind: 'update' })}
      />
    </>
  );
}
