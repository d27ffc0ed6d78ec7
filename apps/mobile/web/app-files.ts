import { SECOND } from '@pgc/shared';
import { delay } from '../src/ws/timings';

/** A page that loads while the worker starts, or by a forced reload, is left without it. */
async function askToBeClaimed() {
  const { active } = await navigator.serviceWorker.ready;
  if (!navigator.serviceWorker.controller) active?.postMessage('claim');
}

/** The service worker downloads the whole app, so it waits until the first screen has its fonts. */
export async function storeAppForOffline() {
  // Some private windows have no service workers; the app then needs a connection to start.
  if (!navigator.serviceWorker) return;
  void askToBeClaimed();
  await delay(SECOND);
  await document.fonts.ready;
  do {
    // A drop during the download fails the installation.
    await navigator.serviceWorker.register('/sw.js').catch(() => undefined);
    await delay(10 * SECOND);
  } while (!(await navigator.serviceWorker.getRegistration())?.active);
}

/**
 * A browser never asks again for a script that failed, and after a release the old one is gone.
 * Reloading mends both, but would show the browser's error page while the server is out of reach.
 */
export async function reloadOnceReachable() {
  const isReachable = () =>
    fetch('/health').then(
      ({ ok }) => ok,
      () => false,
    );
  do await delay(SECOND);
  while (!(await isReachable()));
  location.reload();
}
