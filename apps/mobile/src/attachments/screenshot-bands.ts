import { limits } from '@pgc/shared';
import type { Band, PhotoSize } from '../native/ports';

const TALLNESS = 4;
const MAX_BANDS = 50;
/** Bands share this much, so that a line of text cut by one is whole in the next. */
const OVERLAP_SHARE = 1 / 32;

/** Judged from a shrunk copy, whose sides were rounded. */
export const mayBeScrollingScreenshot = ({ width, height }: PhotoSize) =>
  height >= limits.photoEdge - 1 && height > TALLNESS * (width - 1);

/** How to cut a scrolling screenshot, from the top down. Empty for any other picture. */
export function screenshotBands({ width, height }: PhotoSize): Band[] {
  if (height <= limits.photoEdge || height <= TALLNESS * width) return [];
  const tallest = Math.max(limits.photoEdge, width);
  const overlap = Math.round(tallest * OVERLAP_SHARE);
  const count = Math.min(MAX_BANDS, Math.ceil((height - overlap) / (tallest - overlap)));
  const step = (height - overlap) / count;
  return Array.from({ length: count }, (_, index) => {
    const top = Math.round(index * step);
    return { top, height: Math.round((index + 1) * step) + overlap - top };
  });
}
