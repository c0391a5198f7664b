export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE incidents (
      id uuid PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      type text NOT NULL CHECK (type IN ('traffic', 'accident', 'road_work', 'police_checkpoint')),
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      station_id text REFERENCES stations,
      route_id text REFERENCES routes,
      note text,
      confirm_count integer NOT NULL,
      observed_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      status text NOT NULL CHECK (status IN ('visible', 'hidden')),
      flag_count integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON incidents (expires_at);
    CREATE INDEX ON incidents (user_id, sequence_number);
    CREATE INDEX ON incidents (created_at) WHERE status = 'hidden' OR flag_count > 0;
  `);
}
