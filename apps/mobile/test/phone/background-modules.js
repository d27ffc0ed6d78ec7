// Stand-ins for the native parts of background work. `system.js` acts on what they record.
const { readFileSync } = require('node:fs');
const { fileURLToPath } = require('node:url');

const requests = { backgroundTime: false, uploads: new Set() };

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
}

/** As on iOS, the body is made at the start, and sent when the system gets round to it. */
class FileSystemUploadTask {
  start(url, file, options) {
    const bytes = readFileSync(fileURLToPath(file.uri));
    return new Promise((resolve, reject) =>
      requests.uploads.add(Object.assign(this, { url, bytes, options, resolve, reject })),
    );
  }
  cancel() {
    if (requests.uploads.delete(this)) this.reject(new Error('Upload was cancelled'));
  }
  release() {
    this.cancel();
  }
}

module.exports = {
  requests,
  FileSystem: { FileSystemFile, FileSystemDirectory: FileSystemFile, FileSystemUploadTask },
  BackgroundTime: {
    begin: async () => void (requests.backgroundTime = true),
    end: async () => void (requests.backgroundTime = false),
  },
};
