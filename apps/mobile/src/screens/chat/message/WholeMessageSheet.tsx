import { LinkedText, Sheet } from '../../../components';
import { isStored, type ChatItem } from '../timeline/rows';
import { useUnsentEdit, withEdit } from './use-unsent-edit';

const BLANK_LINES = /\n\s*\n/g;

/** A long message opens over the chat, which so keeps its place. */
export function WholeMessageSheet({ item, onClose }: { item: ChatItem; onClose: () => void }) {
  const shown = withEdit(item, useUnsentEdit(item));
  return (
    <Sheet title="Whole message" onClose={onClose}>
      <LinkedText
        body={shown.body.replace(BLANK_LINES, '\n\n')}
        mentionIds={isStored(shown) ? shown.mention_ids : undefined}
      />
    </Sheet>
  );
}
