export type { Account } from '../client/account';
export type { Client } from '../client/create-client';
export type { UserJob } from '../outbox/jobs';
export type { MessageJob } from '../outbox/jobs/message';
export {
  useCanModerate,
  useCanWriteIn,
  useConversation,
  useConversations,
  useGroupConversation,
  useTimeline,
  useWritableChats,
  type Timeline,
} from './chats';
export { useWithChoices } from './choices';
export { useEndpoint, useEndpointMutation, usePagedEndpoint, type Paged } from './endpoints';
export {
  useCanSendNow,
  useDraft,
  useEditing,
  useJobs,
  useOutbox,
  useOverallProgress,
  usePictureUpload,
  useUploadedCopy,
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
  useWantsLinkPreviews,
} from './session';
