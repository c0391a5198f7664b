// Exports the Android and iOS release bundles, and fails if either holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const APP_DIRECTORY_URL = new URL('../mobile/', import.meta.url);
const PLATFORMS = ['android', 'ios'];
const APP_SOURCE_PATH = '/mobile/src/App.js';
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|mobile\/tests)\/|\/node_modules\/react-native-web\//;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(new URL(`dist/${relativePath}`, APP_DIRECTORY_URL), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync('npx', ['expo', 'export', '--source-maps', ...bytecodeOptions], {
  cwd: APP_DIRECTORY_URL,
  env: { ...process.env, API_URL: 'https://api.trofare.test' },
  stdio: 'inherit',
});

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes(APP_SOURCE_PATH)) {
    throw new Error(`the ${platform} source map does not list ${APP_SOURCE_PATH}`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle holds development files: ${devSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
