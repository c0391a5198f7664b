export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE posts (
      id uuid PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      text text,
      photo_key uuid UNIQUE REFERENCES photos,
      station_id text REFERENCES stations,
      route_id text REFERENCES routes,
      like_count integer NOT NULL,
      is_hidden_by_admin boolean NOT NULL,
      status text NOT NULL CHECK (status IN ('visible', 'hidden')),
      flag_count integer NOT NULL,
      created_at timestamptz NOT NULL,
      CHECK (text IS NOT NULL OR photo_key IS NOT NULL)
    );
    CREATE INDEX ON posts (sequence_number);
    CREATE INDEX ON posts (user_id, sequence_number);
    CREATE INDEX ON posts (created_at) WHERE status = 'hidden' OR flag_count > 0;
  `);
}
