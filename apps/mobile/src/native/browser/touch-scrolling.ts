import { listen } from './listen';

const STILL_MS = 120;

/** Tells whether a finger, or the momentum that it left, is moving `scroller`. */
export function watchTouchScrolling(scroller: HTMLElement, onRest: () => void) {
  let phase: 'rest' | 'touch' | 'momentum' = 'rest';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let frame = 0;

  function cancelWait() {
    clearTimeout(timer);
    cancelAnimationFrame(frame);
  }

  function awaitRest() {
    cancelWait();
    phase = 'momentum';
    const { scrollTop } = scroller;
    function look() {
      if (scroller.scrollTop !== scrollTop) return awaitRest();
      phase = 'rest';
      onRest();
    }
    // A busy page learns of the new position only with its next frame.
    timer = setTimeout(() => (frame = requestAnimationFrame(look)), STILL_MS);
  }

  function touched({ target }: Event) {
    cancelWait();
    phase = 'touch';
    // The row under the finger may leave the page, and its events then stop bubbling.
    const stopListening = listen(target ?? scroller, { touchend: lifted, touchcancel: lifted });
    function lifted() {
      stopListening();
      awaitRest();
    }
  }

  scroller.addEventListener('touchstart', touched, { passive: true });
  return {
    isMoving: () => phase !== 'rest',
    stop() {
      cancelWait();
      scroller.removeEventListener('touchstart', touched);
    },
  };
}
