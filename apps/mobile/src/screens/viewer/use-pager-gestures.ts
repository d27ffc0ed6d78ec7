import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../components/media/grid-layout';
import { useTheme } from '../../theme';
import { clamp, DOUBLE_TAP_SCALE, keepInFrame, MAX_SCALE, pageTurn, zoomAround } from './zoom';

/** `position` is the page in view, with a fraction during a swipe. The rest move its photo. */
export type PagerMotion = Record<'position' | 'scale' | 'x' | 'y', SharedValue<number>>;

/** Places the page at `index`. Only the current one follows the zoom. */
export function usePageStyle(motion: PagerMotion, index: number, width: number, current: boolean) {
  const { position, scale, x, y } = motion;
  return useAnimatedStyle(
    () => ({
      transform: [
        { translateX: (index - position.get()) * width + (current ? x.get() : 0) },
        { translateY: current ? y.get() : 0 },
        { scale: current ? scale.get() : 1 },
      ],
    }),
    [index, width, current, position, scale, x, y],
  );
}

interface PagerGestureOptions {
  photoId: string;
  index: number;
  count: number;
  frame: Size;
  /** The photo's size before any zoom. */
  fitted: Size;
  onTurn: (step: number) => void;
  onClose: () => void;
}

/** Swipe sideways to turn and up or down to close; pinch or double-tap to zoom, then drag. */
export function usePagerGestures({
  photoId,
  index,
  count,
  frame,
  fitted,
  onTurn,
  onClose,
}: PagerGestureOptions) {
  const duration = useTheme().duration.sheet;
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const drag = useSharedValue<'undecided' | 'move' | 'turn' | 'close'>('undecided');

  useEffect(() => {
    position.set(withTiming(index, { duration }));
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [photoId, index, duration, position, scale, x, y]);

  function zoomed(to: number, focusX: number, focusY: number) {
    'worklet';
    const change = to / scale.get();
    return {
      x: keepInFrame(
        zoomAround(focusX - frame.width / 2, x.get(), change),
        fitted.width * to,
        frame.width,
      ),
      y: keepInFrame(
        zoomAround(focusY - frame.height / 2, y.get(), change),
        fitted.height * to,
        frame.height,
      ),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const to = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const offset = zoomed(to, focalX, focalY);
    scale.set(to);
    x.set(offset.x);
    y.set(offset.y);
    // The first finger may have begun a swipe before the second came down.
    drag.set('move');
    position.set(index);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((tap) => {
      const to = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = zoomed(to, tap.x, tap.y);
      scale.set(withTiming(to, { duration }));
      x.set(withTiming(offset.x, { duration }));
      y.set(withTiming(offset.y, { duration }));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => drag.set(scale.get() > 1 ? 'move' : 'undecided'))
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      if (drag.get() === 'undecided' && (translationX || translationY)) {
        drag.set(Math.abs(translationX) >= Math.abs(translationY) ? 'turn' : 'close');
      }
      if (drag.get() === 'turn')
        position.set(clamp(index - translationX / frame.width, 0, count - 1));
      if (drag.get() === 'close') y.set(translationY);
      if (drag.get() === 'move') {
        x.set(keepInFrame(x.get() + changeX, fitted.width * scale.get(), frame.width));
        y.set(keepInFrame(y.get() + changeY, fitted.height * scale.get(), frame.height));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (drag.get() === 'turn') {
        const target = clamp(index + pageTurn(translationX, velocityX, frame.width), 0, count - 1);
        position.set(withTiming(target, { duration }));
        scheduleOnRN(onTurn, target - index);
      }
      if (drag.get() === 'close') {
        if (pageTurn(translationY, velocityY, frame.height)) scheduleOnRN(onClose);
        else y.set(withTiming(0, { duration }));
      }
    });

  const motion: PagerMotion = { position, scale, x, y };
  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), motion };
}
