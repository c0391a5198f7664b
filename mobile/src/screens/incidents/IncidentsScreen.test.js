import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import {
  advanceTime,
  api,
  getButton,
  NEAR_MADINA,
  openRouteDetail,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  ROUTE_ID,
  signInWithEmail,
  START_TIME,
  triggerEvent,
} from '../../../tests/support';

async function openIncidents(user) {
  await renderApp({ user });
  await pressButton(/incident/i);
}

/** Station 37 is on the route ROUTE_ID. */
function addAccident(fields) {
  return api.addIncident({ type: 'accident', stationId: '37', ...fields });
}

async function advanceClockTo(time) {
  jest.setSystemTime(time - MINUTE_MS);
  await advanceTime(MINUTE_MS);
}

it('counts the active incidents on Queues', async () => {
  addAccident();
  addAccident({ ageSeconds: 2 * 60 * 60 });
  await renderApp();

  await openTab('Queues');

  expect(getButton('1 incident')).toBeVisible();
});

it('lists an incident on the saved commute before a newer one', async () => {
  addAccident({ ageSeconds: 600 });
  api.addIncident({ type: 'traffic', stationId: 'kasoa' });

  await openIncidents(api.createUser({ savedRouteId: ROUTE_ID }));

  const texts = screen.getAllByText(/^(On my commute|Elsewhere|Accident|Traffic)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'On my commute',
    'Accident',
    'Elsewhere',
    'Traffic',
  ]);
});

it('names a position by its nearest station', async () => {
  api.addIncident({ type: 'traffic', ...NEAR_MADINA });

  await openIncidents();

  expect(screen.getByText('Near Madina')).toBeVisible();
});

it('replaces the empty state on an incident:new event', async () => {
  await openIncidents();
  expect(screen.getByText('No incidents reported')).toBeVisible();

  await triggerEvent(() => addAccident());

  expect(screen.getByText('Accident')).toBeVisible();
});

it('applies an incident:new event on Route detail', async () => {
  await renderApp();
  await openRouteDetail();

  await triggerEvent(() => addAccident());

  expect(screen.getByText('Accident at 37')).toBeVisible();
});

it('drops an incident after 2 hours while the screen stays open', async () => {
  addAccident({ ageSeconds: 119.5 * 60 });
  await openIncidents();
  expect(screen.getByText('Accident')).toBeVisible();

  await advanceTime(MINUTE_MS);

  expect(screen.queryByText('Accident')).toBeNull();
});

it('lists an incident for 6 hours after its fifth confirmation', async () => {
  addAccident().confirmCount = 4;
  await openIncidents(api.createUser());
  await pressButton(/^Still there/);

  await advanceClockTo(START_TIME + 6 * HOUR_MS - MINUTE_MS);
  expect(screen.getByText('5 confirmed')).toBeVisible();

  await advanceClockTo(START_TIME + 6 * HOUR_MS + MINUTE_MS);
  expect(screen.queryByText('5 confirmed')).toBeNull();
});

it('sends the confirmation of a guest after sign-in', async () => {
  addAccident();
  await openIncidents();
  await pressButton(/^Still there/);

  await signInWithEmail();

  expect(screen.getByText('You confirmed')).toBeVisible();
});

it('offers the author no confirmation', async () => {
  const user = api.createUser();
  addAccident({ user });

  await openIncidents(user);

  expect(screen.getByText('You reported this')).toBeVisible();
  expect(queryButton(/^Still there/)).toBeNull();
});

it('lets a commuter flag a note', async () => {
  const { id } = addAccident({ note: 'Buy my phone' });
  await openIncidents(api.createUser());

  await pressButton(/^Options/);
  await pressButton('Report abuse');

  expect(api.state.flags).toMatchObject([{ itemId: id }]);
});

it('lets an admin hide an incident', async () => {
  addAccident();
  await openIncidents(api.createUser({ role: 'admin' }));

  await pressButton(/^Options/);
  await pressButton('Hide report');

  expect(screen.getByText('No incidents reported')).toBeVisible();
});
