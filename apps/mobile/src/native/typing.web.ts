import type * as Phone from './typing';

export const isTyping: typeof Phone.isTyping = () =>
  document.activeElement?.matches('input, textarea') === true;
