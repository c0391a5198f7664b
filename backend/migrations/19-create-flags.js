export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE flags (
      kind text CHECK (kind IN ('fare', 'queue', 'incident', 'post')),
      item_id uuid,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      is_dismissed boolean NOT NULL,
      PRIMARY KEY (kind, item_id, user_id)
    );
    CREATE INDEX ON flags (user_id);
    CREATE INDEX ON flags (author_id);
  `);
}
