import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

/**
 * Copies pdf.js into the build, in a folder named by its version, with a list of its files. The
 * legacy build is the one that runs in Safari. Its sandbox for a file's scripts is left out.
 */
export function pdfReader(): Plugin {
  const root = dirname(require.resolve('pdfjs-dist/package.json'));
  const folder = `reader/${require('pdfjs-dist/package.json').version}/`;
  const filesIn = (path: string, wanted: RegExp) =>
    readdirSync(join(root, path)).flatMap((name) => (wanted.test(name) ? `${path}/${name}` : []));

  const files = [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    'legacy/web/pdf_viewer.mjs',
    'legacy/web/pdf_viewer.css',
    'wasm/openjpeg_nowasm_fallback.js',
    ...filesIn('standard_fonts', /\.(pfb|ttf)$/),
    ...filesIn('legacy/web/images', /^annotation-/),
    // PDF predefines no character map in UTF-8 or UTF-32.
    ...filesIn('cmaps', /^(?!.*UTF(8|32)).*\.bcmap$/),
  ];
  const licences = ['LICENSE', 'wasm/LICENSE_OPENJPEG', ...filesIn('standard_fonts', /^LICENSE/)];

  return {
    name: 'pdf-reader',
    config: () => ({ define: { PDF_READER_PATH: JSON.stringify(`/${folder}`) } }),
    generateBundle() {
      const emit = (name: string, source: string | Uint8Array) =>
        this.emitFile({ type: 'asset', fileName: folder + name, source });
      for (const path of [...files, ...licences])
        emit(basename(path), readFileSync(join(root, path)));
      emit('files.json', JSON.stringify(files.map((path) => basename(path))));
    },
  };
}
