import { clock, createItem, createTestUser, getBody, setUpTestServer } from '../support/index.js';

setUpTestServer();

function createUsersWithPoints(pointTotals) {
  return Promise.all(pointTotals.map((points) => createTestUser({ points })));
}

function getLeaderboard(period, caller) {
  return getBody(`/leaderboard?period=${period}`, caller);
}

it('gives equal points the same rank', async () => {
  await createUsersWithPoints([20, 30, 10, 20]);

  expect((await getLeaderboard('all')).leaderboardEntries).toMatchObject([
    { rank: 1, points: 30 },
    { rank: 2, points: 20 },
    { rank: 2, points: 20 },
    { rank: 4, points: 10 },
  ]);
});

it('leaves a user with 0 points unranked', async () => {
  expect(await getLeaderboard('all', await createTestUser())).toEqual({
    leaderboardEntries: [],
    ownEntry: null,
  });
});

describe('with 51 ranked users', () => {
  beforeEach(() => createUsersWithPoints(Array(51).fill(100)));

  it('lists 50', async () => {
    expect((await getLeaderboard('all')).leaderboardEntries).toHaveLength(50);
  });

  it('gives the rank of a caller below them', async () => {
    const user = await createTestUser({ points: 5 });

    expect((await getLeaderboard('all', user)).ownEntry.rank).toBe(52);
  });
});

it('ranks the week by the points earned in it', async () => {
  await createItem('queue', {}, await createTestUser({ points: 5000 }));
  await createItem('fare');

  expect((await getLeaderboard('week')).leaderboardEntries).toMatchObject([
    { points: 10, level: 'passenger' },
    { points: 5, level: 'legend' },
  ]);
});

it('empties the week on Monday at 00:00', async () => {
  const { user } = await createItem('fare');
  await getLeaderboard('week', user);

  clock.setTime('2027-03-15T00:00:00Z');

  expect(await getLeaderboard('week', user)).toEqual({ leaderboardEntries: [], ownEntry: null });
});
