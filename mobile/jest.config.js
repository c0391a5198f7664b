const { readFileSync } = require('node:fs');
const { parse } = require('yaml');

// Parsed once here, instead of in each test file.
const OPENAPI_DOCUMENT = parse(readFileSync(require.resolve('../docs/openapi.yaml'), 'utf8'));

// These packages ship code that Node cannot run without Babel.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    globals: { OPENAPI_DOCUMENT },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // Jest's default would leave one of two cores idle.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createAppProject('android', ['<rootDir>/src/**/*.test.js', '<rootDir>/tests/*.test.js']),
    createAppProject('ios', ['<rootDir>/src/App.test.js']),
    { displayName: 'prebuild', testMatch: ['<rootDir>/tests/native/*.test.js'] },
  ],
};
