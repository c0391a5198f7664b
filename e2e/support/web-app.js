import express from 'express';
import { once } from 'node:events';
import { WEB_APP_DIRECTORY } from './export-web-app.js';

export async function serveWebApp() {
  const webServer = express().use(express.static(WEB_APP_DIRECTORY)).listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  return { webServer, webAppUrl: `http://127.0.0.1:${webServer.address().port}` };
}

function createStoredRecord(name, value) {
  return { name, value: JSON.stringify({ version: 1, value }) };
}

/** Returns the browser context options of a phone. `session` and `position` are optional. */
export function createPhoneOptions(webAppUrl, { isOnboarded, session, position }) {
  const localStorage = [createStoredRecord('trofare.preferences', { isOnboarded })];
  if (session) localStorage.push(createStoredRecord('trofare.session', session));

  return {
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: webAppUrl, localStorage }] },
    permissions: position ? ['geolocation'] : undefined,
    geolocation: position && { latitude: position.lat, longitude: position.lng },
  };
}
