import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const buildServer = './apps/api/test/global-setup.ts';
const neverRun = ['**/node_modules/**', '**/*.phone.test.*'];
const clusterTests = '**/*.cluster.test.ts';
const engineTests = 'e2e/engines/*.test.ts';

function project(test: TestProjectInlineConfiguration['test']): TestProjectInlineConfiguration {
  return {
    test: {
      exclude: [...neverRun, clusterTests, engineTests],
      // Optimising the embedded database's WebAssembly costs a test more than it saves.
      execArgv: ['--liftoff-only'],
      // Loading the server's libraries again would take longer than many a file's tests.
      isolate: false,
      testTimeout: 300_000,
      hookTimeout: 300_000,
      expect: { poll: { timeout: 60_000, interval: 25 } },
      ...test,
    },
  };
}

export default defineConfig({
  test: {
    globalSetup: buildServer,
    projects: [
      project({ name: 'shared', include: ['packages/*/src/**/*.test.ts'] }),
      project({ name: 'api', include: ['apps/api/{src,test}/**/*.test.ts'] }),
      project({ name: 'app', include: ['apps/mobile/{src,test}/**/*.test.ts'] }),
      project({ name: 'browser', include: ['e2e/**/*.test.ts'] }),
      project({ name: 'cluster', include: [`apps/${clusterTests}`], exclude: neverRun }),
      project({
        name: 'engines',
        include: [engineTests],
        exclude: neverRun,
        testTimeout: 400_000,
        expect: { poll: { timeout: 60_000, interval: 150 } },
      }),
    ],
  },
});
