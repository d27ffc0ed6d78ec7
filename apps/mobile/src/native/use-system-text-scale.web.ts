import { useSyncExternalStore } from 'react';
import type * as Phone from './use-system-text-scale';

/** A browser tells its text size only to styles. page.css makes this a pixel wide for each percent. */
const gauge = document.body.appendChild(document.createElement('div'));
gauge.id = 'text-size';

const measure = () => gauge.offsetWidth / 100;
let scale = measure();

function subscribe(notify: () => void) {
  const observer = new ResizeObserver(() => {
    scale = measure();
    notify();
  });
  observer.observe(gauge);
  return () => observer.disconnect();
}

export const useSystemTextScale: typeof Phone.useSystemTextScale = () =>
  useSyncExternalStore(subscribe, () => scale);
