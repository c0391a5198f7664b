export async function up({ context: runSql }) {
  await runSql(`
    -- @socket.io/postgres-adapter stores the events that are too large for NOTIFY here.
    CREATE TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz NOT NULL DEFAULT now(),
      payload bytea
    );
  `);
}
