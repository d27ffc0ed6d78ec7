import type { Conversation, ServerFrame, Topic } from '@pgc/shared';
import type { OutboxParts } from '../outbox/context';
import type { Outbox } from '../outbox/outbox';
import type { PushService } from '../push/push-service';
import { isWhole, type Change } from '../sync/changes';
import type { Lists } from '../sync/lists';
import type { People } from '../sync/people';

/** The parts of an account that news from the server can concern. */
export interface AccountParts extends OutboxParts {
  people: People;
  lists: Lists;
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
  const { people, lists } = parts;
  if (isWhole(change)) {
    // Looked up now, so that a chat that is first opened offline still shows names.
    people.need(change.sender_id);
  }
  if (change.deleted) dismissNotice(parts, change).catch(() => undefined);
  if (change.deleted || change.attachments?.length || change.link_preview) {
    lists.sharedItemsChanged(change.conversation_id, change.deleted === true);
  }
}

export async function conversationLost(parts: AccountParts, { id, group }: Conversation) {
  const ids = group ? [id, group.id] : [id];
  parts.lists.purge(ids);
  await parts.push.dismiss((target) =>
    ids.includes(target.kind === 'message' ? target.conversation_id : target.group_id),
  );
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
