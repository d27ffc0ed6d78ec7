import { readBlob, writeBlob } from './browser/blob-store';
import { fitWithin } from './fit-within';
import type * as Phone from './photo-resizer';
import type { Band, ResizeRequest } from './ports';

/**
 * Scaling on a canvas would alias in Firefox, which ignores `imageSmoothingQuality`. Scaling by more
 * than half in one step would alias in WebKit.
 */
async function scaleTo(source: ImageBitmap, width: number, height: number) {
  let bitmap = source;
  while (bitmap.width !== width || bitmap.height !== height) {
    const larger = bitmap;
    bitmap = await createImageBitmap(larger, {
      resizeWidth: Math.max(width, Math.floor(larger.width / 2)),
      resizeHeight: Math.max(height, Math.floor(larger.height / 2)),
      resizeQuality: 'high',
    }).finally(() => larger !== source && larger.close());
  }
  return bitmap;
}

async function saveBand(upright: ImageBitmap, band: Band, key: string, request: ResizeRequest) {
  const { width, height } = fitWithin({ width: upright.width, height: band.height }, request.edge);
  const scale = height / band.height;
  const scaled = await scaleTo(upright, width, Math.round(upright.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  try {
    // This option keeps the canvas off the GPU, which can lose it and leave a blank photo.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas');
    // The canvas crops, since Chromium's `createImageBitmap` miscrops a photo that EXIF turns.
    context.drawImage(scaled, 0, -Math.floor(band.top * scale));
    const type = `image/${request.format}`;
    await writeBlob(key, await canvas.convertToBlob({ type, quality: request.quality }));
    return { width, height };
  } finally {
    // Pixels are freed now, or a long selection would outrun the garbage collector.
    if (scaled !== upright) scaled.close();
    canvas.width = 0;
  }
}

export const photos: typeof Phone.photos = {
  async open(sourceKey) {
    const upright = await createImageBitmap(await readBlob(sourceKey)).catch(() => null);
    if (!upright) return null;
    return {
      width: upright.width,
      height: upright.height,
      saveBand: (band, targetKey, request) => saveBand(upright, band, targetKey, request),
      close: () => upright.close(),
    };
  },

  async resize(sourceKey, targetKey, request) {
    const photo = await photos.open(sourceKey);
    if (!photo) return null;
    const whole = { top: 0, height: photo.height };
    return photo.saveBand(whole, targetKey, request).finally(() => photo.close());
  },
};
