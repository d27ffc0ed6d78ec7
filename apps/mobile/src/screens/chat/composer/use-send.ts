import { OFFLINE_MESSAGE } from '../../../api/request-error';
import { toast, toastError } from '../../../components';
import { useAccount } from '../../../store';

/** What a chat's Send button does. */
export function useSend(conversationId: string) {
  const { socket, drafts } = useAccount();
  return function send() {
    const hasFiles = drafts.get(conversationId).files.length > 0;
    if (hasFiles && socket.isOffline()) toast(`${OFFLINE_MESSAGE}. This will send later.`);
    drafts.send(conversationId).catch(toastError);
  };
}
