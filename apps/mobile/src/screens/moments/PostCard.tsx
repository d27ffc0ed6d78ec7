import type { Post } from '@pgc/shared';
import { Pressable } from 'react-native';
import { Card, LinkedText } from '../../components';
import { PhotoGrid } from '../../components/media/PhotoGrid';
import { useViewer } from '../viewer/use-viewer';
import { cacheOwnerOf, PostByline, PostResponses } from './post-parts';

interface PostCardProps {
  post: Post;
  /** A tap on the replies, or anywhere that has no other use. */
  onOpen: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, onOpen, onDeleted }: PostCardProps) {
  const photos = { photos: post.photos, ...cacheOwnerOf(post) };
  const openViewer = useViewer(photos);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onOpen}>
      <Card authorId={post.author.id}>
        <PostByline post={post} onDeleted={onDeleted} />
        {post.text !== '' && <LinkedText body={post.text} />}
        <PhotoGrid {...photos} onPress={openViewer} />
        <PostResponses post={post} onReplies={onOpen} />
      </Card>
    </Pressable>
  );
}
