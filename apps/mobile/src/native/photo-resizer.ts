import ImageResizer from '@bam.tech/react-native-image-resizer';
import { moveFile } from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { fitWithin } from './fit-within';
import { makeRoomFor, pathOfKey, pathOfUri, uriOfPath } from './phone/paths';
import type { PhotoResizer } from './ports';

const NO_EXTRA_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

const render = (steps: ImageManipulatorContext) =>
  steps.renderAsync().finally(() => steps.release());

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

  async open(sourceKey) {
    const uri = uriOfPath(pathOfKey(sourceKey));
    const upright = await render(ImageManipulator.manipulate(uri)).catch(() => null);
    if (!upright) return null;
    const { width } = upright;
    return {
      width,
      height: upright.height,
      async saveBand({ top, height }, targetKey, { edge, format, quality }) {
        const size = fitWithin({ width, height }, edge);
        const area = { originX: 0, originY: top, width, height };
        const band = await render(ImageManipulator.manipulate(upright).crop(area).resize(size));
        const saved = await band
          .saveAsync({ format: SaveFormat[format === 'png' ? 'PNG' : 'JPEG'], compress: quality })
          .finally(() => band.release());
        await moveFile(pathOfUri(saved.uri), await makeRoomFor(targetKey));
        return size;
      },
      close: () => upright.release(),
    };
  },
};
