import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

// The root package is the one that gets installed, so it lists what the server needs at run time.
const { dependencies } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/**/main.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  write: false,
});

// Renamed into place, so that a running server never starts a worker from half a file.
await mkdir(new URL('dist', import.meta.url), { recursive: true });
for (const { path, contents } of outputFiles) {
  await writeFile(`${path}.${process.pid}`, contents);
  await rename(`${path}.${process.pid}`, path);
}
