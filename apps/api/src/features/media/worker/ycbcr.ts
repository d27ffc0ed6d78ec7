import type { Size } from './pixels';

export interface Plane extends Size {
  bits: number;
  row: (y: number) => Uint8Array | Uint16Array;
}

export interface YCbCrPicture {
  luma: Plane;
  blue: Plane;
  red: Plane;
  alpha: Plane | null;
  /** The shares of red and of blue in the luma. */
  weights: readonly [number, number];
  isFullRange: boolean;
}

const BT_601 = [0.299, 0.114] as const;

/** By ITU-T H.273 matrix number. */
export const LUMA_WEIGHTS: Record<number, YCbCrPicture['weights']> = {
  1: [0.2126, 0.0722],
  2: BT_601,
  5: BT_601,
  6: BT_601,
  9: [0.2627, 0.0593],
};

/** Fills `target` with the start of row `y`, as RGB or RGBA samples of `bits` each. */
export function toRgbRow(
  picture: YCbCrPicture,
  y: number,
  target: Uint16Array,
  bits: number,
): void {
  const { luma, blue, red, alpha, weights, isFullRange } = picture;
  const top = 2 ** bits - 1;
  const step = 2 ** (luma.bits - 8);
  const black = isFullRange ? 0 : 16 * step;
  const grey = 128 * step;
  const lumaScale = top / (isFullRange ? 256 * step - 1 : 219 * step);
  const chromaScale = top / (isFullRange ? 256 * step - 1 : 224 * step);
  const [kr, kb] = weights;
  const redGain = 2 * (1 - kr) * chromaScale;
  const blueGain = 2 * (1 - kb) * chromaScale;
  const greenFromRed = kr / (1 - kr - kb);
  const greenFromBlue = kb / (1 - kr - kb);
  const clamp = (value: number) => Math.max(0, Math.min(top, (value + 0.5) | 0));

  const halved = blue.width < luma.width ? 1 : 0;
  const chromaY = blue.height < luma.height ? y >> 1 : y;
  const [lumas, blues, reds] = [luma.row(y), blue.row(chromaY), red.row(chromaY)];
  const alphas = alpha?.row(y);
  const alphaScale = top / (2 ** (alpha?.bits ?? bits) - 1);

  for (let x = 0, at = 0; at < target.length; x++) {
    const light = ((lumas[x] ?? 0) - black) * lumaScale;
    const redness = ((reds[x >> halved] ?? grey) - grey) * redGain;
    const blueness = ((blues[x >> halved] ?? grey) - grey) * blueGain;
    target[at++] = clamp(light + redness);
    target[at++] = clamp(light - greenFromRed * redness - greenFromBlue * blueness);
    target[at++] = clamp(light + blueness);
    if (alphas) target[at++] = clamp((alphas[x] ?? 0) * alphaScale);
  }
}
