export default {
  // Node runs the ES modules as they are.
  transform: {},
  globalSetup: './tests/support/global-setup.js',
  globalTeardown: './tests/support/global-teardown.js',
  // A test file runs up to 2 instances with 12 connections each. PostgreSQL allows 100 by default.
  maxWorkers: 3,
  // Jest does not free a finished file's ES modules, so a worker that has grown is replaced.
  workerIdleMemoryLimit: '512MB',
  testTimeout: 60_000,
};
