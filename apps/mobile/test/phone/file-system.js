// The native half of @dr.pogodin/react-native-fs on real files, with the quirks of its source.
const fs = require('node:fs');
const { join } = require('node:path');

const { network, phoneFolder } = globalThis.outside;
const listeners = { begin: new Set(), progress: new Set(), resumable: new Set() };
const downloads = new Map();

const emit = (name, event) => listeners[name].forEach((listener) => listener(event));
const subscriber = (name) => (listener) => {
  listeners[name].add(listener);
  return { remove: () => listeners[name].delete(listener) };
};

function factsOf(path) {
  const stat = fs.statSync(path);
  return { path, size: stat.size, type: stat.isDirectory() ? 'folder' : 'file' };
}

module.exports = (platform) => {
  function refuseToOverwrite(path) {
    if (platform === 'ios' && fs.existsSync(path)) throw new Error('The item already exists');
  }

  async function downloadFile({ jobId, fromUrl, toFile, headers }) {
    const controller = new network.AbortController();
    downloads.set(jobId, controller);
    const answer = await network.fetch(fromUrl, { headers, signal: controller.signal });
    const result = { jobId, statusCode: answer.status, bytesWritten: 0 };
    emit('begin', { ...result, contentLength: Number(answer.headers.get('content-length') ?? -1) });
    if (!answer.ok) return result;
    const reader = answer.body.getReader();
    try {
      for (let part = await reader.read(); !part.done; part = await reader.read()) {
        fs.appendFileSync(toFile, part.value);
        result.bytesWritten += part.value.length;
        emit('progress', result);
      }
    } catch {
      // Android can take a closed connection for the end. iOS offers to resume and never settles.
      if (platform === 'android') return result;
      emit('resumable', { jobId });
      return new Promise(() => {});
    }
    return result;
  }

  return {
    getConstants: () => ({
      DocumentDirectoryPath: join(phoneFolder, 'App Data', 'Documents'),
      CachesDirectoryPath: join(phoneFolder, 'App Data', 'Caches'),
      FileTypeRegular: 'file',
      FileTypeDirectory: 'folder',
    }),
    exists: async (path) => fs.existsSync(path),
    stat: async (path) => factsOf(path),
    readDir: async (path) =>
      fs.readdirSync(path).map((name) => ({ name, ...factsOf(join(path, name)) })),
    mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
    unlink: async (path) => fs.rmSync(path, { recursive: true }),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    async read(path, length, position) {
      const bytes = fs.readFileSync(path).subarray(position, position + length);
      if (platform === 'android' && bytes.length === 0) throw new Error('Negative length');
      return bytes.toString('base64');
    },
    async copyFile(from, to) {
      refuseToOverwrite(to);
      fs.copyFileSync(
        from.startsWith('content://') ? join(phoneFolder, 'provider', from.split('/').pop()) : from,
        to,
      );
    },
    async moveFile(from, to) {
      refuseToOverwrite(to);
      fs.renameSync(from, to);
    },
    downloadFile,
    stopDownload: (jobId) => downloads.get(jobId).abort(),
    onDownloadBegin: subscriber('begin'),
    onDownloadProgress: subscriber('progress'),
    onDownloadResumable: subscriber('resumable'),
  };
};
