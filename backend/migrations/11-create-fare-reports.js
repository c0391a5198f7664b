export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE fare_reports (
      id uuid PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      route_id text NOT NULL REFERENCES routes,
      amount_pesewas integer NOT NULL,
      vehicle text NOT NULL CHECK (vehicle IN ('trotro', 'bus')),
      note text,
      is_outlier boolean NOT NULL,
      is_counted boolean NOT NULL,
      observed_at timestamptz NOT NULL,
      status text NOT NULL CHECK (status IN ('visible', 'hidden')),
      flag_count integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    -- The fare trend reads only this index.
    CREATE INDEX ON fare_reports (route_id, observed_at, sequence_number)
      INCLUDE (amount_pesewas, status, is_counted);
    CREATE INDEX ON fare_reports (route_id) WHERE is_outlier;
    CREATE INDEX ON fare_reports (user_id, sequence_number);
    CREATE INDEX ON fare_reports (created_at) WHERE status = 'hidden' OR flag_count > 0;
  `);
}
