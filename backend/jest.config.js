import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const openApiText = readFileSync(new URL('../docs/openapi.yaml', import.meta.url), 'utf8');

export default {
  // Node runs the ES modules as they are.
  transform: {},
  // Parsed once here, instead of in each test file.
  globals: { OPENAPI_DOCUMENT: parse(openApiText) },
  globalSetup: './tests/support/global-setup.js',
  globalTeardown: './tests/support/global-teardown.js',
  // A test file runs up to 2 instances with 12 connections each. PostgreSQL allows 100 by default.
  maxWorkers: 3,
  // Jest does not free a finished file's ES modules, so a worker that has grown is replaced.
  workerIdleMemoryLimit: '512MB',
  testTimeout: 60_000,
};
