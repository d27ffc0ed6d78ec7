import type { Tabs, Unsubscribe } from '../native/ports';
import { parseJson } from './json';

/** News of one kind for the browser's other tabs. */
export function tabChannel<News>(tabs: Tabs, name: string) {
  const start = `${name} `;
  return {
    tell: (news: News) => tabs.broadcast(start + JSON.stringify(news)),
    listen: (listener: (news: News) => void): Unsubscribe =>
      tabs.subscribe((message) => {
        if (message.startsWith(start)) listener(parseJson(message.slice(start.length)) as News);
      }),
  };
}
