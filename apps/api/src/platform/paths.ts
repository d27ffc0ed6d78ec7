import { fileURLToPath } from 'node:url';

// This module runs from the source in tests, and from the bundle otherwise.
const packageUrl = import.meta.url.replace(/(src\/platform|dist)\/[^/]+$/, '');
const inPackage = (path: string) => fileURLToPath(new URL(path, packageUrl));

export const migrationsDir = inPackage('../../infra/migrations');
export const browserBuildDir = inPackage('../mobile/dist');
export const workerPath = (name: string) => inPackage(`dist/${name}.worker.js`);
export const emptyDatabasePath = inPackage('dist/empty-database.tar.br');
