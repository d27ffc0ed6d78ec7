import type * as Phone from './background';
import { isReloading } from './browser/page-life';

function askBeforeClosing(event: Event) {
  if (!isReloading()) event.preventDefault();
}

export const background: typeof Phone.background = {
  canStayConnected: false,
  keepRunning({ pending }) {
    if (pending > 0) addEventListener('beforeunload', askBeforeClosing);
    else removeEventListener('beforeunload', askBeforeClosing);
    return Promise.resolve();
  },
  remindOfUnsent: () => Promise.resolve(),
  onRefresh: () => {},
  upload: null,
};
