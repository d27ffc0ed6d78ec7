import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress, serviceWorker, withoutExpoDeclarations } from './web/build-plugins.mts';
import { pageStyles } from './web/page-styles.mts';
import { pdfReader } from './web/pdf-reader-plugin.mts';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(() => {
  // A test runner sets this to `test`, which would select React's slow development build.
  process.env.NODE_ENV = 'production';
  return {
    root: import.meta.dirname,
    publicDir: 'web/public',
    plugins: [
      withoutExpoDeclarations(),
      react(),
      pageStyles(),
      pdfReader(),
      serviceWorker(),
      precompress(),
    ],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.EXPO_OS': '"web"' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
    },
    build: {
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        // React Native libraries publish JSX in `.js` files.
        moduleTypes: { '.js': 'jsx' },
        // Otherwise importing one name from these folders' index files would bring in all of them.
        treeshake: {
          moduleSideEffects: [
            { test: /mobile[\\/]src[\\/](components|store)[\\/]/, sideEffects: false },
          ],
        },
      },
    },
  };
});
