import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import { api, renderApp, ROUTE_ID, START_TIME } from './support';

const CLOCK_ERROR_MS = 3 * HOUR_MS;

/** The in-memory server shares the app's clock, so it is given the queue as it was at START_TIME. */
function serveQueueAtStartTime() {
  const { httpAdapter } = api;
  const queue = {
    stationId: 'madina',
    level: 'long',
    waitMin: 20,
    observedAt: new Date(START_TIME - 5 * MINUTE_MS).toISOString(),
  };
  api.httpAdapter = async (config) => {
    const response = await httpAdapter(config);
    response.headers.set('date', new Date(START_TIME).toUTCString());
    return config.url === '/queues' ? { ...response, data: { queues: [queue] } } : response;
  };
}

it("ages a report by the server's clock when the phone's is 3 hours ahead", async () => {
  serveQueueAtStartTime();
  jest.setSystemTime(START_TIME + CLOCK_ERROR_MS);

  await renderApp({ user: api.createUser({ savedRouteId: ROUTE_ID }) });

  expect(screen.getByLabelText(/Long queue, 20 min wait, 5 min ago/)).toBeVisible();
});
