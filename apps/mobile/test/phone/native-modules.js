// Stand-ins for the native halves of the device libraries. Their JavaScript halves run for real.
const { randomUUID } = require('node:crypto');
const { join } = require('node:path');
const { fileURLToPath } = require('node:url');

const { sharp, phoneFolder } = globalThis.outside;

async function createResizedImage(uri, width, height, format, quality, _mode, onlyScaleDown) {
  const path = join(phoneFolder, `${randomUUID()}.${format}`);
  const resized = await sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(width, height, { fit: 'inside', withoutEnlargement: onlyScaleDown })
    .toFormat(format, format === 'JPEG' ? { quality } : {})
    .toFile(path);
  return { path, width: resized.width, height: resized.height };
}

function keychain() {
  const items = new Map();
  return {
    getGenericPasswordForOptions: async ({ service }) => items.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
    async setGenericPasswordForOptions({ service }, username, password) {
      items.set(service, { service, username, password });
      return { service };
    },
  };
}

module.exports = (platform) => ({
  ReactNativeFs: require('./file-system')(platform),
  SettingsManager: { getConstants: () => ({ settings: { AppleLanguages: ['de-CH', 'en-GB'] } }) },
  ImageResizer: { createResizedImage },
  RNKeychainManager: keychain(),
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  FileViewerTurbo: { open: jest.fn(async () => {}), onViewerDidDismiss: () => ({ remove() {} }) },
  RNCCameraRoll: {
    saveToCameraRoll: jest.fn(async () => null),
    addListener() {},
    removeListeners() {},
  },
  RNCCameraRollPermission: { addListener() {}, removeListeners() {} },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith('data:'),
    open: jest.fn(async () => ({ success: true })),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCTimePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
