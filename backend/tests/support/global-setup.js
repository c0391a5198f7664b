import { createTemporaryDatabase } from '../../../dev/database.js';

/** Migrates one database per run. Each test file copies it, which is faster than migrating. */
export default async function createTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_URL = await createTemporaryDatabase();
}
