import type { Message, SendFrame } from '@pgc/shared';
import type { Roster } from '../../../access/conversations';
import type { ApiError } from '../../../platform/errors';
import type { ActivityEntry } from '../../activity/record';
import type { linkRows } from '../../links/message-links';

export interface Send {
  senderId: string;
  frame: SendFrame;
}

/** A send that passed every check. Its message gets its `seq` and `stamp` when it is stored. */
export interface Accepted {
  message: Message;
  links: ReturnType<typeof linkRows>;
  activity: ActivityEntry[];
  roster: Roster;
}

/** The message that a send became, now or earlier, or why it was refused. */
export type SendResult = Pick<Message, 'id' | 'seq'> | ApiError;
