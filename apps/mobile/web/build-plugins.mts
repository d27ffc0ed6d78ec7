import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

/** These files of Expo's hold only types, yet import them as if they were values. */
export function withoutExpoDeclarations(): Plugin {
  return {
    name: 'without-expo-declarations',
    load: { filter: { id: /expo-modules-core[\\/]src[\\/]ts-declarations/ }, handler: () => '' },
  };
}

export function serviceWorker(): Plugin {
  return {
    name: 'service-worker',
    async writeBundle({ dir = '' }, bundle) {
      const assets = Object.keys(bundle)
        .filter((name) => name.startsWith('assets/'))
        .map((name) => `/${name}`)
        .sort();
      const version = createHash('sha256')
        .update(assets.join())
        .update(await readFile(join(dir, 'index.html')))
        .digest('hex');
      const worker = await readFile(join(import.meta.dirname, 'service-worker.js'), 'utf8');
      await writeFile(
        join(dir, 'sw.js'),
        `const SHELL = ${JSON.stringify({ version, assets })};\n${worker}`,
      );
    },
  };
}

export function precompress(): Plugin {
  async function compress(path: string) {
    // Only what a first visit waits for is worth the slow setting.
    const params = {
      [constants.BROTLI_PARAM_QUALITY]: basename(path).startsWith('index') ? 10 : 6,
    };
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  }
  return {
    name: 'precompress',
    async writeBundle({ dir = '' }, bundle) {
      const names = Object.keys(bundle).filter((name) => /\.(m?js|css|html)$/.test(name));
      await Promise.all(names.map((name) => compress(join(dir, name))));
    },
  };
}
