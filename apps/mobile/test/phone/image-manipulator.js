// Stands in for the native half of expo-image-manipulator.
const { randomUUID } = require('node:crypto');
const { join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');

const { sharp, phoneFolder } = globalThis.outside;

function imageRef({ data, info: { width, height } }) {
  const image = {
    data,
    width,
    height,
    release: () => (image.data = null),
    async saveAsync({ format }) {
      const path = join(phoneFolder, `${randomUUID()}.${format}`);
      await sharp(image.data).toFormat(format).toFile(path);
      return { uri: pathToFileURL(path).href, width, height };
    },
  };
  return image;
}

exports.manipulate = (source) => {
  const steps = sharp(
    typeof source === 'string' ? fileURLToPath(source) : source.data,
  ).autoOrient();
  const context = {
    crop: ({ originX: left, originY: top, ...size }) =>
      steps.extract({ left, top, ...size }) && context,
    resize: ({ width, height }) => steps.resize(width, height, { fit: 'fill' }) && context,
    renderAsync: async () => imageRef(await steps.png().toBuffer({ resolveWithObject: true })),
    release() {},
  };
  return context;
};
