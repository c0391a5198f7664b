import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import axios from 'axios';
import {
  advanceTime,
  api,
  API_URL,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  setForeground,
  setOnline,
  signInWithEmail,
  triggerEvent,
} from '../../../tests/support';
import { lightColors } from '../../styles/theme/colors';

const ROW_LABEL = /^07:20 to Takoradi from Kojokrom/;

/** Opens Trains at `time` on a Wednesday in Accra, unless `date` is another day. */
async function openTrains({ time = '07:18:30', date = '2027-01-13' } = {}) {
  jest.setSystemTime(Date.parse(`${date}T${time}Z`));
  await renderApp();
  await openTab('Trains');
}

function getRow() {
  return screen.getByLabelText(ROW_LABEL, { includeHiddenElements: true });
}

describe('90 seconds before a departure', () => {
  beforeEach(() => openTrains());

  it('counts down each second', async () => {
    expect(getRow()).toHaveTextContent(/01:30min : sec/);

    await advanceTime(SECOND_MS);

    expect(getRow()).toHaveTextContent(/01:29/);
  });

  it('does not render the row again when its countdown ticks', async () => {
    const previousProps = getRow().props;

    await advanceTime(SECOND_MS);

    expect(getRow().props).toBe(previousProps);
  });

  it.each([
    ['on another tab', () => openTab('Fares')],
    ['in the background', () => setForeground(false)],
  ])('stops the countdown %s', async (_situation, hideScreen) => {
    await hideScreen();

    await advanceTime(10 * SECOND_MS);

    expect(getRow()).toHaveTextContent(/01:30/);
  });

  it('moves the header to the following train at the departure time', async () => {
    expect(screen.getByText('Next train · 07:20')).toBeVisible();

    await advanceTime(90 * SECOND_MS);

    expect(screen.getByText('Next train · 08:00')).toBeVisible();
  });

  it('greys the row at the departure time', async () => {
    await advanceTime(90 * SECOND_MS);

    expect(within(getRow()).getByText('Takoradi')).toHaveStyle({
      color: lightColors.textSecondary,
    });
  });

  it('sends the delay flag of a guest after sign-in', async () => {
    await pressButton(ROW_LABEL);
    await signInWithEmail();

    await pressButton('Mark as delayed');

    expect(getRow()).toHaveTextContent(/Delayed/);
  });

  it('shows the delay flag of another user', async () => {
    const { id } = api.state.departures.find(({ departTime }) => departTime === '07:20');
    const headers = { Authorization: `Bearer ${api.createUser().token}` };
    const otherClient = axios.create({ baseURL: API_URL, adapter: api.httpAdapter, headers });

    await triggerEvent(() => otherClient.post(`/departures/${id}/delay`));

    expect(getRow()).toHaveTextContent(/Delayed/);
  });
});

it('drops a row 5 minutes after its departure', async () => {
  await openTrains({ time: '07:24:59' });
  expect(getRow()).toHaveTextContent(/Departed/);

  await advanceTime(SECOND_MS);

  expect(screen.queryByLabelText(ROW_LABEL)).toBeNull();
});

it('offers the delay flag from 1 hour before a departure', async () => {
  await openTrains({ time: '06:19:00' });
  expect(queryButton(ROW_LABEL)).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(queryButton(ROW_LABEL)).toHaveTextContent(/Report delay/);
});

it("shows Monday's first train of a weekday-only line on Friday night", async () => {
  await openTrains({ date: '2027-01-15', time: '22:00:00' });

  expect(screen.getByLabelText(/^Monday 06:00 to Accra Central/)).toHaveTextContent(/Monday/);
});

it('shows the provenance of an unconfirmed line', async () => {
  await openTrains();

  expect(screen.getByText('Unconfirmed')).toBeVisible();
  expect(screen.getByText(/^Source: Press reports/)).toBeVisible();
  expect(screen.getByText('Times as of 9 Sep 2019')).toBeVisible();
});

it('shows the bundled timetable on a first launch offline', async () => {
  await setOnline(false);

  await openTrains();

  expect(getRow()).toHaveTextContent(/01:30/);
});

it('says when the timetable has no line', async () => {
  api.state.railLines.length = 0;

  await openTrains();

  expect(screen.getByText('No trains listed')).toBeVisible();
});
