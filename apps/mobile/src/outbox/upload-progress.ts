import { createStore } from 'zustand/vanilla';
import { tabChannel } from '../storage/tab-channel';
import type { OutboxContext } from './context';

export type UploadProgress = ReturnType<typeof createUploadProgress>;

/** How far each running upload is, from 0 to 1, whichever tab runs it. */
export function createUploadProgress({ device, prefix }: OutboxContext) {
  const state = createStore<Record<string, number>>(() => ({}));
  const otherTabs = tabChannel<[string, number | null]>(device.tabs, `${prefix}progress`);

  function show(fileId: string, fraction: number | null) {
    const { [fileId]: previous, ...others } = state.getState();
    state.setState(fraction === null ? others : { ...others, [fileId]: fraction }, true);
  }

  return {
    state,
    report(fileId: string, exact: number | null) {
      const fraction = exact === null ? null : Math.min(Math.floor(exact * 100) / 100, 1);
      if (fraction === (state.getState()[fileId] ?? null)) return;
      show(fileId, fraction);
      otherTabs.tell([fileId, fraction]);
    },
    stop: otherTabs.listen((news) => show(...news)),
  };
}
