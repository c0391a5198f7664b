export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE point_events (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('fare', 'queue', 'incident')),
      ref_id uuid NOT NULL UNIQUE,
      target_id text,
      points integer NOT NULL,
      awarded_points integer NOT NULL,
      reason text,
      is_forfeited boolean NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON point_events (user_id, created_at);
  `);
}
