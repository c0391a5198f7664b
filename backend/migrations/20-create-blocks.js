export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE blocks (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, author_id)
    );
    CREATE INDEX ON blocks (author_id);
  `);
}
