import { screen } from '@testing-library/react-native';
import {
  api,
  device,
  getButton,
  listRequests,
  openRouteDetail,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  reportFare,
  restartApp,
  ROUTE_ID,
  searchTrip,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

let user;

beforeEach(() => {
  user = api.createUser({ displayName: 'SwiftOkra', savedRouteId: ROUTE_ID });
  api.addFareReport({ user, routeId: ROUTE_ID, amount: 6 });
  api.state.blocks.push({
    id: crypto.randomUUID(),
    userId: user.id,
    authorId: api.createUser({ displayName: 'LoudHorn' }).id,
    createdAt: new Date(),
  });
  return renderApp({ user });
});

/** Leaves the app offline on the tabs, with one fare report in the outbox. */
async function addUnsentReport() {
  await openRouteDetail();
  await setOnline(false);
  await reportFare('7');
  await pressButton('Back');
}

/** Leaves the app online on the tabs, with one refused fare report in the outbox. */
async function addFailedReport() {
  await addUnsentReport();
  api.failNextRequest('POST /fare-reports', { status: 409, code: 'report_limit' });
  await setOnline(true);
}

async function pressSignOut() {
  await openTab('Me');
  await pressButton('Sign out');
}

async function openAccountRow(name) {
  await openTab('Me');
  await pressButton(/^Privacy and account/);
  await pressButton(name);
}

async function deleteAccount() {
  await openAccountRow(/^Delete account/);
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

function readStoredText() {
  return JSON.stringify([...device.storage.values, ...device.secureStorage.values]);
}

describe('sign-out', () => {
  it('revokes the session', async () => {
    await pressSignOut();

    expect(api.state.sessions.map(({ userId }) => userId)).not.toContain(user.id);
  });

  it("removes the user's data from the phone's storage", async () => {
    await pressSignOut();

    await restartApp();

    expect(readStoredText()).not.toContain(user.id);
  });

  it('warns first about an unsent write', async () => {
    await addFailedReport();

    await pressSignOut();

    expect(screen.getByText('Sign out before sending?')).toBeVisible();
    expect(listRequests('POST /auth/sign-out')).toEqual([]);
  });

  it('works offline after confirmation', async () => {
    await setOnline(false);

    await pressSignOut();
    await pressButton('Sign out on this phone');

    expect(getButton('Sign in')).toBeVisible();
  });
});

describe('the next account after sign-out', () => {
  async function switchAccount() {
    await pressSignOut();
    await pressButton('Sign in');
    await signInWithEmail();
  }

  it('sees no earlier profile', async () => {
    await switchAccount();

    expect(screen.queryByText('SwiftOkra')).toBeNull();
    expect(screen.getByLabelText(/^0 points/)).toBeVisible();
    expect(getButton('My commute, Choose the route you take most')).toBeVisible();
    expect(getButton('Leaderboard, Not ranked yet this week')).toBeVisible();
  });

  it('sees no earlier cached report', async () => {
    await openTab('Me');
    await pressButton(/^My reports/);
    await pressButton('Back');
    await switchAccount();
    await setOnline(false);

    await pressButton(/^My reports/);

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(queryButton(/^GHS 6.00/)).toBeNull();
  });

  it('sees no earlier trip on Fares', async () => {
    await searchTrip('Madina', 'Circle');
    await switchAccount();

    await openTab('Fares');

    expect(getButton('From which station?')).toBeVisible();
  });

  it('sees no earlier unsent write', async () => {
    await addFailedReport();
    await pressSignOut();
    await pressButton('Sign out anyway');

    await pressButton('Sign in');
    await signInWithEmail();

    expect(getButton('My reports, 0 reports')).toBeVisible();
    expect(queryButton(/^Not sent yet/)).toBeNull();
  });
});

it('opens the outbox from Me while a write is unsent', async () => {
  await addUnsentReport();
  await openTab('Me');

  await pressButton('Not sent yet, 1 saved on your phone');

  expect(screen.getByText('You paid GHS 7.00')).toBeVisible();
});

describe('unblocking', () => {
  it('removes the rider from the list', async () => {
    await openAccountRow(/^Blocked riders/);

    await pressButton('Unblock LoudHorn');

    expect(screen.getByText('Nobody is blocked')).toBeVisible();
  });

  it("returns the rider's posts to a cached feed", async () => {
    api.addPost({ user: api.state.users.at(-1), text: 'Cheap phones' });
    await openTab('Feed');
    await openAccountRow(/^Blocked riders/);

    await pressButton('Unblock LoudHorn');
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Feed');

    expect(screen.getByText('Cheap phones')).toBeVisible();
  });
});

describe('account deletion', () => {
  it('sends nothing when the confirmation is declined', async () => {
    await openAccountRow(/^Delete account/);

    await pressButton('Delete my account');
    await pressButton('Keep my account');

    expect(listRequests('DELETE /me')).toEqual([]);
  });

  it("returns to a guest's Me", async () => {
    await deleteAccount();

    expect(api.state.users).not.toContain(user);
    expect(screen.getByText('You are riding as a guest')).toBeVisible();
  });

  it("removes the user's outbox entries from the phone's storage", async () => {
    await addFailedReport();

    await deleteAccount();
    await restartApp();

    expect(readStoredText()).not.toContain(user.id);
  });

  it('keeps the outbox when the server fails', async () => {
    await addFailedReport();
    api.failNextRequest('DELETE /me', UNAVAILABLE);

    await deleteAccount();

    expect(getButton('Retry')).toBeVisible();
    expect(readStoredText()).toContain('trofare.outbox.');
  });
});
