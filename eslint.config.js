import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}'];

/** A part may import only those after it in its list. */
const layers = {
  'apps/api/src':
    'cli server.ts open-context.ts jobs.ts routes ws http features context.ts access db platform',
  'apps/api/src/features': `backup accounts search catch-up invitations albums plans polls moments groups
    conversations messages notifications activity people changes links media mail`,
  'apps/mobile/src': `App.tsx screens navigation components store services.ts client outbox push sync
    attachments ws api storage native theme`,
};

const upwardImports = Object.entries(layers).flatMap(([root, list]) => {
  const parts = list.split(/\s+/).map((name) => `${root}/${name}`);
  return parts.slice(1).map((target, index) => ({ target, from: parts.slice(0, index + 1) }));
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/ios/', 'apps/mobile/android/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: upwardImports },
      ],
    },
  },
  { files: ['apps/mobile/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro, Babel and Jest load their settings and mocks as CommonJS.
    files: ['apps/mobile/*.js', 'apps/mobile/test/**/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
