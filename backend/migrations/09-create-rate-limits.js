export async function up({ context: runSql }) {
  await runSql(`
    -- rate-limiter-flexible defines these columns and their order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}
