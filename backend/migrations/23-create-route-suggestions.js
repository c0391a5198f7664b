export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE route_suggestions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      origin_station_id text REFERENCES stations,
      origin_name text NOT NULL,
      dest_station_id text REFERENCES stations,
      dest_name text NOT NULL,
      note text,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON route_suggestions (user_id);
  `);
}
