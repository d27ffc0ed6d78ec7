import { useEffect, useState } from 'react';

const KEYBOARD_SHARE = 0.25;

/** A browser has no keyboard events: its window loses height, and no width, while someone types. */
export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    let whole = { width: innerWidth, height: innerHeight };
    function measure() {
      const covered =
        document.activeElement?.matches('input, textarea') === true &&
        innerWidth === whole.width &&
        innerHeight < whole.height * (1 - KEYBOARD_SHARE);
      if (!covered) whole = { width: innerWidth, height: innerHeight };
      setShown(covered);
    }
    addEventListener('resize', measure);
    return () => removeEventListener('resize', measure);
  }, []);
  return shown;
}
