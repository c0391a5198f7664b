import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@trofare/common/time.js';
import {
  addFares,
  api,
  device,
  listRequests,
  openRouteDetail,
  pressButton,
  renderApp,
  ROUTE_ID,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

const TWO_DAYS_IN_SECONDS = (2 * DAY_MS) / SECOND_MS;

async function renderRouteDetail(user) {
  await renderApp({ user });
  await openRouteDetail();
}

it('shows the fare range', async () => {
  addFares([5, 6, 7]);

  await renderRouteDetail();

  expect(screen.getByText('5.00 – 7.00')).toBeVisible();
});

it("shows the list's fare before the detail loads", async () => {
  addFares([5, 6, 7]);
  api.stallNextRequest('GET /routes/{id}');

  await renderRouteDetail();

  expect(screen.getByText('GHS 6.00')).toBeVisible();
});

it('marks an uncorroborated outlier', async () => {
  addFares([5, 6, 7, 35]);

  await renderRouteDetail();

  expect(screen.getByLabelText(/GHS 35.00, Not counted yet$/)).toBeVisible();
});

it('shows the bus fare separately', async () => {
  addFares([6, 6]);
  addFares([4], { vehicle: 'bus' });

  await renderRouteDetail();

  expect(screen.getByText('Bus GHS 4.00')).toBeVisible();
});

it('summarizes the trend chart in text', async () => {
  addFares([5], { ageSeconds: TWO_DAYS_IN_SECONDS });
  addFares([6]);

  await renderRouteDetail();

  expect(screen.getByLabelText('Fare trend: 2 days ago GHS 5.00, Today GHS 6.00')).toBeVisible();
});

it('shows what riders have paid since a national fare change', async () => {
  addFares([5, 5], { ageSeconds: TWO_DAYS_IN_SECONDS });
  api.addFareChange({ percent: 20, effectiveDate: '2027-01-12' });
  addFares([6]);

  await renderRouteDetail();

  expect(screen.getByText(/riders have paid GHS 6.00 \(1 report\)/)).toBeVisible();
});

it('shares the fare as plain text', async () => {
  addFares([5, 6, 7]);
  await renderRouteDetail();

  await pressButton('Share');

  expect(device.calls).toContainEqual({
    name: 'shareText',
    argument: 'Madina → Circle: GHS 6.00. From 3 rider reports on TroFare, latest 13 Jan 2027.',
  });
});

it('lists only the incidents on the route', async () => {
  api.addIncident({ type: 'accident', stationId: '37' });
  api.addIncident({ type: 'accident', stationId: 'kasoa' });

  await renderRouteDetail();

  expect(screen.getByText(/^Accident/)).toHaveTextContent('Accident at 37');
});

it('marks an unconfirmed route', async () => {
  await renderApp();

  await openRouteDetail('madina_adenta');

  expect(screen.getByText('Unconfirmed')).toBeVisible();
});

it('says when the route was removed', async () => {
  api.failNextRequest('GET /routes/{id}', { status: 404, code: 'route_not_found' });

  await renderRouteDetail();

  expect(screen.getByText('This route was removed')).toBeVisible();
});

it('returns from a removed route to Fares', async () => {
  api.failNextRequest('GET /routes/{id}', { status: 404, code: 'route_not_found' });
  await renderRouteDetail();

  await pressButton('Find another route');

  expect(screen.getByText('From major stations')).toBeVisible();
});

it("dates the list's fare when it opens offline", async () => {
  await renderApp();
  await setOnline(false);

  await openRouteDetail();

  expect(screen.getByText('Offline · Last updated 06:42')).toBeVisible();
});

it("saves a guest's commute after sign-in", async () => {
  await renderRouteDetail();
  await pressButton('Save as my commute');

  await signInWithEmail();

  expect(api.state.users[0].savedRouteId).toBe(ROUTE_ID);
});

it("drops a guest's action when sign-in is abandoned", async () => {
  await renderRouteDetail();
  await pressButton('Report fare');

  await pressButton('Back');

  expect(screen.queryByText('How much did you pay?')).toBeNull();
});

it("flags a report's note", async () => {
  const [report] = addFares([6], { note: 'Rude words' });
  await renderRouteDetail(api.createUser());

  await pressButton(/^Options for the note/);
  await pressButton('Report abuse');

  expect(listRequests(`POST /fare-reports/${report.id}/flag`)).toHaveLength(1);
});

it('lets an admin hide a report', async () => {
  addFares([6]);
  await renderRouteDetail(api.createUser({ role: 'admin' }));

  await pressButton(/GHS 6.00$/);
  await pressButton('Hide report');

  expect(screen.getByText('No fare yet – be the first')).toBeVisible();
});
