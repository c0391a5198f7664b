export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE fare_changes (
      id uuid PRIMARY KEY,
      percent double precision NOT NULL,
      effective_date date NOT NULL UNIQUE
    );
  `);
}
