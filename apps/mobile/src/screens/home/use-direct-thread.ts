import { endpoints } from '@pgc/shared';
import { useConversations, useEndpointMutation } from '../../store';

/** Finds the thread with someone, offline too, and otherwise has the server start it. */
export function useDirectThread() {
  const { items: threads } = useConversations('direct');
  const { run, pending } = useEndpointMutation(endpoints.openDirect);
  const threadWith = async (userId: string) =>
    threads.find(({ peer }) => peer?.id === userId) ?? run({ body: { user_id: userId } });
  return { threadWith, pending };
}
