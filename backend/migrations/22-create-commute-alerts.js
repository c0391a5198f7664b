export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE commute_alerts (
      user_id uuid REFERENCES users ON DELETE CASCADE,
      date date,
      slot text CHECK (slot IN ('morning', 'afternoon')),
      PRIMARY KEY (user_id, date, slot)
    );
  `);
}
