import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  getButton,
  listRequests,
  pressButton,
  pressControl,
  queryButton,
  START_TIME,
} from '../../../../tests/support';
import {
  appendStation,
  chooseStation,
  openAdminScreen,
  openRecord,
} from '../../../../tests/support/admin';

describe('a line', () => {
  beforeEach(() => openAdminScreen('AdminRailLines'));

  it('is created with the values of the form', async () => {
    await pressButton('Add a line');
    await fillField('Name', 'Kpong – Adomi');
    await appendStation('Kpong');
    await appendStation('Adomi');
    await fillField('Timetable source (optional)', 'Station notice');
    await fillField('Timetable date (optional)', '4/1/27');

    await pressButton('Save line');

    expect(listRequests('POST /admin/rail-lines')[0].body).toEqual({
      name: 'Kpong – Adomi',
      stationIds: ['rail-kpong', 'rail-adomi'],
      timetableSource: 'Station notice',
      timetableDate: '2027-01-04',
      isConfirmed: true,
    });
  });

  it('shows the error of each invalid field', async () => {
    await pressButton('Add a line');
    await fillField('Name', 'accra-tema');
    await fillField('Timetable date (optional)', '31/2/27');

    await pressButton('Save line');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Another line has this name',
      'Add at least 2 stations',
      'Enter the day, month and year, like 28/05/2026',
    ]);
  });

  it('keeps a station that a departure uses', async () => {
    await openRecord('Search lines', 'Tema – Adomi');
    await pressButton(/^Tema Harbour, 1 of/);
    await pressButton('Remove');

    await pressButton('Save line');

    expect(screen.getByText(/^A departure still uses Tema Harbour/)).toBeVisible();
  });

  it('is listed under its new name', async () => {
    await pressButton(/^Accra – Tema,/);
    await fillField('Name', 'Coastal line');
    api.stallNextRequest('GET /departures');

    await pressButton('Save line');

    expect(getButton('Coastal line, 9 stations, Unconfirmed')).toBeVisible();
  });

  it('leaves the list when deleted', async () => {
    await pressButton(/^Accra – Tema,/);

    await pressButton('Delete line');
    await pressButton('Delete');

    expect(screen.getByText('2 lines')).toBeVisible();
  });
});

it('finds a departure by a time without its leading zero', async () => {
  await openAdminScreen('AdminDepartures');

  await fillField('Search departures', '7.20');

  expect(getButton(/^07:20 to Takoradi/)).toBeVisible();
});

describe('a new departure', () => {
  beforeEach(async () => {
    await openAdminScreen('AdminDepartureForm', { params: {} });
    await pressButton('Line, Choose a line');
    await pressButton('Tema – Adomi');
    await pressButton('Leaves at, Choose a time');
    await pressButton('Save');
  });

  it('runs the whole line on the chosen days', async () => {
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save departure');

    expect(listRequests('POST /admin/departures')[0].body).toEqual({
      lineId: 'tema-adomi',
      fromStationId: 'rail-tema-harbour',
      toStationId: 'rail-adomi',
      departTime: '06:00',
      days: [0, 2, 3, 4, 5],
    });
  });

  it('is rejected as a duplicate', async () => {
    await chooseStation('To', 'Afienya');

    await pressButton('Save departure');

    expect(screen.getByText('This train is already in the timetable')).toBeVisible();
  });
});

describe('a delayed departure', () => {
  beforeEach(async () => {
    const departure = api.state.departures.find(
      ({ departTime, toStationId }) => departTime === '07:00' && toStationId === 'rail-afienya',
    );
    departure.delayedFlagAt = new Date(START_TIME);
    await openAdminScreen('AdminDepartures');
    await openRecord('Search departures', '07:00 to Afienya');
  });

  it('loses its badge when the flag is cleared', async () => {
    await pressButton('Clear');
    await pressButton('Back');

    expect(getButton('07:00 to Afienya, From Tema Harbour, Every day')).toBeVisible();
  });

  it('keeps its flag when its days change', async () => {
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save departure');

    expect(getButton('07:00 to Afienya, From Tema Harbour, Mon to Sat, Delayed')).toBeVisible();
  });

  it('leaves the list when deleted', async () => {
    await pressButton('Delete departure');
    await pressButton('Delete');

    expect(getButton('Add a departure')).toBeVisible();
    expect(queryButton(/^07:00 to Afienya/)).toBeNull();
  });
});
