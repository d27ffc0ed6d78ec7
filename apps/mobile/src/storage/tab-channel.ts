import type { Siblings, Unsubscribe } from '../native/ports';
import { parseJson } from './json';

/** News of one kind for the browser's other tabs. */
export function tabChannel<News>(siblings: Siblings, name: string) {
  const start = `${name} `;
  return {
    tell: (news: News) => siblings.broadcast(start + JSON.stringify(news)),
    listen: (listener: (news: News) => void): Unsubscribe =>
      siblings.subscribe((message) => {
        if (message.startsWith(start)) listener(parseJson(message.slice(start.length)) as News);
      }),
  };
}
