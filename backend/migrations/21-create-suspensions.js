export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE suspensions (
      id uuid PRIMARY KEY,
      -- Not a foreign key: a suspension outlives the deletion of the account.
      auth_subject text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
  `);
}
