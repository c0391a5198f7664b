import { createFareChange } from '@trofare/backend/services/admin/fare-change.service.js';
import { createFareReport } from '@trofare/backend/services/fare-report.service.js';
import { randomUUID } from 'node:crypto';
import { loadDemoData } from '../demo/index.js';
import { TEST_LOGINS } from '../demo/test-logins.js';
import { startDemoServer } from './demo-server.js';

// Just after the weekly reset, so that the back-dated reports fall in two weeks.
const START_TIMESTAMP = '2027-01-11T00:20:00Z';

let server;

async function readActivitySummary() {
  const rowCounts = {};
  for (const [name, model] of Object.entries(server.context.models)) {
    rowCounts[name] = await model.count();
  }
  return {
    rowCounts,
    ...(await server.getJson('/routes')),
    ...(await server.getJson('/leaderboard')),
  };
}

describe('a second load', () => {
  let commuter;
  let otherUser;
  let firstSummary;

  beforeAll(async () => {
    server = await startDemoServer(START_TIMESTAMP);
    commuter = await server.signInUser(TEST_LOGINS.commuter);
    otherUser = await server.signInUser('ama@trofare.test');
    await createFareReport(server.context, otherUser.id, {
      id: randomUUID(),
      routeId: 'madina_circle',
      amount: 10,
      vehicle: 'trotro',
      ageSeconds: 0,
    });
    await createFareChange(server.context, { percent: -5, effectiveDate: '2027-01-10' });
    firstSummary = await readActivitySummary();

    await loadDemoData(server.context);
  });

  afterAll(() => server.stopServer());

  it('gives the same data as the first', async () => {
    expect(await readActivitySummary()).toEqual(firstSummary);
  });

  it("keeps another account's report", async () => {
    const { reports } = await server.getJson('/me/reports?kind=fare', otherUser);

    expect(reports).toMatchObject([{ amount: 10 }]);
  });

  it("keeps an admin's fare change", async () => {
    expect((await server.getJson('/routes')).fareChange.percent).toBe(-5);
  });

  it('keeps the test login signed in', async () => {
    expect((await server.getJson('/me', commuter)).user.id).toBe(commuter.id);
  });

  it("leaves each user's points equal to their point events", async () => {
    const [mismatchedUsers] = await server.context.sequelize.query(
      `SELECT display_name FROM users
       WHERE points <> (SELECT coalesce(sum(points), 0) FROM point_events WHERE user_id = users.id)`,
    );

    expect(mismatchedUsers).toEqual([]);
  });
});
