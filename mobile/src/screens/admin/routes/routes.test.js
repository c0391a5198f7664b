import { screen } from '@testing-library/react-native';
import {
  api,
  getButton,
  listRequests,
  pickStation,
  pressButton,
  pressControl,
  queryButton,
} from '../../../../tests/support';
import {
  appendStation,
  chooseStation,
  openAdminScreen,
  openRecord,
} from '../../../../tests/support/admin';

function findStoredRoute(routeId) {
  return api.state.routes.find(({ id }) => id === routeId);
}

async function openNewRoute(originName, destName) {
  await openAdminScreen('AdminRouteForm', { params: {} });
  await chooseStation('From', originName);
  await chooseStation('To', destName);
}

describe('a new route', () => {
  it('is created in one direction by default', async () => {
    await openNewRoute('Adenta', 'Circle');

    await pressButton('Save route');

    expect(listRequests('POST /admin/routes').map(({ body }) => body)).toEqual([
      {
        originStationId: 'adenta',
        destStationId: 'circle',
        viaStationIds: [],
        label: null,
        isConfirmed: true,
      },
    ]);
  });

  it.each([
    ['Madina', 'Circle', 'This route is already in TroFare'],
    ['Madina', 'Madina', 'Choose two different stations'],
  ])('is rejected from %s to %s', async (originName, destName, expectedMessage) => {
    await openNewRoute(originName, destName);

    await pressButton('Save route');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('a route with stations passed', () => {
  beforeEach(() => {
    const route = {
      id: 'adenta_circle',
      originStationId: 'adenta',
      destStationId: 'circle',
      viaStationIds: ['madina', 'legon'],
      label: 'Adenta → Circle',
      isConfirmed: false,
    };
    api.state.routes.push({ ...route });
    return openAdminScreen('AdminRouteForm', { params: { route } });
  });

  it.each([
    ['Move up', 'Legon, 2 of 2', ['legon', 'madina']],
    ['Move down', 'Madina, 1 of 2', ['legon', 'madina']],
    ['Remove', 'Madina, 1 of 2', ['legon']],
  ])('applies "%s" to %s', async (actionLabel, rowLabel, expectedIds) => {
    await pressButton(rowLabel);
    await pressButton(actionLabel);

    await pressButton('Save route');

    expect(findStoredRoute('adenta_circle').viaStationIds).toEqual(expectedIds);
  });

  it('inserts a station before another', async () => {
    await pressButton('Legon, 2 of 2');
    await pressButton('Add a station before it');

    await pickStation('37');

    expect(getButton('37, 2 of 3')).toBeVisible();
  });

  it('rejects a terminal as a station passed', async () => {
    await appendStation('Circle');

    await pressButton('Save route');

    expect(screen.getByText('Remove Circle: it is an end of the route')).toBeVisible();
  });

  it('gets a reverse route with the stations in reverse order', async () => {
    await pressControl('switch', /^Add the way back/);

    await pressButton('Save route');

    expect(findStoredRoute('circle_adenta').viaStationIds).toEqual(['legon', 'madina']);
  });

  it('retries a reverse route that failed', async () => {
    api.failNextRequest('POST /admin/routes', { status: 503, code: 'database_unavailable' });
    await pressControl('switch', /^Add the way back/);
    await pressButton('Save route');

    await pressButton('Retry');

    expect(findStoredRoute('circle_adenta')).toBeDefined();
  });
});

describe('the route list', () => {
  beforeEach(async () => {
    await openAdminScreen('AdminRoutes');
    await openRecord('Search routes', 'Madina to Circle');
    api.stallNextRequest('GET /routes');
  });

  it('marks a route that is no longer confirmed', async () => {
    await pressControl('switch', /^Confirmed/);

    await pressButton('Save route');

    expect(getButton(/^Madina to Circle, .*Unconfirmed$/)).toBeVisible();
  });

  it('drops a deleted route', async () => {
    await pressButton('Delete route');
    await pressButton('Delete');

    expect(getButton(/^Circle to Madina,/)).toBeVisible();
    expect(queryButton(/^Madina to Circle,/)).toBeNull();
  });
});
