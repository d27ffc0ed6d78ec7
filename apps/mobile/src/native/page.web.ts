import { listen } from './browser/listen';
import { pageLeft } from './browser/page-life';
import type * as Phone from './page';

export { postponeReload, reloadPage } from './browser/page-life';

export const tabStorage: typeof Phone.tabStorage = {
  onLeaving: (name, collect) =>
    listen(pageLeft, {
      abort() {
        const text = collect();
        if (text) sessionStorage.setItem(name, text);
      },
    }),
  read: (name) => sessionStorage.getItem(name),
  clear: (name) => sessionStorage.removeItem(name),
};
