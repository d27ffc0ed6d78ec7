import { listen } from './browser/listen';
import type * as Phone from './desktop-input';

/** Safari reports the Enter that confirms an input method's text only by this code. */
const COMPOSING_KEY_CODE = 229;

export const hasMouse = !matchMedia('(pointer: coarse)').matches;

export const isSendKey: typeof Phone.isSendKey = ({ nativeEvent: press }) =>
  hasMouse &&
  press instanceof KeyboardEvent &&
  press.key === 'Enter' &&
  !press.shiftKey &&
  !press.isComposing &&
  press.keyCode !== COMPOSING_KEY_CODE;

export const onSecondaryClick: typeof Phone.onSecondaryClick = (listener) => ({
  onContextMenu(event: Event) {
    event.preventDefault();
    listener();
  },
});

export const keepsFocus: typeof Phone.keepsFocus = {
  onMouseDown: (event: Event) => event.preventDefault(),
};

export const asWebLink: typeof Phone.asWebLink = (href) => ({
  href,
  hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
});

export const onArrowKey: typeof Phone.onArrowKey = (listener) =>
  listen(document, {
    keydown({ key, altKey, metaKey }: KeyboardEvent) {
      if (altKey || metaKey) return;
      if (key === 'ArrowLeft') listener(-1);
      if (key === 'ArrowRight') listener(1);
    },
  });

export const fitToText: typeof Phone.fitToText = (field) => {
  if (!(field instanceof HTMLTextAreaElement)) return;
  field.rows = 1;
  field.style.height = 'auto';
  if (field.value) field.style.height = `${field.scrollHeight}px`;
};
