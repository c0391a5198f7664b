export default {
  // Node runs the ES modules as they are.
  transform: {},
  // A test file runs up to 2 instances with 12 connections each. PostgreSQL allows 100 by default.
  maxWorkers: 3,
  testTimeout: 60_000,
};
