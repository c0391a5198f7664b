import { dropTemporaryDatabase } from '../../../dev/database.js';

export default async function dropTemplateDatabase() {
  await dropTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
}
