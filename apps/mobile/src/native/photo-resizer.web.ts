import { readBlob, writeBlob } from './browser/blob-store';
import type * as Phone from './photo-resizer';

export const photos: typeof Phone.photos = {
  async resize(sourceKey, targetKey, { edge, format, quality }) {
    const upright = await createImageBitmap(await readBlob(sourceKey)).catch(() => null);
    if (!upright) return null;
    const scale = Math.min(1, edge / Math.max(upright.width, upright.height));
    const width = Math.max(1, Math.round(upright.width * scale));
    const height = Math.max(1, Math.round(upright.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    try {
      // This option keeps the canvas off the GPU, which can lose it and leave a blank photo.
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) return null;
      context.imageSmoothingQuality = 'high';
      context.drawImage(upright, 0, 0, width, height);
      await writeBlob(targetKey, await canvas.convertToBlob({ type: `image/${format}`, quality }));
      return { width, height };
    } finally {
      // Pixels are freed now, or a long selection would outrun the garbage collector.
      upright.close();
      canvas.width = 0;
    }
  },
};
