import { chatListChecksum, conversationChecksum } from '@pgc/shared';
import type { Context } from '../../context';
import type { BodyOf } from '../inputs';
import { findEpoch } from './epochs';
import { readConversations, readStates } from './list';

/** Reads in full only those of the user's conversations that differ from a device's copies. */
export async function syncConversations(
  { db }: Context,
  userId: string,
  { epoch, checksums }: BodyOf<'syncConversations'>,
) {
  const { currentId, number } = await findEpoch(db, epoch);
  const isCurrent = epoch === null || epoch === currentId;
  const unmatched = new Set(checksums);
  const intactStamps = new Map<string, number>();
  for (const state of await readStates(db, userId, isCurrent ? null : number)) {
    const intact = isCurrent ? state.stamp : state.stampAtEndOfEpoch;
    const matches = intact === state.stamp && unmatched.delete(conversationChecksum(state));
    if (!matches) intactStamps.set(state.id, intact);
  }

  const changed = await readConversations(db, userId, [...intactStamps.keys()]);
  return {
    epoch: currentId,
    rewound: !isCurrent && number === null,
    changed: changed.map((conversation) => ({
      conversation,
      intact_stamp: intactStamps.get(conversation.id) ?? 0,
    })),
    unmatched: [...unmatched],
  };
}

export async function checksumOfChatList({ db }: Context, userId: string): Promise<number> {
  const { currentId } = await findEpoch(db, null);
  return chatListChecksum(currentId, await readStates(db, userId, null));
}
