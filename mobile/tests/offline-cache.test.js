import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@trofare/common/time.js';
import {
  addFares,
  advanceTime,
  api,
  device,
  getButton,
  queryButton,
  renderApp,
  restartApp,
  searchTrip,
  setOnline,
  START_TIME,
} from './support';

const CACHE_KEY = 'trofare.cache';
const FARE_ROW = /^Madina to Circle.*GHS 6.00/;

function restartOffline() {
  return restartApp(() => setOnline(false));
}

beforeEach(() => addFares([5, 6, 7]));

describe('the stored cache', () => {
  beforeEach(() => renderApp());

  it('shows a fare while the first request is unanswered', async () => {
    await restartApp(() => api.stallNextRequest('GET /routes'));

    expect(getButton(FARE_ROW)).toBeVisible();
  });

  it('is refreshed on launch', async () => {
    await restartApp(() => addFares([8, 8]));

    expect(getButton(/^Madina to Circle.*GHS 7.00/)).toBeVisible();
  });

  it('is still there three days later', async () => {
    await restartApp(() => {
      jest.setSystemTime(START_TIME + 3 * DAY_MS);
      return setOnline(false);
    });

    expect(screen.getByText('Offline · Last updated Wed 06:42')).toBeVisible();
  });

  it('keeps data whose last refresh failed', async () => {
    await restartApp(() =>
      api.failNextRequest('GET /routes', { status: 503, code: 'database_unavailable' }),
    );
    api.failNextRequest('GET /routes', { status: 503, code: 'database_unavailable' });
    await advanceTime(2 * SECOND_MS);

    await restartOffline();

    expect(getButton(FARE_ROW)).toBeVisible();
  });

  it('is dropped when it has another format version', async () => {
    await restartApp(() => {
      const storedCache = JSON.parse(device.storage.values.get(CACHE_KEY));
      device.storage.values.set(CACHE_KEY, JSON.stringify({ ...storedCache, buster: '0' }));
      return setOnline(false);
    });

    expect(queryButton(FARE_ROW)).toBeNull();
  });

  describe('when every request times out', () => {
    beforeEach(() => restartApp(() => api.setTransportFailure('timeout')));

    it('stays on screen', () => {
      expect(getButton(FARE_ROW)).toBeVisible();
    });

    it('shows its update time', () => {
      expect(screen.getByText('Offline · Last updated 06:42')).toBeVisible();
    });
  });
});

it('finds an itinerary on a first launch with no network', async () => {
  await setOnline(false);
  await renderApp();

  await searchTrip('Madina', 'Circle');

  expect(getButton('Take a Circle car, At Madina, Fare not loaded yet')).toBeVisible();
});

it('comes back online when requests work again, with no signal from the device', async () => {
  api.setTransportFailure('timeout');
  await renderApp();

  api.setTransportFailure(null);
  await advanceTime(5 * SECOND_MS);

  expect(getButton(FARE_ROW)).toBeVisible();
});
