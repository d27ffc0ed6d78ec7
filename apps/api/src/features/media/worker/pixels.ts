import type { FileRefusal } from '@pgc/shared';
import sharp, { type OutputInfo, type Sharp } from 'sharp';

/** A JPEG shrinks while it is decoded, so it can be far larger in the same memory. */
const MAX_MEGAPIXELS = { jpeg: 260, other: 70, preview: 50 };

export interface Size {
  width: number;
  height: number;
}

export interface Pixels {
  data: Uint8Array;
  info: Size & Pick<OutputInfo, 'channels'>;
}

export const fromPixels = ({ data, info: { width, height, channels } }: Pixels) =>
  sharp(data, { raw: { width, height, channels } });

export const toPixels = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });

export const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

export function checkPixels(
  { width, height }: Size,
  kind: keyof typeof MAX_MEGAPIXELS,
): FileRefusal | null {
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels <= MAX_MEGAPIXELS[kind]) return null;
  return {
    code: 'too_many_pixels',
    message: `This photo has ${megapixels} megapixels; the limit is ${MAX_MEGAPIXELS[kind]}`,
  };
}
