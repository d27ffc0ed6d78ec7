import type { Conversation, ServerFrame, Topic } from '@pgc/shared';
import type { OutboxContext } from '../outbox/context';
import type { Drafts } from '../outbox/drafts';
import type { Outbox } from '../outbox/outbox';
import type { PushService } from '../push/push-service';
import { isWhole, type Change } from '../sync/changes';
import type { Lists } from '../sync/lists';
import type { People } from '../sync/people';

/** The parts of an account that news from the server can concern. */
export interface AccountParts extends OutboxContext {
  people: People;
  lists: Lists;
  outbox: Outbox;
  drafts: Drafts;
  push: PushService;
}

function eraseTraces({ outbox, push }: AccountParts, change: Change) {
  const { conversation_id: conversationId, seq } = change;
  return Promise.allSettled([
    outbox.eraseQuotes(conversationId, change.id),
    push.dismiss(
      (target) =>
        target.kind === 'message' &&
        target.conversation_id === conversationId &&
        target.seq === seq,
    ),
  ]);
}

export function messageChanged(parts: AccountParts, change: Change) {
  const { people, outbox, lists } = parts;
  if (isWhole(change)) {
    // Looked up now, so that a chat that is first opened offline still shows names.
    people.need(change.sender_id);
    // If this cannot be stored, the entry is sent again and the server repeats its ack.
    if (change.sender_id === people.me().id) outbox.confirm(change).catch(() => undefined);
  }
  if (change.deleted) void eraseTraces(parts, change);
  if (change.deleted || change.attachments?.length || change.link_preview) {
    lists.sharedItemsChanged(change.conversation_id, change.deleted === true);
  }
}

export async function conversationLost(parts: AccountParts, { id, group }: Conversation) {
  const ids = group ? [id, group.id] : [id];
  parts.lists.purge(ids);
  await Promise.allSettled([
    parts.drafts.discard(id),
    parts.outbox.eraseQuotes(id),
    parts.push.dismiss((target) =>
      ids.includes(target.kind === 'message' ? target.conversation_id : target.group_id),
    ),
  ]);
}

export function dropExpiredStories({ lists, fileCache }: AccountParts) {
  fileCache.release(lists.dropExpiredStories().map(({ id }) => id)).catch(() => undefined);
}

/** Unread counts depend on who is blocked, so the profile comes before the chats. */
async function refreshMeAndChats({ people, chats }: AccountParts) {
  await people.refreshMe();
  await chats.refresh();
}

export async function refreshEverything(parts: AccountParts) {
  await Promise.all([refreshMeAndChats(parts), parts.lists.refreshAll()]);
}

function topicsChanged(
  parts: AccountParts,
  frame: Omit<Extract<ServerFrame, { type: 'changed' }>, 'type'>,
) {
  const { people, chats, lists } = parts;
  const concerns = (...topics: Topic[]) => topics.some((topic) => frame.topics.includes(topic));
  lists.refreshTopics(frame.topics, frame.group_id);
  if (concerns('people')) people.refresh(frame.user_id);
  if (concerns('me', 'blocks')) void refreshMeAndChats(parts);
  else if (concerns('conversations') && frame.group_id)
    void chats.refreshOne({ group_id: frame.group_id });
  else if (concerns('people') && frame.user_id) void chats.refreshOne({ user_id: frame.user_id });
  else if (concerns('conversations')) void chats.refresh();
}

export function frameArrived(parts: AccountParts, frame: ServerFrame) {
  if (frame.type === 'notification') parts.push.receive(frame.notification);
  else if (frame.type === 'changed') topicsChanged(parts, frame);
  else if (frame.type === 'member.removed') topicsChanged(parts, { ...frame, topics: ['members'] });
  else parts.chats.receive(frame);
}
