import { test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase, dropTemporaryDatabase } from '@trofare/dev/database.js';
import express from 'express';
import { once } from 'node:events';
import { WEB_APP_DIRECTORY } from './export-web-app.js';
import { startTestServer } from './test-server.js';

function createStoredRecord(name, value) {
  return { name, value: JSON.stringify({ version: 1, value }) };
}

export const test = baseTest.extend({
  webAppUrl: [
    async ({}, use) => {
      const webServer = express().use(express.static(WEB_APP_DIRECTORY)).listen(0, '127.0.0.1');
      await once(webServer, 'listening');
      await use(`http://127.0.0.1:${webServer.address().port}`);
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
        const localStorage = [createStoredRecord('trofare.preferences', { isOnboarded })];
        if (session) localStorage.push(createStoredRecord('trofare.session', session));

        const browserContext = await browser.newContext({
          reducedMotion: 'reduce',
          storageState: { cookies: [], origins: [{ origin: webAppUrl, localStorage }] },
          permissions: position ? ['geolocation'] : undefined,
          geolocation: position && { latitude: position.lat, longitude: position.lng },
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
