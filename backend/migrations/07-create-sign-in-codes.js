export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE sign_in_codes (
      auth_subject text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `);
}
