import type { Message } from '@pgc/shared';
import { Sheet } from '../../../components';
import { PeopleList } from '../../../components/PeopleList';
import { useWithChoices } from '../../../store';
import { isStored, type ChatItem } from '../timeline/rows';

export function ReactionsSheet({ item, onClose }: { item: ChatItem; onClose: () => void }) {
  return (
    <Sheet title="Who reacted" onClose={onClose}>
      {isStored(item) && <PeopleByReaction message={item} />}
    </Sheet>
  );
}

function PeopleByReaction({ message }: { message: Message }) {
  return useWithChoices(message).reactions.map(({ emoji, user_ids: userIds }) => (
    <PeopleList key={emoji} label={`${emoji} · ${userIds.length}`} userIds={userIds} />
  ));
}
