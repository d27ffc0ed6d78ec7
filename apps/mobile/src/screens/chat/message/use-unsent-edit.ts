import { firstLink } from '../../../outbox/draft';
import { isUnsent } from '../../../outbox/jobs';
import type { EditJob } from '../../../outbox/jobs/edit';
import { useJobs } from '../../../store';
import { isStored, type ChatItem } from '../timeline/rows';

/** The latest edit of a message that is still in the Outbox, pending or failed. */
export function useUnsentEdit(item: ChatItem): EditJob | undefined {
  const messageId = isStored(item) && !item.deleted ? item.id : '';
  return useJobs('edit', messageId).filter(isUnsent).at(-1);
}

/** The message as it will be once the server has the edit. */
export function withEdit(item: ChatItem, edit: EditJob | undefined): ChatItem {
  if (!edit || !isStored(item)) return item;
  const keepsCard = firstLink(edit.body) === firstLink(item.body);
  return {
    ...item,
    body: edit.body,
    edited_at: edit.created_at,
    link_preview: keepsCard ? item.link_preview : null,
  };
}
