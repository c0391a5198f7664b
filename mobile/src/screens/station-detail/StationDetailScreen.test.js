import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@trofare/common/time.js';
import {
  addFares,
  advanceTime,
  api,
  getButton,
  openScreen,
  openTab,
  pressButton,
  renderApp,
  setOnline,
  triggerEvent,
} from '../../../tests/support';

async function openStation(stationId, options) {
  await renderApp(options);
  await openScreen('StationDetail', { stationId });
}

function addReport(level, fields) {
  return api.addQueueReport({ stationId: 'madina', level, ...fields });
}

it('charts the last 3 hours', async () => {
  addReport('very_long', { ageSeconds: 200 * 60 });
  addReport('none', { ageSeconds: 120 * 60 });
  addReport('long');

  await openStation('madina');

  expect(
    screen.getByRole('img', { name: 'Last 3 hours: 04:30 No queue, 06:30 Long' }),
  ).toBeVisible();
});

it('lists the earlier reports on request', async () => {
  const user = api.createUser({ displayName: 'KeenPalm' });
  addReport('short', { user, waitMin: 8, ageSeconds: 60 * 60 });
  addReport('long');
  addReport('long');
  await openStation('madina');

  await pressButton('1 more');

  expect(screen.getByLabelText('Short, 8 min, KeenPalm, Passenger, 05:42')).toBeVisible();
});

it('expires the level after 45 minutes while the screen stays open', async () => {
  addReport('long', { ageSeconds: 44.5 * 60 });
  await openStation('madina');
  expect(screen.getByText('Long queue')).toBeVisible();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('No recent report')).toBeVisible();
});

it('applies a queue:new event', async () => {
  await openStation('madina');

  await triggerEvent(() => addReport('very_long'));

  expect(screen.getByText('Very long queue')).toBeVisible();
});

it('shows the level from the cached queue list when offline', async () => {
  addReport('long', { stationId: 'adenta' });
  await renderApp();
  await openTab('Queues');
  await setOnline(false);

  await pressButton(/^Adenta,/);

  expect(screen.getByText('Long queue')).toBeVisible();
});

it('lists the routes served with their fares', async () => {
  addFares([5, 6, 7]);

  await openStation('madina');

  expect(getButton(/^Madina to Circle/)).toHaveTextContent(/GHS 6.00/);
});

it('offers a route suggestion at a station without routes', async () => {
  api.state.routes.length = 0;

  await openStation('madina');

  expect(getButton('Suggest a route')).toBeVisible();
});

it('lists the lines of a rail station', async () => {
  await openStation('rail-tema-harbour');

  expect(getButton('Tema – Adomi, Next train: 07:00 to Afienya')).toBeVisible();
  expect(getButton('Accra – Tema, No times listed for this stop, Unconfirmed')).toBeVisible();
});

it('lets an admin hide a report', async () => {
  addReport('long');
  await openStation('madina', { user: api.createUser({ role: 'admin' }) });

  await pressButton(/^Long,/);
  await pressButton('Hide report');

  expect(screen.getByText('No recent report')).toBeVisible();
});

it('says that a deleted station was removed', async () => {
  await openStation('deleted-station');

  expect(screen.getByText('This station was removed')).toBeVisible();
});
