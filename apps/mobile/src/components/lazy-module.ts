import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

export const notDownloaded = new Error(
  "The rest of the app couldn't be downloaded. Check your connection.",
);

/**
 * Code that a browser downloads only when it is needed. Unlike `React.lazy`, it can be loaded
 * ahead, and is then there from the first render.
 */
export function lazyModule<Module>(importModule: () => Promise<Module>) {
  const state = createStore<{ module?: Module; failed: boolean }>(() => ({ failed: false }));
  async function load() {
    if (state.getState().module) return;
    try {
      state.setState({ module: await importModule(), failed: false });
    } catch {
      state.setState({ failed: true });
    }
  }
  return { state, load };
}

export function useLazyModule<Module>({ state, load }: ReturnType<typeof lazyModule<Module>>) {
  useEffect(() => void load(), [load]);
  return useStore(state);
}
