import { screen } from '@testing-library/react-native';
import {
  api,
  device,
  fillField,
  getButton,
  listRequests,
  NEAR_MADINA,
  pressButton,
  pressControl,
  queryButton,
  setOnline,
} from '../../../../tests/support';
import { openAdminScreen, openRecord } from '../../../../tests/support/admin';

const OYIBI = {
  id: 'oyibi',
  name: 'Oyibi',
  aliases: [],
  area: null,
  lat: 5.8,
  lng: -0.12,
  isMajor: false,
  kind: 'trotro',
};

function openStationForm(station, position) {
  return openAdminScreen('AdminStationForm', { params: { station }, position });
}

async function submitStation(name, coordinatesText) {
  await fillField('Name', name);
  await fillField('Coordinates', coordinatesText);
  await pressButton('Save station');
}

describe('the station list', () => {
  beforeEach(() => {
    api.state.stations.push({ ...OYIBI });
    return openAdminScreen('AdminStations');
  });

  it('finds a station by its alias', async () => {
    await fillField('Search stations', 'serk');

    expect(getButton(/^Circle, Trotro station/)).toBeVisible();
  });

  it('shows an edit before the refetch completes', async () => {
    await openRecord('Search stations', 'Oyibi');
    api.stallNextRequest('GET /stations');

    await submitStation('Oyibi Junction', '5.8, -0.12');

    expect(getButton(/^Oyibi Junction, Trotro station/)).toBeVisible();
  });

  it('drops a station that was deleted from a changed form', async () => {
    await openRecord('Search stations', 'Oyibi');
    await fillField('Name', 'Oyi');
    api.stallNextRequest('GET /stations');

    await pressButton('Delete station');
    await pressButton('Delete');

    expect(getButton('Add a station')).toBeVisible();
    expect(queryButton(/^Oyibi/)).toBeNull();
  });
});

describe('a new station', () => {
  it('is sent with the values of the form', async () => {
    await openStationForm();
    await fillField('Other names (optional)', 'Valley View, , VVU ');
    await fillField('Town or area (optional)', 'Accra');
    await pressControl('radio', 'Both');
    await pressControl('switch', /^Major station/);

    await submitStation(' Oyibi ', '5,8° N 0,12° W');

    expect(listRequests('POST /admin/stations')[0].body).toEqual({
      name: 'Oyibi',
      aliases: ['Valley View', 'VVU'],
      area: 'Accra',
      lat: 5.8,
      lng: -0.12,
      kind: 'both',
      isMajor: true,
    });
  });

  it.each([
    [' ', '5.8, -0.12', 'Enter the name'],
    ['Oyibi', '51.5, -0.12', 'That place is outside Ghana'],
    ['madina', '5.6785, -0.1716', 'A station with this name is already there'],
  ])('is rejected with the name "%s" at %s', async (name, coordinatesText, expectedMessage) => {
    await openStationForm();

    await submitStation(name, coordinatesText);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('takes the position of the device after permission is granted', async () => {
    device.location.position = NEAR_MADINA;
    await openStationForm();

    await pressButton('Allow location');
    await pressButton('Use my location');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('5.6785, -0.1716');
  });

  it('takes the position at the time of the press', async () => {
    await openStationForm(undefined, NEAR_MADINA);
    device.location.position = { lat: 5.8, lng: -0.12 };

    await pressButton('Use my location');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('5.8, -0.12');
  });

  it('takes no device position outside Ghana', async () => {
    await openStationForm(undefined, { lat: 51.5, lng: -0.12 });

    await pressButton('Use my location');

    expect(screen.getByText('Could not find you in Ghana')).toBeVisible();
  });

  it('keeps its values when saved offline', async () => {
    await openStationForm();
    await setOnline(false);

    await submitStation('Oyibi', '5.8, -0.12');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oyibi');
  });
});

describe('deleting a station in use', () => {
  it.each([
    ['sofoline', /^Kejetia to Sofoline/],
    ['rail-adomi', /^Tema – Adomi/],
  ])('names what uses %s', async (stationId, expectedName) => {
    await openStationForm(api.state.stations.find(({ id }) => id === stationId));

    await pressButton('Delete station');

    expect(getButton(expectedName)).toBeVisible();
  });

  it('names a route that was added after the form opened', async () => {
    api.state.stations.push({ ...OYIBI });
    await openStationForm(OYIBI);
    api.state.routes.find(({ id }) => id === 'madina_circle').viaStationIds = ['oyibi'];

    await pressButton('Delete station');
    await pressButton('Delete');

    expect(getButton('Madina to Circle, Via Oyibi')).toBeVisible();
  });
});
