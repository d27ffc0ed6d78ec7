import type { Post } from '@pgc/shared';
import { Pressable } from 'react-native';
import { referrerOf } from '../../attachments/referrers';
import { Card, LinkedText } from '../../components';
import { PhotoGrid } from '../../components/media/PhotoGrid';
import { useViewer } from '../viewer/use-viewer';
import { PostByline, PostResponses } from './post-parts';

interface PostCardProps {
  post: Post;
  /** A tap on the replies, or anywhere that has no other use. */
  onOpen: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, onOpen, onDeleted }: PostCardProps) {
  const referrer = referrerOf.post(post);
  const sent = { referrer, senderId: post.author.id, sentAt: post.created_at, caption: post.text };
  const openViewer = useViewer({ photos: post.photos.map((photo) => ({ ...photo, ...sent })) });
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onOpen}>
      <Card authorId={post.author.id}>
        <PostByline post={post} onDeleted={onDeleted} />
        {post.text !== '' && <LinkedText body={post.text} />}
        <PhotoGrid photos={post.photos} referrer={referrer} onPress={openViewer} />
        <PostResponses post={post} onReplies={onOpen} />
      </Card>
    </Pressable>
  );
}
