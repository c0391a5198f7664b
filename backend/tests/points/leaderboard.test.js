import {
  clock,
  createItem,
  createTestUser,
  getBody,
  GUEST,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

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

  it('compresses the reply', async () => {
    const response = await sendRequest(GUEST, 'GET', '/leaderboard?period=all');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('gives the rank of a caller below them', async () => {
    const user = await createTestUser({ points: 5 });

    expect((await getLeaderboard('all', user)).ownEntry.rank).toBe(52);
  });
});

describe.each(['all', 'week'])("the caller's rank for period %s", (period) => {
  let caller;
  beforeEach(async () => {
    ({ user: caller } = await createItem('queue'));
  });

  async function getOwnRank() {
    return (await getLeaderboard(period, caller)).ownEntry.rank;
  }

  it('is shared with a user who has equal points', async () => {
    await createItem('queue');

    expect(await getOwnRank()).toBe(1);
  });

  it('counts a user who has scored twice once', async () => {
    const { user } = await createItem('fare');
    await createItem('incident', {}, user);

    expect(await getOwnRank()).toBe(2);
  });

  it('counts each of several users who score concurrently', async () => {
    const kinds = Array(5).fill(['fare', 'incident']).flat();
    await Promise.all(kinds.map((kind) => createItem(kind)));

    expect(await getOwnRank()).toBe(11);
  });

  it('rises when a higher user deletes their report', async () => {
    const { user, url } = await createItem('fare');
    await sendRequest(user, 'DELETE', url).expect(204);

    expect(await getOwnRank()).toBe(1);
  });

  it('rises when a higher user deletes their account', async () => {
    const { user } = await createItem('fare');
    await sendRequest(user, 'DELETE', '/me').expect(204);

    expect(await getOwnRank()).toBe(1);
  });
});

it("leaves last week's scores out of the caller's weekly rank", async () => {
  await createItem('fare');
  clock.setTime('2027-03-15T00:00:00Z');
  const { user } = await createItem('queue');

  expect((await getLeaderboard('week', user)).ownEntry.rank).toBe(1);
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
