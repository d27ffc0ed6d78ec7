import type { Message, SendFrame } from '@pgc/shared';
import type { Roster } from '../../../access/conversations';
import type { ApiError } from '../../../platform/errors';
import type { ActivityEntry } from '../../activity/record';

export interface Send {
  senderId: string;
  acceptLanguage?: string;
  frame: Omit<SendFrame, 'type'>;
}

/** A send that passed every check. Its message gets its `seq` and `stamp` when it is stored. */
export interface Accepted {
  message: Message;
  links: string[];
  /** Set when the sender asked for cards, though it may be empty. */
  cardLanguages?: string;
  activity: ActivityEntry[];
  roster: Roster;
}

/** The message that a send became, now or earlier, or why it was refused. */
export type SendResult = Pick<Message, 'id' | 'seq'> | ApiError;
