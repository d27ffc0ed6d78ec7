export interface Shape {
  width: number | null;
  height: number | null;
}

/** A lone photo keeps its shape between these ratios; panoramas and long screenshots are cropped. */
const WIDEST = 2;
const TALLEST = 3 / 4;

export function aspectRatioOf({ width, height }: Shape): number {
  return width && height ? width / height : 1;
}

export const croppedAspectRatio = (shape: Shape) =>
  Math.min(WIDEST, Math.max(TALLEST, aspectRatioOf(shape)));

export interface Size {
  width: number;
  height: number;
}

/** The largest size of this shape that fits in the frame. */
export function fitInside(aspectRatio: number, frame: Size): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** How many photos stand in each row: pairs, and from five photos on, pairs above threes. */
function rowLengths(count: number): number[] {
  if (count === 1) return [1];
  if (count === 3) return [2, 1];
  const pairs = (3 - (count % 3)) % 3;
  const threes = (count - 2 * pairs) / 3;
  return [...Array<number>(pairs).fill(2), ...Array<number>(threes).fill(3)];
}

/** The rows of a photo grid. Their shapes are known before any pixel loads, so nothing jumps. */
export function layOutGrid<Photo extends Shape>(photos: readonly Photo[]) {
  const tiles = photos.map((photo, index) => ({ photo, index }));
  const lone = photos.length === 1 ? photos[0] : undefined;
  return rowLengths(photos.length).map((length) => ({
    tiles: tiles.splice(0, length),
    aspectRatio: lone ? croppedAspectRatio(lone) : Math.max(length, WIDEST),
  }));
}
