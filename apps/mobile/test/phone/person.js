// What a person does in the system's own pickers, answered the way each platform answers.
const { randomUUID } = require('node:crypto');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { pathToFileURL } = require('node:url');
const { NativeModules, Platform } = require('react-native');

function store(bytes, ...parts) {
  const path = join(globalThis.outside.phoneFolder, ...parts);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

const temporary = ['App Data', Platform.OS === 'ios' ? 'tmp' : 'Caches'];

/** The picker makes a copy, and gives that copy's name when it knows no other. */
exports.willPickPhoto = (bytes, name) => {
  const copy = `${Platform.OS === 'ios' ? '' : 'rn_image_picker_lib_temp_'}${randomUUID()}.jpg`;
  const uri = store(bytes, ...temporary, copy);
  const assets = [{ uri, fileName: name ?? copy, fileSize: bytes.length }];
  NativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce((_options, answer) =>
    answer({ assets }),
  );
};

/** iOS hands over a percent-encoded address; an Android provider, its own address and no size. */
exports.willPickDocument = (bytes, name) => {
  const id = randomUUID();
  store(bytes, 'provider', id);
  const document =
    Platform.OS === 'ios'
      ? {
          uri: store(bytes, ...temporary, 'org.privategroupchat.app-Inbox', name),
          name,
          size: bytes.length,
        }
      : { uri: `content://documents/${id}`, name, size: null };
  NativeModules.RNDocumentPicker.pick.mockResolvedValueOnce([document]);
};
