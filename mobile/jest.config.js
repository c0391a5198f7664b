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
  'yaml',
];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('android', ['<rootDir>/src/**/*.test.js', '<rootDir>/tests/*.test.js']),
    createAppProject('ios', ['<rootDir>/src/App.test.js']),
    { displayName: 'prebuild', testMatch: ['<rootDir>/tests/native/*.test.js'] },
  ],
};
