export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE likes (
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON likes (user_id);
  `);
}
