import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import {
  advanceTime,
  api,
  device,
  fillField,
  getButton,
  listRequests,
  openScreen,
  pickStation,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../../tests/support';

const EXACT_POSITION = { lat: 5.678912, lng: -0.171234 };
const UNAVAILABLE = { status: 503, code: 'database_unavailable' };
const LONDON = { lat: 51.507, lng: -0.128 };

async function startTrafficReport() {
  await openScreen('Incidents');
  await pressButton('Report incident');
  await pressControl('radio', 'Traffic');
}

async function openSheetAt(position) {
  await renderApp({ user: api.createUser(), position });
  await startTrafficReport();
}

async function chooseStation(name) {
  await pressButton(/^Where is it/);
  await pickStation(name);
}

describe('with location', () => {
  beforeEach(() => openSheetAt(EXACT_POSITION));

  it('earns 8 points', async () => {
    await pressButton('Send report');

    expect(screen.getByText('You earned 8 points')).toBeVisible();
  });

  it('rounds the coordinates before it sends them', async () => {
    await pressButton('Send report');

    expect(listRequests('POST /incidents')[0].body).toMatchObject({ lat: 5.679, lng: -0.171 });
  });

  it('sends no coordinates with a chosen station', async () => {
    await chooseStation('Kasoa');

    await pressButton('Send report');

    expect(listRequests('POST /incidents')[0].body).not.toHaveProperty('lat');
  });

  it('shows an offline report as pending on Incidents', async () => {
    await setOnline(false);

    await pressButton('Send report');

    expect(screen.getByText('Pending · sends when you are back online')).toBeVisible();
  });
});

describe('a location changed after a failed attempt', () => {
  beforeEach(() => openSheetAt(EXACT_POSITION));

  it('is stored when the first attempt was refused', async () => {
    api.failNextRequest('POST /incidents', UNAVAILABLE);
    await pressButton('Send report');

    await chooseStation('Kasoa');
    await pressButton('Send report');

    expect(api.state.incidents).toMatchObject([{ stationId: 'kasoa' }]);
  });

  it('replaces the incident whose reply was lost', async () => {
    api.dropNextReply('POST /incidents');
    await pressButton('Send report');
    await setOnline(false);

    await chooseStation('Kasoa');
    await pressButton('Send report');
    await setOnline(true);

    expect(api.state.incidents).toMatchObject([{ stationId: 'kasoa' }]);
  });
});

describe('a location request that never answers', () => {
  beforeEach(async () => {
    await renderApp({ user: api.createUser(), position: EXACT_POSITION });
    await advanceTime(2 * MINUTE_MS);
    device.location.getPosition = () => new Promise(() => {});
    await startTrafficReport();
  });

  it('does not block a report at a chosen station', async () => {
    await chooseStation('Kasoa');

    await pressButton('Send report');

    expect(screen.getByText('At Kasoa')).toBeVisible();
  });

  it('does not fall back to an earlier position', async () => {
    await pressButton('Send report');

    expect(listRequests('POST /incidents')).toEqual([]);
  });

  it('times out after 8 seconds', async () => {
    await advanceTime(8 * SECOND_MS);

    expect(screen.getByText('We could not find your location in Ghana.')).toBeVisible();
  });
});

it('requires a station without the location permission', async () => {
  await openSheetAt(null);

  await pressButton('Send report');

  expect(screen.getByText('Choose the nearest station')).toBeVisible();
});

it('retries with a position that was allowed after the failed attempt', async () => {
  await openSheetAt(null);
  await chooseStation('Kasoa');
  api.failNextRequest('POST /incidents', UNAVAILABLE);
  await pressButton('Send report');
  device.location.position = EXACT_POSITION;
  await pressButton('Allow location');
  await pressButton('Use my location');

  await pressButton('Retry');

  expect(api.state.incidents).toMatchObject([{ stationId: null, lat: 5.679 }]);
});

it('asks for a station outside Ghana', async () => {
  await openSheetAt(LONDON);

  expect(getButton(/^Where is it/)).toHaveAccessibleName(/Choose a station/);
});

it('edits a note without asking for a location', async () => {
  const user = api.createUser();
  const fields = { type: 'traffic', stationId: 'kasoa', note: 'Slow' };
  const { id } = api.addIncident({ user, ...fields });
  await renderApp({ user });
  await openScreen('ReportIncident', { report: { id, ...fields } });

  await fillField('Add a note (optional)', 'Not moving');
  await pressButton('Save changes');

  expect(api.state.incidents).toMatchObject([{ ...fields, note: 'Not moving' }]);
});
