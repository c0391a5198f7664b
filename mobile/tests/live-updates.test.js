import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@trofare/common/time.js';
import {
  addFares,
  advanceTime,
  api,
  openRouteDetail,
  renderApp,
  ROUTE_ID,
  setForeground,
  triggerEvent,
} from './support';

const NEW_REPORT_ROW = /Trotro.*GHS 8.00$/;

beforeEach(async () => {
  addFares([5, 6, 7]);
  await renderApp();
  await openRouteDetail();
});

it("shows another user's report", async () => {
  await triggerEvent(() => addFares([8]));

  expect(screen.getByLabelText(NEW_REPORT_ROW)).toBeVisible();
});

it('makes no request while the socket is connected', async () => {
  const requestCount = api.requests.length;

  await advanceTime(10 * MINUTE_MS);

  expect(api.requests).toHaveLength(requestCount);
});

describe('without the socket', () => {
  beforeEach(() => triggerEvent(() => api.setSocketsReachable(false)));

  it('shows when the data was last updated', () => {
    expect(screen.getByText('Last updated 06:42')).toBeVisible();
  });

  it('polls after 60 seconds', async () => {
    addFares([8]);

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(NEW_REPORT_ROW)).toBeVisible();
  });

  it('shows a missed report once after it reconnects', async () => {
    addFares([8]);

    await triggerEvent(() => api.setSocketsReachable(true));

    expect(screen.getAllByLabelText(NEW_REPORT_ROW)).toHaveLength(1);
  });

  it('rejoins its rooms after it reconnects', async () => {
    await triggerEvent(() => api.setSocketsReachable(true));

    expect(api.sockets[0].rooms).toContain(`route:${ROUTE_ID}`);
  });
});

describe('in the background', () => {
  beforeEach(() => setForeground(false));

  it('disconnects the socket', () => {
    expect(api.sockets[0].connected).toBe(false);
  });

  it('does not poll', async () => {
    const requestCount = api.requests.length;

    await advanceTime(10 * MINUTE_MS);

    expect(api.requests).toHaveLength(requestCount);
  });
});
