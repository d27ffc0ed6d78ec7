import type { Conversation, ServerFrame, Topic } from '@pgc/shared';
import type { OutboxParts } from '../outbox/context';
import type { Outbox } from '../outbox/outbox';
import type { PushService } from '../push/push-service';
import { isWhole, type Change } from '../sync/changes';
import type { Choices } from '../sync/choices';
import type { Lists } from '../sync/lists';
import type { People } from '../sync/people';

/** The parts of an account that news from the server can concern. */
export interface AccountParts extends OutboxParts {
  people: People;
  lists: Lists;
  choices: Choices;
  outbox: Outbox;
  push: PushService;
}

function dismissNotice({ push }: AccountParts, { conversation_id, seq }: Change) {
  return push.dismiss(
    (target) =>
      target.kind === 'message' && target.conversation_id === conversation_id && target.seq === seq,
  );
}

export function messageChanged(parts: AccountParts, change: Change) {
  const { people } = parts;
  if (isWhole(change)) {
    // Looked up now, so that a chat that is first opened offline still shows names.
    people.need(change.sender_id);
  }
  if (change.deleted) void dismissNotice(parts, change);
}

export const conversationLost = ({ push }: AccountParts, conversation: Conversation) =>
  push.forgetConversation(conversation);

/** Seeing, answering, muting or blocking, on any device, can each end a notification. */
const TOPICS_OF_NOTICES: Topic[] = ['activity', 'members', 'me', 'blocks'];

function withdrawNotices({ push }: AccountParts, frame: ServerFrame) {
  if (frame.type === 'read.changed') {
    void push.dismiss(
      (target) =>
        target.kind === 'message' &&
        target.conversation_id === frame.conversation_id &&
        target.seq <= frame.read_seq,
    );
  } else if (frame.type === 'changed' && frame.change_stamp !== undefined) {
    if (frame.topics.some((topic) => TOPICS_OF_NOTICES.includes(topic))) void push.recheck();
  }
}

export function frameArrived(parts: AccountParts, frame: ServerFrame) {
  if (frame.type === 'notification') parts.push.receive(frame.notification);
  else if (frame.type === 'changed') void parts.lists.receive(frame);
  else parts.chats.receive(frame);
  withdrawNotices(parts, frame);
}
