export default {
  roots: ['<rootDir>/tests'],
  transform: {},
  // Three test files load the demo data, and each mostly waits for PostgreSQL.
  maxWorkers: 3,
  testTimeout: 120_000,
};
