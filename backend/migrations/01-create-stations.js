export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE stations (
      id text PRIMARY KEY,
      name text NOT NULL,
      aliases text[] NOT NULL,
      area text,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      is_major boolean NOT NULL,
      kind text NOT NULL CHECK (kind IN ('trotro', 'rail', 'both')),
      spike_alerted_at timestamptz,
      deleted_at timestamptz
    );
  `);
}
