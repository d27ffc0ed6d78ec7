import { z } from 'zod';
import type { Device, Unsubscribe } from '../native/ports';

const Announcement = z.object({
  type: z.literal('attention'),
  conversationId: z.string().nullable(),
  looking: z.boolean(),
});

/** Knows which conversation the person is looking at, in this tab or in another. */
export function createAttention(
  { foreground, tabs }: Device,
  onLook: (conversationId: string) => void,
) {
  let here: { conversationId: string } | null = null;
  let elsewhere: string | null = null;

  function announce(looking = foreground.current()) {
    const conversationId = here?.conversationId ?? null;
    // The tab in front has the last word, so one that crashed cannot silence a chat for good.
    if (looking) elsewhere = null;
    if (looking && conversationId) onLook(conversationId);
    tabs.broadcast(JSON.stringify({ type: 'attention', conversationId, looking }));
  }

  function hear(message: string) {
    if (!message.startsWith('{"type":"attention"')) return;
    const { conversationId, looking } = Announcement.parse(JSON.parse(message));
    if (looking) elsewhere = conversationId;
    else if (elsewhere === conversationId) elsewhere = null;
    if (looking && conversationId) onLook(conversationId);
  }

  const subscriptions = [foreground.subscribe(announce), tabs.subscribe(hear)];

  return {
    /** Asking also reminds the other tabs, since a newly opened one has heard nothing yet. */
    isOn(conversationId: string): boolean {
      const isHere = foreground.current() && here?.conversationId === conversationId;
      if (isHere) announce();
      return isHere || elsewhere === conversationId;
    },
    watch(conversationId: string): Unsubscribe {
      const watch = { conversationId };
      here = watch;
      announce();
      return () => {
        if (here !== watch) return;
        announce(false);
        here = null;
      };
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
