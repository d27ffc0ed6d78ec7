import { fileURLToPath } from 'node:url';

// `src` and `dist` are siblings, so these hold for the source and for the bundle.
const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const migrationsDir = fromHere('../../../infra/migrations');
export const browserBuildDir = fromHere('../../mobile/dist');
export const workerPath = (name: string) => fromHere(`../dist/${name}.worker.js`);
