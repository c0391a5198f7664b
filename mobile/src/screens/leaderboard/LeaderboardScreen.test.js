import { screen } from '@testing-library/react-native';
import {
  api,
  openScreen,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

/** Creates Rider1, Rider2 and so on, with `scores` as their points in both periods. */
function createRankedUsers(scores) {
  return scores.map((points) => api.createUser({ points, weeklyPoints: points }));
}

async function openLeaderboard(user) {
  await renderApp({ user });
  await openScreen('Leaderboard');
}

it('gives equal points one rank on the podium', async () => {
  createRankedUsers([30, 30, 20]);

  await openLeaderboard();

  expect(screen.getAllByLabelText(/, 1st, 30 points$/)).toHaveLength(2);
  expect(screen.getByLabelText('Rider3, 3rd, 20 points')).toBeVisible();
});

it('continues a tie below the podium', async () => {
  createRankedUsers([40, 30, 20, 20]);

  await openLeaderboard();

  expect(screen.getByLabelText('Rider4, Passenger, 3rd, 20 points')).toBeVisible();
});

it('leaves two podium slots open for one rider', async () => {
  createRankedUsers([10]);

  await openLeaderboard();

  expect(screen.getAllByText('Still open', { includeHiddenElements: true })).toHaveLength(2);
});

it('switches to all time', async () => {
  api.createUser({ points: 900, weeklyPoints: 0 });
  await openLeaderboard();

  await openTab('All time');

  expect(screen.getByLabelText('Rider1, 1st, 900 points')).toBeVisible();
});

it('shows the own rank outside the top 50', async () => {
  const users = createRankedUsers([...Array(51).fill(20), 10]);

  await openLeaderboard(users.at(-1));

  expect(screen.getByLabelText('Rider52 (you), Passenger, 52nd, 10 points')).toBeVisible();
});

it('shows a user with 0 points as unranked', async () => {
  createRankedUsers([10]);

  await openLeaderboard(api.createUser());

  expect(screen.getByText('You are not ranked yet')).toBeVisible();
});

it("shows a guest's rank after sign-in", async () => {
  const [user] = createRankedUsers([10]);
  await openLeaderboard();

  await pressButton('Sign in to get a rank');
  await signInWithEmail(user.email);

  expect(screen.getByText('Rider1 (you)')).toBeVisible();
});

it('dates the ranks while offline', async () => {
  createRankedUsers([10]);
  await openLeaderboard();

  await setOnline(false);

  expect(screen.getByText('Rider1')).toBeVisible();
  expect(screen.getByText('Offline · Last updated 06:42')).toBeVisible();
});

it("needs a connection on Monday when only last week's ranks are cached", async () => {
  createRankedUsers([10]);
  await openLeaderboard();
  await setOnline(false);

  await restartApp(() => jest.setSystemTime(Date.parse('2027-01-18T00:00:00Z')));
  await openScreen('Leaderboard');

  expect(screen.getByText('Needs connection')).toBeVisible();
});
