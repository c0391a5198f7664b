export async function up({ context: runSql }) {
  await runSql(`
    -- rate-limiter-flexible defines these columns and their order.
    -- Unlogged, so that counting a request waits for no disk write. A crash resets the counters.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}
