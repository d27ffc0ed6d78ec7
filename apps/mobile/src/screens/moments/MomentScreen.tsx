import { endpoints, type Post, type PostReply } from '@pgc/shared';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import {
  AppBar,
  Card,
  dayAndTime,
  EmptyState,
  LinkedText,
  Loaded,
  MessageBar,
  PagedList,
  Screen,
  toastError,
  useDiscardGuard,
  useHasPassed,
  useNow,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useEndpoint, useEndpointMutation, usePagedEndpoint } from '../../store';
import { Byline } from '../group/Byline';
import { PostCard } from './PostCard';

export function MomentScreen({ navigation, route }: ScreenProps<'Moment'>) {
  const query = useEndpoint(endpoints.getPost, { params: { id: route.params.postId } });
  const expired = useHasPassed(query.data?.expires_at ?? null);
  return (
    <Loaded title="Moment" query={query}>
      {(post) => (
        <Screen>
          <AppBar title="Moment" />
          {expired ? <StoryEnded /> : <Thread post={post} onDeleted={() => navigation.goBack()} />}
        </Screen>
      )}
    </Loaded>
  );
}

export function StoryEnded() {
  return (
    <EmptyState
      icon="clock"
      title="This story has ended"
      message="A story lasts 24 hours, unless it is deleted sooner."
    />
  );
}

function Thread({ post, onDeleted }: { post: Post; onDeleted: () => void }) {
  const field = useRef<TextInput>(null);
  return (
    <>
      <PagedList
        list={usePagedEndpoint(endpoints.listReplies, { params: { id: post.id } })}
        header={
          <PostCard post={post} onOpen={() => field.current?.focus()} onDeleted={onDeleted} />
        }
        renderItem={(reply) => <ReplyCard reply={reply} groupId={post.group_id} />}
        empty={<EmptyState icon="chat" title="No replies yet" message="Be the first to answer." />}
      />
      <ReplyBox postId={post.id} fieldRef={field} />
    </>
  );
}

function ReplyCard({ reply, groupId }: { reply: PostReply; groupId: string }) {
  const now = useNow();
  const deleteReply = useEndpointMutation(endpoints.deleteReply);
  return (
    <Card authorId={reply.author.id}>
      <Byline
        author={reply.author}
        groupId={groupId}
        caption={dayAndTime(reply.created_at, now)}
        noun="reply"
        onDelete={() => deleteReply.run({ params: { id: reply.id } })}
      />
      <LinkedText body={reply.text} />
    </Card>
  );
}

function ReplyBox({ postId, fieldRef }: { postId: string; fieldRef: RefObject<TextInput | null> }) {
  const { run, pending } = useEndpointMutation(endpoints.createReply);
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText && !pending);

  function send() {
    run({ params: { id: postId }, body: { text } }).then(
      () => setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed)),
      toastError,
    );
  }
  return (
    <MessageBar
      label="Reply"
      placeholder="reply"
      fieldRef={fieldRef}
      value={text}
      onChangeText={setText}
      canSend={hasText && !pending}
      onSend={send}
    />
  );
}
