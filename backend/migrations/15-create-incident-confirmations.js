export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE incident_confirmations (
      incident_id uuid REFERENCES incidents ON DELETE CASCADE,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (incident_id, user_id)
    );
    CREATE INDEX ON incident_confirmations (user_id);
  `);
}
