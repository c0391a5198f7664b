import { screen } from '@testing-library/react-native';
import {
  addFares,
  api,
  device,
  NEAR_MADINA,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  ROUTE_ID,
  triggerEvent,
} from '../../tests/support';
import { renderCommuterApp, signOut } from '../../tests/support/alerts';

const SPIKE_TITLE = 'The queue is growing at Madina';
const SPIKE_ALERT = { title: SPIKE_TITLE, body: '', data: { alertId: '1', stationId: 'madina' } };
const COMMUTE_ALERT = { title: 'Commute', body: '', data: { alertId: '2', routeId: ROUTE_ID } };

function reportSpike(fields) {
  return triggerEvent(() =>
    api.addQueueReport({ stationId: 'madina', level: 'very_long', ...fields }),
  );
}

function receiveAlert(alert) {
  return triggerEvent(() => device.notifications.receiveAlert(alert));
}

describe('a spike from the socket', () => {
  it('shows on a screen that does not show the commute', async () => {
    await renderCommuterApp();
    await openTab('Me');

    await reportSpike();

    expect(screen.getByText(SPIKE_TITLE)).toBeVisible();
  });

  it('is not shown to its reporter', async () => {
    await reportSpike({ user: await renderCommuterApp() });

    expect(screen.queryByText(SPIKE_TITLE)).toBeNull();
  });

  it('is not shown with spike alerts off', async () => {
    await renderCommuterApp({ spikeAlerts: false });

    await reportSpike();

    expect(screen.queryByText(SPIKE_TITLE)).toBeNull();
  });

  it('is not shown when the server pushes it', async () => {
    api.state.isPushEnabled = true;
    await renderCommuterApp();

    await reportSpike();

    expect(screen.queryByText(SPIKE_TITLE)).toBeNull();
  });
});

describe('an alert received in the foreground', () => {
  beforeEach(async () => {
    await renderCommuterApp();
    await receiveAlert(SPIKE_ALERT);
    await pressButton('View');
  });

  it('opens its station from the toast', () => {
    expect(queryButton('Report queue')).toBeVisible();
  });

  it('is not shown again when it is repeated', async () => {
    await receiveAlert(SPIKE_ALERT);

    expect(screen.queryByText(SPIKE_TITLE)).toBeNull();
  });
});

describe('a tap that launches the app', () => {
  beforeEach(async () => {
    device.notifications.tapAlert(COMMUTE_ALERT);
    await renderCommuterApp();
  });

  it('opens its route', () => {
    expect(queryButton('Report fare')).toBeVisible();
  });

  it('opens nothing when the system repeats it at the next launch', async () => {
    await restartApp(() => device.notifications.tapAlert(COMMUTE_ALERT));

    expect(queryButton('Report fare')).toBeNull();
  });
});

describe('the watch', () => {
  const getLastPayload = () => device.watch.payloads.at(-1);

  it('gets a new fare', async () => {
    await renderCommuterApp();

    await triggerEvent(() => addFares([6]));

    expect(getLastPayload().commute.fare.text).toBe('GHS 6.00');
  });

  it('gets a new queue', async () => {
    await renderCommuterApp();

    await reportSpike();

    expect(getLastPayload().commute.queue.level).toBe('very_long');
  });

  it('gets the nearest stations', async () => {
    await renderApp({ position: NEAR_MADINA });

    expect(getLastPayload().nearbyStations).toMatchObject([{ id: 'madina' }, {}, {}]);
  });

  it('gets no commute after sign-out', async () => {
    await renderCommuterApp();

    await signOut();

    expect(getLastPayload()).toMatchObject({ commute: null, refreshUrl: null });
  });
});
