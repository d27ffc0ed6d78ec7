export const MAX_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

/** How far ahead a flick is followed when deciding whether it turns the page. */
const FLICK_SECONDS = 0.2;

export function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(highest, Math.max(lowest, value));
}

/** Holds an offset along one axis so that no gap opens between a zoomed photo and its frame. */
export function keepInFrame(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const slack = Math.max(0, (photoLength - frameLength) / 2);
  return clamp(offset, -slack, slack);
}

/** The offset that keeps the point under `focus` (measured from the centre) still while zooming. */
export function zoomAround(focus: number, offset: number, scaleChange: number): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}

/** 1 for a drag that should bring the next page, -1 for the one before, 0 to stay. */
export function pageTurn(distance: number, velocity: number, pageLength: number): number {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  return Math.abs(reach) > pageLength / 3 ? -Math.sign(reach) : 0;
}
