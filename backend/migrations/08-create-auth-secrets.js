export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE auth_secrets (
      fingerprint text PRIMARY KEY
    );
    -- An index on a constant allows one row.
    CREATE UNIQUE INDEX ON auth_secrets ((true));
  `);
}
