import ImageResizer from '@bam.tech/react-native-image-resizer';
import { moveFile } from '@dr.pogodin/react-native-fs';
import { makeRoomFor, pathOfKey, uriOfPath } from './phone/paths';
import type { PhotoResizer } from './ports';

const NO_EXTRA_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

export const photos: PhotoResizer = {
  async resize(sourceKey, targetKey, { edge, format, quality }) {
    const resized = await ImageResizer.createResizedImage(
      uriOfPath(pathOfKey(sourceKey)),
      edge,
      edge,
      format === 'png' ? 'PNG' : 'JPEG',
      Math.round(quality * 100),
      NO_EXTRA_ROTATION,
      CACHE_FOLDER,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch(() => null);
    if (!resized) return null;
    await moveFile(resized.path, await makeRoomFor(targetKey));
    return { width: resized.width, height: resized.height };
  },
};
