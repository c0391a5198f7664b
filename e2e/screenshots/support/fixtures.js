import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
  runWithDatabase,
} from '@trofare/dev/database.js';
import { loadDemoData } from '@trofare/dev/demo/index.js';
import { TEST_LOGINS } from '@trofare/dev/demo/test-logins.js';
import path from 'node:path';
import { test as baseTest } from '../../support/fixtures.js';
import { startTestServer } from '../../support/test-server.js';

export const NEAR_MADINA = { lat: 5.6785, lng: -0.1716 };

async function copyDatabase(templateUrl) {
  const copyUrl = new URL(templateUrl);
  const templateName = copyUrl.pathname.slice(1);
  copyUrl.pathname = `${templateName}_copy`;
  await runWithDatabase(templateUrl, ({ sequelize }) =>
    sequelize.query(`CREATE DATABASE ${templateName}_copy TEMPLATE ${templateName}`),
  );
  return copyUrl.href;
}

/** Each scene gets its own copy of the demo data, and the sessions of the two test logins. */
export const test = baseTest.extend({
  demoStorage: [
    async ({}, use, { project, workerIndex }) => {
      const storage = {
        databaseUrl: await createTemporaryDatabase(),
        mediaDirectory: path.join(project.outputDir, `media-${workerIndex}`),
      };
      const server = await startTestServer(storage);
      await loadDemoData(server.context);
      await server.stopServer();
      await use(storage);
      await dropTemporaryDatabase(storage.databaseUrl);
    },
    { scope: 'worker' },
  ],

  async serverStorage({ demoStorage }, use) {
    const databaseUrl = await copyDatabase(demoStorage.databaseUrl);
    await use({ ...demoStorage, databaseUrl });
    await dropTemporaryDatabase(databaseUrl);
  },

  async commuterSession({ server }, use) {
    await use(await server.signInUser({ email: TEST_LOGINS.commuter }));
  },

  async adminSession({ server }, use) {
    await use(await server.signInUser({ email: TEST_LOGINS.admin }));
  },
});
