import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS announces the keyboard before it moves.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const show = Keyboard.addListener(`keyboard${moment}Show`, () => setShown(true));
    const hide = Keyboard.addListener(`keyboard${moment}Hide`, () => setShown(false));
    return () => {
      show.remove();
      hide.remove();
    };
  }, []);
  return shown;
}
