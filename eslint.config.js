import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const APP_FILES = ['mobile/**/*.js', 'dev/mobile/**/*.js'];
const TEST_FILES = ['**/*.test.js', 'backend/tests/**/*.js', 'mobile/tests/**/*.js'];

function forbidImports(target, from, message) {
  return { target, from, message };
}

const screenZones = readdirSync(new URL('mobile/src/screens', import.meta.url)).map((name) => ({
  ...forbidImports(
    `mobile/src/screens/${name}`,
    'mobile/src/screens',
    'A screen never imports another screen. Move shared code to components/, hooks/ or utils/.',
  ),
  except: [`./${name}`],
}));

const workspaceZones = [
  forbidImports('common', ['backend', 'mobile', 'dev'], 'common is pure and imports neither side.'),
  forbidImports('backend', 'mobile', 'The server never imports the app.'),
  forbidImports('mobile', 'backend', 'The app never imports the server.'),
];

const layerZones = [
  forbidImports(['backend', 'mobile'], 'dev', 'A release must work with dev/ deleted.'),
  forbidImports(
    'backend/routes',
    ['backend/services', 'backend/models', 'backend/gateways'],
    'A route names a guard, a validator and a controller.',
  ),
  forbidImports(
    'backend/controllers',
    ['backend/routes', 'backend/models', 'backend/gateways'],
    'A controller calls services.',
  ),
  forbidImports(
    'backend/services',
    ['backend/routes', 'backend/controllers', 'backend/middlewares'],
    'A service does not depend on HTTP.',
  ),
  forbidImports(
    ['backend/models', 'backend/gateways'],
    ['backend/routes', 'backend/controllers', 'backend/services'],
    'Models and gateways are the lowest server layer.',
  ),
  forbidImports(
    ['mobile/src/screens', 'mobile/src/observers', 'mobile/src/components', 'mobile/src/hooks'],
    'mobile/src/navigation',
    'Navigation imports screens, never the reverse.',
  ),
  forbidImports(
    ['mobile/src/observers', 'mobile/src/components', 'mobile/src/hooks', 'mobile/src/utils'],
    'mobile/src/screens',
    'Shared code does not depend on a screen.',
  ),
  forbidImports(
    ['mobile/src/services', 'mobile/src/store'],
    ['mobile/src/navigation', 'mobile/src/screens', 'mobile/src/components', 'mobile/src/hooks'],
    'Services and the store do not depend on React components or hooks.',
  ),
];

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'e2e/test-results/']),
  js.configs.recommended,
  {
    ignores: APP_FILES,
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin },
  },
  {
    files: APP_FILES,
    extends: [expoConfig],
    // These rules parse every imported package; the bundle export in CI finds the same errors.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      ...restrictPaths([...workspaceZones, ...layerZones, ...screenZones]),
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    ignores: ['mobile/src/styles/**', ...TEST_FILES],
    rules: {
      // The app targets Android and iOS only.
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath: the index adds 258 kB to the bundle.' },
        { name: '@expo/vector-icons', message: 'Use components/Icon: one icon font ships.' },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  {
    files: ['e2e/**/*.js'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
    rules: restrictPaths(workspaceZones),
  },
]);
