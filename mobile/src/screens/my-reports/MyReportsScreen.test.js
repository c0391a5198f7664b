import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  getButton,
  listRequests,
  openRouteDetail,
  openScreen,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  reportFare,
  ROUTE_ID,
  setOnline,
  triggerEvent,
} from '../../../tests/support';

const FARE_ROW = /^GHS 6.00 by trotro, Madina to Circle/;

let user;

beforeEach(() => {
  user = api.createUser({ points: 95 });
});

function addOwnFare(fields) {
  return api.addFareReport({ user, routeId: ROUTE_ID, amount: 6, ...fields });
}

async function openMyReports() {
  await renderApp({ user });
  await openScreen('MyReports');
}

async function deleteReport(rowName) {
  await pressButton(rowName);
  await pressButton('Delete report');
  await pressButton('Delete');
}

async function openEditor(rowName) {
  await pressButton(rowName);
  await pressButton('Edit report');
}

describe('the list', () => {
  it("omits another user's report", async () => {
    api.addFareReport({ routeId: ROUTE_ID, amount: 6 });

    await openMyReports();

    expect(screen.getByText('No fares reported yet')).toBeVisible();
  });

  it('marks an outlier as not counted', async () => {
    api.addFareReport({ routeId: ROUTE_ID, amount: 6 });
    addOwnFare({ amount: 25 });

    await openMyReports();

    expect(getButton(/^GHS 25.00.*Not counted yet/)).toBeVisible();
  });

  it('marks a hidden report', async () => {
    addOwnFare().status = 'hidden';

    await openMyReports();

    expect(getButton(/^GHS 6.00.*Hidden by a moderator/)).toBeVisible();
  });

  it('shows an unsent report as pending', async () => {
    await renderApp({ user });
    await openRouteDetail();
    await setOnline(false);
    await reportFare('7');

    await openScreen('MyReports');

    expect(screen.getByText('You paid GHS 7.00')).toBeVisible();
  });

  it('loads the next page at its end', async () => {
    for (let index = 0; index < 21; index += 1) {
      api.addQueueReport({ user, stationId: 'madina', level: 'short' });
    }
    await openMyReports();
    await openTab('Queues');

    await triggerEvent(() => fireEvent(screen.getByTestId('report-list'), 'endReached'));

    expect(listRequests('GET /me/reports').at(-1).query.cursor).toBeDefined();
    expect(screen.getByText('No older reports')).toBeVisible();
  });

  it('asks for sign-in after the session expires', async () => {
    await openMyReports();
    api.state.sessions.length = 0;

    await openTab('Queues');
    await pressButton('Back');

    expect(screen.getByText('Sign in to see your reports')).toBeVisible();
  });
});

describe('an edit', () => {
  it('changes a fare', async () => {
    addOwnFare();
    await openMyReports();

    await openEditor(FARE_ROW);
    await fillField('Amount paid in GHS', '6.50');
    await pressButton('Save changes');

    expect(getButton(/^GHS 6.50/)).toBeVisible();
  });

  it("changes an incident's type", async () => {
    api.addIncident({ user, type: 'traffic', stationId: 'madina' });
    await openMyReports();
    await openTab('Incidents');

    await openEditor(/^Traffic, At Madina/);
    await pressControl('radio', 'Accident');
    await pressButton('Save changes');

    expect(getButton(/^Accident, At Madina.*Active/)).toBeVisible();
  });

  describe('of a 50-minute-old queue report', () => {
    beforeEach(async () => {
      api.addQueueReport({ user, stationId: 'madina', level: 'short', ageSeconds: 50 * 60 });
      await openMyReports();
      await openTab('Queues');
      await openEditor(/^Short queue/);
      await pressControl('radio', 'Long');
      await pressButton('Save changes');
    });

    it('changes its level', () => {
      expect(getButton(/^Long queue.*Madina, 05:52/)).toBeVisible();
    });

    it('leaves the station at "No recent report"', async () => {
      await openScreen('StationDetail', { stationId: 'madina' });

      expect(screen.getByText('No recent report')).toBeVisible();
    });
  });
});

describe('deleting the report that reached Regular', () => {
  beforeEach(() => {
    addOwnFare();
    return openMyReports();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    await pressButton(FARE_ROW);
    await pressButton('Delete report');
    await pressButton('Cancel');

    expect(api.state.fareReports).toHaveLength(1);
  });

  it('removes it from the list', async () => {
    await deleteReport(FARE_ROW);

    expect(screen.getByText('No fares reported yet')).toBeVisible();
  });

  it('returns the user to Passenger', async () => {
    await deleteReport(FARE_ROW);

    await pressButton('Back');
    await openTab('Me');

    expect(screen.getByLabelText(/^95 points/)).toBeVisible();
    expect(screen.getByLabelText('Level: Passenger')).toBeVisible();
  });

  it('succeeds when repeated after a lost reply', async () => {
    api.dropNextReply('DELETE /fare-reports/{id}');
    await deleteReport(FARE_ROW);
    await setOnline(true);

    await pressButton('Retry');

    expect(screen.getByText('Your report is deleted')).toBeVisible();
    expect(user.points).toBe(95);
  });

  it('leaves the cooldown in force', async () => {
    await deleteReport(FARE_ROW);

    await openRouteDetail();
    await reportFare('6');

    expect(screen.getByText('Report sent · 0 points')).toBeVisible();
  });
});
