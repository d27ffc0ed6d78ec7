import { endpoints } from '@pgc/shared';
import { EmptyState, FloatingButton, PagedList } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { PostCard } from './PostCard';
import { StoryRings } from './StoryRings';

export function MomentsTab({ groupId }: { groupId: string }) {
  const navigation = useAppNavigation();
  return (
    <>
      <PagedList
        list={usePagedEndpoint(endpoints.listPosts, { params: { id: groupId } })}
        header={<StoryRings groupId={groupId} />}
        renderItem={(post) => (
          <PostCard post={post} onOpen={() => navigation.navigate('Moment', { postId: post.id })} />
        )}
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
