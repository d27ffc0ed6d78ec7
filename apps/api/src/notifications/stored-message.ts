import type { Message } from '@pgc/shared';

export interface StoredMessage {
  message: Message;
  groupId: string | null;
  /** Who was in the conversation when it was stored. */
  recipientIds: readonly string[];
}
