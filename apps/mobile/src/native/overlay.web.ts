import type { View } from 'react-native';
import type { Unsubscribe } from './ports';

const listeners: (() => void)[] = [];

// Capturing, because text inputs stop key events from bubbling.
document.addEventListener('keydown', (event) => event.key === 'Escape' && listeners.at(-1)?.(), {
  capture: true,
});

export function onDismissKey(listener: () => void): Unsubscribe {
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}

export function holdFocus(overlay: View | null): Unsubscribe | undefined {
  const opener = document.activeElement;
  if (!(overlay instanceof HTMLElement && opener instanceof HTMLElement)) return undefined;
  overlay.focus({ preventScroll: true });
  // The screen behind stays inert until the render after this one.
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    });
}
