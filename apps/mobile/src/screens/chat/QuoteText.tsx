import type { Quote } from '@pgc/shared';
import { MessageExcerpt } from './MessageExcerpt';
import { useChat } from './chat-context';

/** The message that a bubble answers. */
export function QuoteText({ quote }: { quote: Quote }) {
  return <MessageExcerpt conversationId={useChat().conversationId} quote={quote} />;
}
