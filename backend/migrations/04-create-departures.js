export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE departures (
      id uuid PRIMARY KEY,
      line_id text NOT NULL REFERENCES rail_lines,
      from_station_id text NOT NULL REFERENCES stations,
      to_station_id text NOT NULL REFERENCES stations,
      depart_time text NOT NULL,
      days integer[] NOT NULL,
      delayed_flag_at timestamptz,
      deleted_at timestamptz
    );
  `);
}
