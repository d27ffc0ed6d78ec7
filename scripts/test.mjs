import { build, install, run } from './setup.mjs';

install();
build();

// Imported only now, since it needs the dependencies.
const { ensureChromium } = await import('./chromium.mjs');
ensureChromium();

if (!process.env.SAMPLES_DIR) {
  console.log('SAMPLES_DIR is not set, so the tests use only the files that they generate.');
}

run('npm', ['run', 'test:phone', '--workspace', 'apps/mobile']);
run('vitest', ['run', ...['shared', 'api', 'app', 'browser'].map((name) => `--project=${name}`)]);
