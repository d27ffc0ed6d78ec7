import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, counterParam, id, instant, pageOf, pageQuery, searchQuery } from './fields';
import { Role } from './groups';
import { Message, messageEndpoints } from './messages';
import { GroupLabel, Person } from './people';

export const Conversation = z.object({
  id,
  kind: z.enum(['group', 'direct']),
  /** With the caller's role; null in a direct thread. */
  group: GroupLabel.extend({ role: Role }).nullable(),
  /** The other person in a direct thread. */
  peer: Person.nullable(),
  peer_erased: z.boolean(),
  /** The rest of this object reflects exactly the changes up to this stamp. */
  stamp: z.int(),
  read_seq: z.int(),
  /** Undeleted messages above `read_seq` from others who are not blocked, up to 100. */
  unread_count: z.int(),
  /** Stands for whom the caller had blocked when that was counted. */
  blocks_checksum: z.int(),
  last_message: Message.nullable(),
  created_at: instant,
});
export type Conversation = z.infer<typeof Conversation>;

/** 32-bit FNV-1a. It tells two copies apart, and guards against nobody. */
export function checksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** The rest of a conversation follows from these. */
export type ConversationState = Pick<
  Conversation,
  'id' | 'stamp' | 'read_seq' | 'blocks_checksum' | 'group' | 'peer' | 'peer_erased'
>;

export function conversationChecksum({
  id,
  stamp,
  read_seq,
  blocks_checksum,
  group,
  peer,
  peer_erased,
}: ConversationState) {
  const label = group
    ? [group.name, group.photo_url, group.role]
    : [peer?.display_name, peer?.avatar_url, peer_erased];
  return checksum([stamp, read_seq, blocks_checksum, ...label, id].join('\n'));
}

/** The same in whatever order the conversations come. */
export function chatListChecksum(epoch: string | null, conversations: ConversationState[]) {
  const sum = conversations.reduce((total, one) => total + conversationChecksum(one), 0);
  return checksum(`${sum}\n${epoch}`);
}

export const conversationEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "The caller's chats, in id order so that paging misses none",
    query: pageQuery,
    response: pageOf(Conversation),
  },
  syncConversations: {
    method: 'POST',
    path: '/conversations/sync',
    summary: "Those of the caller's chats that differ from a device's copies",
    rate: 'read',
    body: z.object({
      /** From the last answer that the device had; null before its first. */
      epoch: id.nullable(),
      /** The `conversationChecksum` of each copy. */
      checksums: z.array(z.uint32()),
    }),
    response: z.object({
      epoch: id,
      /** The server was put back to before the device's epoch. */
      rewound: z.boolean(),
      changed: z.array(
        z.object({
          conversation: Conversation,
          /** A copy that got beyond this stamp in its epoch may hold what the server has lost. */
          intact_stamp: z.int(),
        }),
      ),
      /** The checksums of copies that have changed, or that the caller may no longer read. */
      unmatched: z.array(z.uint32()),
    }),
  },
  listRevisions: {
    method: 'GET',
    path: '/conversations/:id/revisions',
    summary: 'Like `changes`, without the messages that are still as they were sent',
    params: byId,
    query: z.object({ after: counterParam }),
    response: messageEndpoints.listChanges.response,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One chat',
    params: byId,
    response: Conversation,
  },
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'People the caller may start a direct thread with',
    query: searchQuery,
    response: pageOf(Person),
    topics: ['members', 'people', 'blocks', 'conversations'],
  },
  openDirect: {
    method: 'POST',
    path: '/conversations/direct',
    summary: 'The one direct thread with someone, created if need be',
    body: z.object({ user_id: id }),
    response: Conversation,
  },
  markRead: {
    method: 'PUT',
    path: '/conversations/:id/read',
    summary: "Move the caller's read marker forward",
    params: byId,
    body: z.object({
      seq: z.int().nonnegative(),
      /** Answers 409 `epoch_ended` unless it is current, since `seq` may now be another message. */
      epoch: id.nullish(),
    }),
  },
} as const satisfies Endpoints;
