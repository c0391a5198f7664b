import { act, render, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fake-api';
import { createFakeDevice } from '../../../dev/mobile/fakes/device';
import { createOpenApiValidator } from '../../../dev/openapi-validator';
import { createRootComponent } from '../../src/App';
import { PREFERENCES_RECORD } from '../../src/services/preferences';
import { SESSION_RECORD } from '../../src/services/session';
import { saveRecord } from '../../src/services/stored-records';

/** A Wednesday morning in Accra. */
export const START_TIME = Date.parse('2027-01-13T06:42:00Z');
export const API_URL = 'https://api.trofare.test';

// A reply can mount a component whose own request needs another round.
const SETTLE_ROUND_COUNT = 4;
const FRAME_MS = 16;
const CACHE_WRITE_DELAY_MS = 1000;

const validateReply = createOpenApiValidator(globalThis.OPENAPI_DOCUMENT);

/** The current test's in-memory server and phone. */
export let api;
export let device;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  api = createFakeApi({ validateReply });
  device = createFakeDevice();
});

afterEach(() => {
  jest.clearAllTimers();
  // The app would show a contract violation as an ordinary failed request.
  if (api.internalErrors.length > 0) throw api.internalErrors[0];
});

/** Lets requests, effects and renders that need no waiting finish. */
async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Runs something that reaches the app from outside, such as a server event or a device change. */
export async function triggerEvent(runEvent) {
  await act(async () => runEvent());
  await settleApp();
}

export function advanceTime(durationMs) {
  return triggerEvent(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp() {
  const { httpAdapter, createSocket } = api;
  const Root = createRootComponent({ apiUrl: API_URL, device, httpAdapter, createSocket });
  render(<Root />);
  await settleApp();
}

/** Launches the whole app, signed in as `user` if given, with location allowed at `position` if given. */
export async function renderApp({ user, position, isOnboarded = true } = {}) {
  await saveRecord(device.storage, PREFERENCES_RECORD, { isOnboarded });
  if (user) {
    await saveRecord(device.secureStorage, SESSION_RECORD, { token: user.token, userId: user.id });
  }
  if (position) Object.assign(device.location, { status: 'granted', position });
  await launchApp();
}

/** Kills the app, runs `runWhileStopped`, and launches it again on the same phone. */
export async function restartApp(runWhileStopped) {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  await settleApp();
  // Clearing the timers also rewinds the fake clock.
  const stoppedAt = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(stoppedAt);
  await runWhileStopped?.();
  await launchApp();
}

/** Cuts or restores the phone's connection. It also works before `renderApp`. */
export function setOnline(isOnline) {
  return triggerEvent(() => {
    api.setTransportFailure(isOnline ? null : 'network');
    api.setSocketsReachable(isOnline);
    device.connectivity.setValue(isOnline);
  });
}

export function setForeground(isForeground) {
  return triggerEvent(() => device.appState.setValue(isForeground));
}

/** Returns the requests that the app has made for `operation`, such as "POST /fare-reports". */
export function listRequests(operation) {
  return api.requests.filter(({ method, path }) => `${method} ${path}` === operation);
}
