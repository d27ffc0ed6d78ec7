export type { Account } from '../client/account';
export type { Client } from '../client/create-client';
export type { OutboxEntry } from '../outbox/entry';
export {
  useCanModerate,
  useConversation,
  useConversations,
  useGroupConversation,
  useTimeline,
  type Timeline,
} from './chats';
export { useEndpoint, useEndpointMutation, usePagedEndpoint, type Paged } from './endpoints';
export {
  useCanSendNow,
  useDraft,
  useOutbox,
  useOverallProgress,
  useUploadProgress,
} from './outbox';
export { AccountProvider, ClientProvider, useAccount, useClient } from './providers';
export {
  useConnection,
  useInForeground,
  useMe,
  usePeople,
  usePerson,
  usePreferences,
  useSession,
} from './session';
