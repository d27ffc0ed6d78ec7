import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import type { Unsubscribe } from './ports';

// What a mouse and a keyboard add in a browser. A phone needs none of it.

/** Enter alone, on a real keyboard. */
export const isSendKey = (_event: TextInputKeyPressEvent): boolean => false;

/** Props for a view that answers a right click. */
export const onSecondaryClick = (_listener: () => void): object => ({});

/** Props for a button that leaves the caret, and the on-screen keyboard, where they are. */
export const keepsFocus: object = {};

/** Props that make text a link for the keyboard and the middle button too. */
export const asWebLink = (_url: string): object => ({});

export function onArrowKey(_listener: (step: -1 | 1) => void): Unsubscribe {
  return () => undefined;
}

/** Sizes a multiline field to its text, which phones do by themselves. */
export function fitToText(_field: TextInput | null): void {}

export const hasMouse: boolean = false;
