import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import {
  api,
  fillField,
  getButton,
  listRequests,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  ROUTE_ID,
  setOnline,
} from '../../../tests/support';

const NEXT_MONDAY = Date.parse('2027-01-18T00:00:00Z');

async function openMe(user) {
  await renderApp({ user });
  await openTab('Me');
}

async function saveNickname(text) {
  await pressButton('Change nickname');
  await fillField('Nickname', text);
  await pressButton('Save nickname');
}

describe('the summary', () => {
  it.each([
    [860, '860 points, +95 this week, 640 to Road Master'],
    [5000, '5000 points, +95 this week, Top level reached'],
  ])('shows the progress at %i points', async (points, expectedLabel) => {
    await openMe(api.createUser({ points, weeklyPoints: 95 }));

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('shows the weekly rank', async () => {
    api.createUser({ points: 20, weeklyPoints: 20 });

    await openMe(api.createUser({ points: 90, weeklyPoints: 10 }));

    expect(getButton('Leaderboard, You are 2nd this week')).toBeVisible();
  });

  it('resets the cached week on Monday at 00:00 while offline', async () => {
    await openMe(api.createUser({ points: 90, weeklyPoints: 10 }));
    await setOnline(false);

    await restartApp(() => jest.setSystemTime(NEXT_MONDAY));
    await openTab('Me');

    expect(screen.getByLabelText(/^90 points, 0 this week/)).toBeVisible();
  });

  it('counts reports of every kind', async () => {
    const user = api.createUser();
    api.addFareReport({ user, routeId: ROUTE_ID, amount: 6 });
    api.addQueueReport({ user, stationId: 'madina', level: 'long' });
    api.addIncident({ user, stationId: 'madina', type: 'traffic' });

    await openMe(user);

    expect(getButton('My reports, 3 reports')).toBeVisible();
  });

  it('shows the notification settings', async () => {
    await openMe(api.createUser({ morningTime: '05:45', spikeAlerts: false }));

    expect(getButton('Notifications, 05:45 and 16:30, queue alerts off')).toBeVisible();
  });

  it.each([
    ['admin', 1],
    ['commuter', 0],
  ])('gives role %s %i Admin rows', async (role, expectedCount) => {
    await openMe(api.createUser({ role }));

    expect(screen.queryAllByRole('button', { name: /^Admin/ })).toHaveLength(expectedCount);
  });

  it('keeps Sign out when the profile cannot load', async () => {
    await setOnline(false);

    await openMe(api.createUser());

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(getButton('Sign out')).toBeVisible();
  });
});

describe('the nickname', () => {
  it('shows on Me after saving', async () => {
    await openMe(api.createUser());

    await saveNickname(' EarlyKente ');

    expect(screen.getByRole('heading', { name: 'EarlyKente' })).toBeVisible();
  });

  it('replaces the old one in a cached leaderboard', async () => {
    await openMe(api.createUser({ points: 10, weeklyPoints: 10 }));
    await saveNickname('EarlyKente');

    await pressButton(/^Leaderboard/);

    expect(screen.getByText('EarlyKente (you)')).toBeVisible();
  });

  it.each([
    [' ab ', 'Use at least 3 characters'],
    ['a'.repeat(21), 'Use at most 20 characters'],
    ['boldcocoa', 'Another rider has that nickname'],
  ])('rejects "%s"', async (text, expectedMessage) => {
    api.createUser({ displayName: 'BoldCocoa' });
    await openMe(api.createUser());

    await saveNickname(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('the saved commute', () => {
  beforeEach(async () => {
    await openMe(api.createUser({ savedRouteId: ROUTE_ID }));
    await pressButton('My commute, Madina to Circle');
  });

  it('changes to a searched route', async () => {
    await pressButton('Change commute');
    await fillField('Station or route', 'madina lapaz');
    await pressButton('Madina to Lapaz');

    expect(getButton('My commute, Madina to Lapaz')).toBeVisible();
  });

  it('is removed after confirmation', async () => {
    await pressButton('Remove commute');
    await pressButton('Remove');

    expect(getButton('My commute, Choose the route you take most')).toBeVisible();
  });
});

describe('a guest', () => {
  beforeEach(() => openMe());

  it('sees what signing in gives', () => {
    expect(screen.getByText('Earn points')).toBeVisible();
    expect(getButton('Sign in')).toBeVisible();
    expect(queryButton('Sign out')).toBeNull();
  });

  it('downloads no leaderboard', () => {
    expect(listRequests('GET /leaderboard')).toEqual([]);
  });

  it.each([
    [/^Leaderboard/, 'First place is open'],
    [/^Community rules/, 'Report what is true'],
    [/^Privacy/, 'Your email address'],
    [/^About TroFare/, `Version ${version}`],
  ])('opens %s', async (buttonName, expectedText) => {
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
