import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  listRequests,
  openScreen,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

const WAIT_LABEL = 'Wait in minutes (optional)';

function openStation() {
  return openScreen('StationDetail', { stationId: 'adenta' });
}

async function openSheet(user) {
  await renderApp({ user });
  await openStation();
  await pressButton('Report queue');
}

async function sendLongQueue() {
  await pressControl('radio', 'Long');
  await pressButton('Send report');
}

describe('a new queue report', () => {
  beforeEach(() => openSheet(api.createUser()));

  it('earns 5 points', async () => {
    await sendLongQueue();

    expect(screen.getByText('You earned 5 points')).toBeVisible();
  });

  it('returns to an updated Station detail', async () => {
    await fillField(WAIT_LABEL, '25');

    await sendLongQueue();

    expect(screen.getByText('25 min wait')).toBeVisible();
  });

  it('requires a level', async () => {
    await pressButton('Send report');

    expect(screen.getByText('Choose how long the queue is')).toBeVisible();
  });

  it('rejects a wait over 180 minutes', async () => {
    await fillField(WAIT_LABEL, '181');

    await sendLongQueue();

    expect(screen.getByText('Enter whole minutes from 0 to 180')).toBeVisible();
  });
});

describe('a queue report made offline at 07:00', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-13T07:00:00Z'));
    await openSheet(api.createUser());
    await setOnline(false);
    await sendLongQueue();
  });

  it('is pending on Station detail', () => {
    expect(screen.getByText('Pending · sends when you are back online')).toBeVisible();
  });

  it('is pending on Queues', async () => {
    await pressButton('Back');
    await openTab('Queues');

    expect(screen.getByText('Your report is pending')).toBeVisible();
  });

  it('is not shown as current when it is delivered at 10:00', async () => {
    await restartApp(() => jest.setSystemTime(Date.parse('2027-01-13T10:00:00Z')));
    await openStation();

    await setOnline(true);

    expect(api.state.queueReports).toHaveLength(1);
    expect(screen.getByText('No recent report')).toBeVisible();
  });
});

it('opens for a guest after sign-in', async () => {
  await openSheet();

  await signInWithEmail();

  expect(screen.getByText('How is the queue?')).toBeVisible();
});

it('keeps a wait of 0 when only the level is edited', async () => {
  const user = api.createUser();
  const fields = { stationId: 'adenta', level: 'short', waitMin: 0 };
  const { id } = api.addQueueReport({ user, ...fields });
  await renderApp({ user });
  await openScreen('ReportQueue', { report: { id, ...fields } });

  await pressControl('radio', 'No queue');
  await pressButton('Save changes');

  expect(listRequests(`PATCH /queue-reports/${id}`)[0].body).toEqual({ level: 'none', waitMin: 0 });
});
