export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE routes (
      id text PRIMARY KEY,
      origin_station_id text NOT NULL REFERENCES stations,
      dest_station_id text NOT NULL REFERENCES stations,
      via_station_ids text[] NOT NULL,
      label text NOT NULL,
      is_confirmed boolean NOT NULL,
      fare_summary jsonb,
      deleted_at timestamptz,
      CHECK (origin_station_id <> dest_station_id)
    );
  `);
}
