import { test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase, dropTemporaryDatabase } from '@trofare/dev/database.js';
import { startTestServer } from './test-server.js';
import { createPhoneOptions, serveWebApp } from './web-app.js';

export const test = baseTest.extend({
  webAppUrl: [
    async ({}, use) => {
      const { webServer, webAppUrl } = await serveWebApp();
      await use(webAppUrl);
      webServer.close();
    },
    { scope: 'worker' },
  ],

  async serverStorage({}, use, testInfo) {
    const databaseUrl = await createTemporaryDatabase();
    await use({ databaseUrl, mediaDirectory: testInfo.outputPath('media') });
    await dropTemporaryDatabase(databaseUrl);
  },

  async server({ serverStorage }, use) {
    const server = await startTestServer(serverStorage);
    await use(server);
    await server.stopServer();
  },

  /**
   * Opens the app as one more phone, whose clock starts at the server's time, and resolves to its
   * page. `preparePage(page)` runs before the app loads. An uncaught error fails the test.
   */
  async openApp({ browser, server, webAppUrl }, use) {
    const pageErrors = [];

    await use(
      async ({
        session,
        position,
        isOnboarded = true,
        notifications = 'requestable',
        preparePage,
        ...contextOptions
      } = {}) => {
        const browserContext = await browser.newContext({
          ...createPhoneOptions(webAppUrl, { isOnboarded, session, position }),
          ...contextOptions,
        });
        const page = await browserContext.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        await page.clock.install({ time: server.context.clock.now() });
        await preparePage?.(page);
        await page.goto(
          `${webAppUrl}/?${new URLSearchParams({ apiPort: server.port, notifications })}`,
        );
        return page;
      },
    );

    await Promise.all(browser.contexts().map((browserContext) => browserContext.close()));
    expect(pageErrors).toEqual([]);
  },
});
