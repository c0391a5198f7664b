export async function up({ context: runSql }) {
  await runSql(`
    CREATE TABLE photos (
      key uuid PRIMARY KEY,
      -- The row outlives its uploader, so that the cleanup job still finds the files.
      user_id uuid REFERENCES users ON DELETE SET NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON photos (user_id);
  `);
}
