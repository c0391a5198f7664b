import { screen } from '@testing-library/react-native';
import {
  addFares,
  api,
  device,
  getButton,
  NEAR_MADINA,
  pickStation,
  pressButton,
  renderApp,
  restartApp,
  ROUTE_ID,
  searchTrip,
} from '../../../tests/support';

function renderCommute() {
  return renderApp({ user: api.createUser({ savedRouteId: ROUTE_ID }) });
}

describe('the route list', () => {
  it('starts with the nearest route', async () => {
    addFares([5, 6, 7], { ageSeconds: 240 });
    addFares([9, 9, 9, 9], { routeId: 'kasoa_circle' });

    await renderApp({ position: NEAR_MADINA });

    expect(screen.getAllByRole('button', { name: /GHS/ })[0]).toHaveAccessibleName(
      'Madina to Circle, 200 m, 3 reports, 4 min ago, GHS 6.00',
    );
  });

  it('marks a fare from fewer than 3 recent reports as older data', async () => {
    addFares([6]);

    await renderApp();

    expect(getButton(/^Madina to Circle/)).toHaveAccessibleName(/GHS 6.00, older data$/);
  });

  it('ignores a position outside Ghana', async () => {
    await renderApp({ position: { lat: 51.5, lng: -0.1 } });

    expect(screen.getByText('From major stations')).toBeVisible();
  });

  it('sorts by distance once location is allowed', async () => {
    device.location.position = NEAR_MADINA;
    await renderApp();

    await pressButton('Allow');

    expect(screen.getByText('Routes near you')).toBeVisible();
  });

  it('opens the system settings when location is blocked', async () => {
    device.location.status = 'blocked';
    await renderApp();

    await pressButton('Settings');

    expect(device.calls).toContainEqual({ name: 'openSettings' });
  });

  it('lists the routes from a station found by a misspelling', async () => {
    await renderApp();
    await pressButton('From which station?');

    await pickStation('kaneshi', 'Kaneshie');

    expect(screen.getByText('Cars from Kaneshie')).toBeVisible();
  });
});

describe('the commute card', () => {
  it('shows the fare of the saved route', async () => {
    addFares([5, 6, 7]);

    await renderCommute();

    expect(getButton(/^My commute, Madina to Circle, GHS 6.00/)).toBeVisible();
  });

  it("shows the queue at the route's origin", async () => {
    api.addQueueReport({ stationId: 'madina', level: 'long', waitMin: 20 });

    await renderCommute();

    expect(getButton(/^At your station, Long queue, 20 min wait/)).toBeVisible();
  });

  it('does not claim "No recent report" when the queues have not loaded', async () => {
    api.failNextRequest('GET /queues', { status: 400, code: 'invalid_input' });

    await renderCommute();

    expect(getButton('At your station, Queue not loaded')).toBeVisible();
  });

  it('shows the return route from noon', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T12:00:00Z'));

    await renderCommute();

    expect(getButton(/^My way home, Circle to Madina/)).toBeVisible();
  });

  it('swaps direction', async () => {
    await renderCommute();

    await pressButton('Show the other direction');

    expect(getButton(/^My way home, Circle to Madina/)).toBeVisible();
  });
});

describe('a trip search', () => {
  it('adds up the fares of two legs', async () => {
    addFares([13, 13, 13], { routeId: 'kasoa_circle' });
    addFares([5.5, 5.5, 5.5], { routeId: 'circle_osu' });
    await renderApp();

    await searchTrip('Kasoa', 'Osu');

    expect(screen.getByText('GHS 18.50')).toBeVisible();
  });

  it('bounds the fare of part of a route', async () => {
    addFares([5, 6, 7]);
    await renderApp();

    await searchTrip('Legon', '37');

    expect(getButton(/^Take a Circle car, At Legon, up to GHS 6.00/)).toBeVisible();
  });

  it('names an incident on a leg', async () => {
    api.addIncident({ type: 'accident', stationId: '37' });
    await renderApp();

    await searchTrip('Madina', 'Circle');

    expect(screen.getByText('Accident on the way')).toBeVisible();
  });

  it('opens Route detail from a leg', async () => {
    await renderApp();
    await searchTrip('Madina', 'Circle');

    await pressButton(/^Take a Circle car, At Madina/);

    expect(screen.getByRole('heading', { name: 'Madina → Circle' })).toBeVisible();
  });

  it('recognizes an alias of the origin as the same station', async () => {
    await renderApp();
    await pressButton('From which station?');
    await pickStation('Circle');
    await pressButton('Where to?');

    await pickStation('Kwame Nkrumah Circle', 'Circle');

    expect(screen.getByText('You are already there')).toBeVisible();
  });

  it('is offered again after a restart', async () => {
    await renderApp();
    await searchTrip('Kasoa', 'Osu');

    await restartApp();

    expect(getButton('Search again: Kasoa to Osu')).toBeVisible();
  });
});

describe('the national fare change notice', () => {
  it('shows for 7 days', async () => {
    api.addFareChange({ percent: 15, effectiveDate: '2027-01-07' });

    await renderApp();

    expect(screen.getByText('Fares went up 15% on 7 Jan')).toBeVisible();
  });

  it('stays dismissed after a restart', async () => {
    api.addFareChange({ percent: -10, effectiveDate: '2027-01-12' });
    await renderApp();
    await pressButton('Dismiss: Fares went down 10% on 12 Jan');

    await restartApp();

    expect(screen.queryByText(/^Fares went/)).toBeNull();
  });
});
