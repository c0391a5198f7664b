export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      auth_subject text NOT NULL UNIQUE,
      display_name text NOT NULL,
      display_name_key text NOT NULL UNIQUE,
      role text NOT NULL CHECK (role IN ('commuter', 'admin')),
      points integer NOT NULL CHECK (points >= 0),
      weekly_points integer NOT NULL,
      week_start timestamptz,
      saved_route_id text REFERENCES routes,
      morning_time text NOT NULL,
      afternoon_time text NOT NULL,
      spike_alerts boolean NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON users (points) WHERE points > 0;
    CREATE INDEX ON users (week_start, weekly_points) WHERE weekly_points > 0;
    CREATE INDEX ON users (saved_route_id) WHERE saved_route_id IS NOT NULL;
    CREATE INDEX ON users (morning_time) WHERE saved_route_id IS NOT NULL;
    CREATE INDEX ON users (afternoon_time) WHERE saved_route_id IS NOT NULL;
  `);
}
