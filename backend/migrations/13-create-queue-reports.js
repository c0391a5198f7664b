export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE queue_reports (
      id uuid PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      station_id text NOT NULL REFERENCES stations,
      level text NOT NULL CHECK (level IN ('none', 'short', 'long', 'very_long')),
      wait_min integer,
      observed_at timestamptz NOT NULL,
      status text NOT NULL CHECK (status IN ('visible', 'hidden')),
      flag_count integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON queue_reports (station_id, observed_at, sequence_number);
    CREATE INDEX ON queue_reports (user_id, sequence_number);
    CREATE INDEX ON queue_reports (created_at) WHERE status = 'hidden' OR flag_count > 0;
  `);
}
