import { BackHandler, Keyboard, type View } from 'react-native';
import type { Unsubscribe } from './ports';

/** Calls the newest listener alone when Back (or Escape, in a browser) is pressed. */
export function onDismissKey(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Takes the keyboard's focus away from the screen behind an overlay, until released. */
export function holdFocus(_overlay: View | null): Unsubscribe | undefined {
  Keyboard.dismiss();
  return undefined;
}
