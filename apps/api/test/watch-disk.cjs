// Preloaded into a server: notes each sync of the database's log, and fails them on request.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');
const { join } = require('node:path');

const folder = process.env.DISK_WATCH_DIR;
const { openSync, fsyncSync } = fs;
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const fd = openSync(path, ...rest);
  paths.set(fd, String(path));
  return fd;
};

fs.fsyncSync = (fd) => {
  if (fs.existsSync(join(folder, 'broken'))) throw Object.assign(new Error(), { code: 'EIO' });
  fsyncSync(fd);
  if (paths.get(fd)?.includes('pg_wal')) fs.appendFileSync(join(folder, 'syncs'), '.');
};

syncBuiltinESMExports();
