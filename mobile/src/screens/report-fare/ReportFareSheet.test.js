import { screen } from '@testing-library/react-native';
import {
  addFares,
  api,
  device,
  fillField,
  listRequests,
  openRouteDetail,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  reportFare,
  signInWithEmail,
} from '../../../tests/support';

const AMOUNT_LABEL = 'Amount paid in GHS';
const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

async function openRouteAsUser() {
  addFares([5, 6, 7]);
  await renderApp({ user: api.createUser() });
  await openRouteDetail();
}

describe('a fare report', () => {
  beforeEach(() => openRouteAsUser());

  it('shows the points that it earned', async () => {
    await reportFare('6');

    expect(screen.getByText('You earned 10 points')).toBeVisible();
  });

  it('plays the success haptic', async () => {
    await reportFare('6');

    expect(device.calls).toContainEqual({ name: 'playSuccess' });
  });

  it('returns to an updated Route detail', async () => {
    await reportFare('6');

    expect(screen.getByText('4 reports · just now')).toBeVisible();
  });

  it('explains the 0 points of an outlier', async () => {
    await reportFare('25');

    expect(screen.getByRole('alert')).toHaveTextContent(/0 points.*far from the usual fare/);
  });

  it('sends the values of the form', async () => {
    await pressButton('Report fare');
    await fillField(AMOUNT_LABEL, ' ₵6,50 ');
    await pressControl('radio', 'Bus');
    await fillField('Add a note (optional)', ' Rain fare ');
    await pressButton('Send report');

    expect(listRequests('POST /fare-reports')[0].body).toMatchObject({
      amount: 6.5,
      vehicle: 'bus',
      note: 'Rain fare',
    });
  });

  it('starts with no amount', async () => {
    await pressButton('Report fare');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('');
  });

  it('takes a suggested amount', async () => {
    await pressButton('Report fare');
    await pressControl('radio', '6.50');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('6.50');
  });

  it.each([
    ['', 'Enter what you paid'],
    ['1e2', 'Enter the fare in figures, like 6.50'],
    ['6.505', 'Use at most 2 figures after the point, like 6.50'],
    ['200.01', 'Enter a fare between GHS 0.50 and 200.00'],
  ])('rejects the amount "%s"', async (amountText, expectedMessage) => {
    await reportFare(amountText);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('keeps the form filled when the server fails', async () => {
    api.failNextRequest('POST /fare-reports', UNAVAILABLE);

    await reportFare('6.5');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('6.5');
  });

  it('retries with the same id', async () => {
    api.failNextRequest('POST /fare-reports', UNAVAILABLE);
    await reportFare('6.5');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = listRequests('POST /fare-reports');
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  it('offers no retry for a refusal', async () => {
    api.failNextRequest('POST /fare-reports', { status: 409, code: 'report_limit' });

    await reportFare('6.5');

    expect(screen.getByText('That is enough for today')).toBeVisible();
    expect(queryButton('Retry')).toBeNull();
  });

  it('keeps the form through the sign-in that a 401 opens', async () => {
    api.state.sessions.length = 0;
    await reportFare('6.5');

    await signInWithEmail();

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('6.5');
  });

  it('asks before it discards a typed amount', async () => {
    await pressButton('Report fare');
    await fillField(AMOUNT_LABEL, '6');

    await pressButton('Close');

    expect(screen.getByText('Discard this?')).toBeVisible();
  });
});

it('opens for a guest after sign-in', async () => {
  await renderApp();
  await openRouteDetail();
  await pressButton('Report fare');

  await signInWithEmail();

  expect(screen.getByText('How much did you pay?')).toBeVisible();
});
