// Each GTFS terminal with the station that it joined or became. A later import uses the same
// station, even after an admin has renamed, moved or deleted it.
export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE imported_terminals (
      name text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      station_id text NOT NULL REFERENCES stations,
      PRIMARY KEY (name, lat, lng)
    );
  `);
}
