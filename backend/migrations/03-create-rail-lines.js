export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE rail_lines (
      id text PRIMARY KEY,
      name text NOT NULL,
      station_ids text[] NOT NULL,
      timetable_source text,
      timetable_date date,
      is_confirmed boolean NOT NULL,
      deleted_at timestamptz
    );
  `);
}
