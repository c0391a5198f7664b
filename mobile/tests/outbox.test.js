import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@trofare/common/time.js';
import {
  addFares,
  advanceTime,
  api,
  device,
  fillField,
  listRequests,
  openRouteDetail,
  openScreen,
  openTab,
  pressButton,
  renderApp,
  reportFare,
  restartApp,
  setForeground,
  setOnline,
  signInWithEmail,
  triggerEvent,
} from './support';

const OPERATION = 'POST /fare-reports';
const PENDING_TEXT = 'Pending · sends when you are back online';
const EMAIL = 'rider@trofare.test';

let user;

function listStoredAmounts() {
  return api.state.fareReports.map(({ amountPesewas }) => amountPesewas / 100);
}

beforeEach(async () => {
  user = api.createUser({ email: EMAIL });
  await renderApp({ user });
  await openRouteDetail();
});

describe('a report whose reply is lost', () => {
  beforeEach(async () => {
    api.dropNextReply(OPERATION);
    await reportFare('6');
    await advanceTime(2 * SECOND_MS);
  });

  it('is stored once after a retry', async () => {
    await pressButton('Retry');

    expect(listStoredAmounts()).toEqual([6]);
  });

  it('shows its 10 points after a retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('You earned 10 points')).toBeVisible();
  });

  it('is edited when the form changed before the retry', async () => {
    await fillField('Amount paid in GHS', '7');
    await pressButton('Send report');

    expect(listStoredAmounts()).toEqual([7]);
  });
});

describe('after the app is killed', () => {
  it('sends a report that was in flight', async () => {
    api.stallNextRequest(OPERATION);
    await reportFare('6');

    await restartApp();

    expect(listStoredAmounts()).toEqual([6]);
  });

  it('does not duplicate a report that was accepted before the outbox was updated', async () => {
    jest.spyOn(device.storage, 'removeItem').mockReturnValueOnce(new Promise(() => {}));
    await reportFare('6');

    await restartApp();

    expect(listRequests(OPERATION)).toHaveLength(2);
    expect(listStoredAmounts()).toEqual([6]);
  });
});

it('queues the next report after a request times out', async () => {
  api.setTransportFailure('timeout');
  await reportFare('6');

  await pressButton('Retry');

  expect(screen.getByText(PENDING_TEXT)).toBeVisible();
});

it('keeps the form when the phone cannot store the report', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await reportFare('6');

  expect(screen.getByLabelText('Amount paid in GHS')).toHaveDisplayValue('6');
});

describe('a post made offline, after two offline restarts', () => {
  beforeEach(async () => {
    await setOnline(false);
    await openScreen('Compose');
    await fillField('Your post', 'Cars are loading fast');
    await pressButton('Post');
    await restartApp();
    await restartApp();
  });

  it('is still pending', async () => {
    await openTab('Feed');

    expect(screen.getByText(PENDING_TEXT)).toBeVisible();
  });

  it('is sent once on reconnect', async () => {
    await setOnline(true);

    expect(listRequests('POST /posts')).toHaveLength(1);
  });
});

describe('a report made offline', () => {
  beforeEach(async () => {
    await setOnline(false);
    await reportFare('6');
  });

  it('shows as pending', () => {
    expect(screen.getByText(PENDING_TEXT)).toBeVisible();
  });

  it('shows no points before it is sent', () => {
    expect(screen.queryByText(/You earned/)).toBeNull();
  });

  it('shows its points once it is sent', async () => {
    await setOnline(true);

    expect(screen.getByText('You earned 10 points')).toBeVisible();
  });

  it('is sent before a later report', async () => {
    await reportFare('7');

    await restartApp(() => setOnline(true));

    expect(listRequests(OPERATION).map(({ body }) => body.amount)).toEqual([6, 7]);
  });

  it('is sent on return to the foreground', async () => {
    await setForeground(false);
    await setOnline(true);

    await setForeground(true);

    expect(listStoredAmounts()).toEqual([6]);
  });

  it.each([
    [3 * HOUR_MS, 3 * 3600],
    [-HOUR_MS, 0],
    [400 * DAY_MS, 365 * 24 * 3600],
  ])('after %i ms carries ageSeconds %i', async (elapsedMs, expectedAgeSeconds) => {
    jest.setSystemTime(Date.now() + elapsedMs);

    await setOnline(true);

    expect(listRequests(OPERATION)[0].body.ageSeconds).toBe(expectedAgeSeconds);
  });

  it('is retried after a server failure', async () => {
    api.failNextRequest(OPERATION, { status: 503, code: 'database_unavailable' });
    await setOnline(true);

    await advanceTime(SECOND_MS);

    expect(listStoredAmounts()).toEqual([6]);
  });

  it('is never sent once discarded', async () => {
    await pressButton('Discard: You paid GHS 6.00');
    await pressButton('Discard');

    await restartApp(() => setOnline(true));

    expect(listRequests(OPERATION)).toEqual([]);
  });

  it('survives an unreadable cache', async () => {
    // The persister reports the unreadable cache to the console.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await restartApp(() => {
      device.storage.values.set('trofare.cache', '{"truncated');
      return setOnline(true);
    });

    expect(listStoredAmounts()).toEqual([6]);
  });

  describe('that is discarded while its request is in flight', () => {
    let resumeRequest;

    beforeEach(async () => {
      resumeRequest = api.stallNextRequest(OPERATION);
      await setOnline(true);
      await pressButton('Discard: You paid GHS 6.00');
      await pressButton('Discard');
    });

    it('is deleted when the server accepts it', async () => {
      await triggerEvent(resumeRequest);

      expect(listStoredAmounts()).toEqual([]);
    });

    it('does not return when the server refuses it', async () => {
      addFares([6, 6, 6, 6, 6], { user });

      await triggerEvent(resumeRequest);

      expect(screen.queryByText(/^Not sent/)).toBeNull();
    });
  });

  describe('whose route was deleted', () => {
    beforeEach(async () => {
      await reportFare('7');
      api.failNextRequest(OPERATION, { status: 404, code: 'route_not_found' });
      await setOnline(true);
    });

    it('shows as failed with the reason', () => {
      expect(screen.getByText('Not sent · This route was removed')).toBeVisible();
    });

    it('does not block the next report', () => {
      expect(listStoredAmounts()).toEqual([7]);
    });
  });

  describe('whose session has expired', () => {
    beforeEach(async () => {
      api.state.sessions.length = 0;
      await setOnline(true);
    });

    it('is sent after the same user signs in', async () => {
      await signInWithEmail(EMAIL);

      expect(api.state.fareReports).toMatchObject([{ userId: user.id }]);
    });

    it('is not sent as another user', async () => {
      await signInWithEmail('other@trofare.test');
      await advanceTime(MINUTE_MS);

      expect(listStoredAmounts()).toEqual([]);
    });
  });
});
