export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      push_token text UNIQUE,
      push_platform text CHECK (push_platform IN ('ios', 'android')),
      push_registered_at timestamptz,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
  `);
}
