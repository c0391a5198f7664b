// How many users have each score. A rank adds up these rows, so its cost does not grow with the
// number of users.
export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE score_counts (
      -- The start of a week, or the epoch for all time.
      period_start timestamptz,
      points integer,
      user_count integer NOT NULL,
      PRIMARY KEY (period_start, points)
    );

    CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO score_counts
      SELECT period_start, points, sum(user_count)
      FROM (VALUES ('epoch'::timestamptz, OLD.points, -1), (OLD.week_start, OLD.weekly_points, -1),
                   ('epoch'::timestamptz, NEW.points, 1), (NEW.week_start, NEW.weekly_points, 1)
      ) AS changes (period_start, points, user_count)
      WHERE period_start IS NOT NULL AND points > 0
      GROUP BY period_start, points
      ORDER BY period_start, points
      ON CONFLICT (period_start, points)
      DO UPDATE SET user_count = score_counts.user_count + excluded.user_count;
      RETURN NULL;
    END $$;

    -- Many users share a row. To prevent deadlocks, rows are locked in order and only at commit.
    CREATE CONSTRAINT TRIGGER update_score_counts
    AFTER INSERT OR DELETE OR UPDATE OF points, weekly_points, week_start ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_score_counts();
  `);
}
