export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE deleted_posts (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
    );
    CREATE INDEX ON deleted_posts (user_id);
  `);
}
