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
  useHasPassed,
  useNow,
} from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { draftIds } from '../../outbox/draft';
import { useDraft, useEndpoint, useEndpointMutation, useJobs, usePagedEndpoint } from '../../store';
import { useMarkRead } from '../activity/use-mark-read';
import { Byline } from '../group/Byline';
import { PostCard } from './PostCard';
import { UnsentCard, unsentRows } from './UnsentCard';

export function MomentScreen({ navigation, route }: ScreenProps<'Moment'>) {
  const query = useEndpoint(endpoints.getPost, { params: { id: route.params.postId } });
  useMarkRead('post', route.params.postId);
  const expired = useHasPassed(query.data?.expires_at ?? null);
  return (
    <Loaded title="Moment" noun="post" query={query}>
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
  const replies = usePagedEndpoint(endpoints.listReplies, { params: { id: post.id } });
  const rows = [...replies.items, ...unsentRows(replies, useJobs('reply', post.id))];
  const [sentId, setSentId] = useState<string>();
  // The list follows a reply from Send until a later one comes, through the pages before it.
  const followsReply = sentId !== undefined && rows.at(-1)?.client_id === sentId;
  return (
    <>
      <PagedList
        list={{ ...replies, items: rows }}
        followsEnd={followsReply || (sentId !== undefined && replies.hasMore)}
        header={
          <PostCard post={post} onOpen={() => field.current?.focus()} onDeleted={onDeleted} />
        }
        renderItem={(reply) =>
          'job' in reply ? (
            <UnsentCard job={reply.job} />
          ) : (
            <ReplyCard reply={reply} groupId={post.group_id} />
          )
        }
        empty={<EmptyState icon="chat" title="No replies yet" message="Be the first to answer." />}
      />
      <ReplyBox post={post} fieldRef={field} onSend={setSentId} />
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

interface ReplyBoxProps {
  post: Post;
  fieldRef: RefObject<TextInput | null>;
  onSend: (clientId?: string) => void;
}

function ReplyBox({ post, fieldRef, onSend }: ReplyBoxProps) {
  const draft = useDraft(draftIds.reply(post.group_id, post.id));
  function send() {
    onSend(draft.revision);
    draft.send().catch(toastError);
  }
  return (
    <MessageBar
      label="Reply"
      placeholder="reply"
      fieldRef={fieldRef}
      value={draft.text}
      onChangeText={(text) => draft.update({ text })}
      canSend={draft.text.trim() !== ''}
      onSend={send}
    />
  );
}
