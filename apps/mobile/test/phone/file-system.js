// The native half of @dr.pogodin/react-native-fs on real files, with the quirks of its source.
const fs = require('node:fs');
const { join } = require('node:path');

const { phoneFolder } = globalThis.outside;

function factsOf(path) {
  const stat = fs.statSync(path);
  return {
    path,
    size: stat.size,
    mtime: stat.mtimeMs / 1000,
    type: stat.isDirectory() ? 'folder' : 'file',
  };
}

module.exports = (platform) => {
  function refuseToOverwrite(path) {
    if (platform === 'ios' && fs.existsSync(path)) throw new Error('The item already exists');
  }

  return {
    getConstants: () => ({
      DocumentDirectoryPath: join(phoneFolder, 'App Data', 'Documents'),
      CachesDirectoryPath: join(phoneFolder, 'App Data', 'Caches'),
      TemporaryDirectoryPath: join(phoneFolder, 'App Data', platform === 'ios' ? 'tmp/' : 'Caches'),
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
    appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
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
  };
};
