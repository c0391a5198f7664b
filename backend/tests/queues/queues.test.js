import { HOUR_MS, MINUTE_MS } from '@trofare/common/time.js';
import {
  clock,
  createItem,
  createTestUser,
  describeError,
  getBody,
  moderateItem,
  postQueueReport,
  sendRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';

setUpTestServer();

const STATION_URL = '/stations/madina';

describe('current queue', () => {
  it("is each station's newest report", async () => {
    await createItem('queue', { stationId: 'madina', level: 'long' });
    await createItem('queue', { stationId: 'madina', level: 'none' });
    await createItem('queue', { stationId: 'circle', level: 'short', waitMin: 10 });

    expect((await getBody('/queues')).queues).toEqual([
      { stationId: 'circle', level: 'short', waitMin: 10, observedAt: START_TIME },
      { stationId: 'madina', level: 'none', waitMin: null, observedAt: START_TIME },
    ]);
  });

  it.each([
    [45 * MINUTE_MS, 1],
    [45 * MINUTE_MS + 1, 0],
  ])('after %i ms leaves %i queues in a cached list', async (ageMs, queueCount) => {
    await createItem('queue');
    await getBody('/queues');

    clock.advanceTime(ageMs);

    expect((await getBody('/queues')).queues).toHaveLength(queueCount);
  });

  it('expires in a cached station detail', async () => {
    await createItem('queue');
    await getBody(STATION_URL);

    clock.advanceTime(45 * MINUTE_MS + 1);

    expect((await getBody(STATION_URL)).queue).toBeNull();
  });

  it('is not a report that was delivered 3 hours late', async () => {
    await createItem('queue', { ageSeconds: 3 * 3600 });

    expect((await getBody('/queues')).queues).toEqual([]);
  });

  it('is not replaced by an earlier observation that arrives later', async () => {
    await createItem('queue', { level: 'short' });
    await createItem('queue', { level: 'long', ageSeconds: 60 });

    expect((await getBody(STATION_URL)).queue.level).toBe('short');
  });

  it('is not refreshed by an edit of a 50-minute-old report', async () => {
    const report = await createItem('queue');
    clock.advanceTime(50 * MINUTE_MS);

    await sendRequest(report.user, 'PATCH', report.url, { level: 'long' }).expect(200);

    expect((await getBody(STATION_URL)).queue).toBeNull();
  });

  it.each([
    ['deleted', (report) => sendRequest(report.user, 'DELETE', report.url)],
    ['hidden', (report) => moderateItem(report, 'hide')],
  ])(
    'falls back to the previous report when the newest is %s',
    async (_description, removeReport) => {
      await createItem('queue', { level: 'short' });
      const report = await createItem('queue', { level: 'long' });
      await getBody('/queues');

      await removeReport(report);

      expect((await getBody('/queues')).queues).toMatchObject([{ level: 'short' }]);
    },
  );
});

describe('queue history', () => {
  it('lists the reports of the last 3 hours', async () => {
    await createItem('queue', { level: 'long', ageSeconds: 1 });
    await createItem('queue', { level: 'short' });
    await getBody(STATION_URL);

    clock.advanceTime(3 * HOUR_MS);

    expect((await getBody(STATION_URL)).queueReports).toMatchObject([{ level: 'short' }]);
  });

  it('keeps the newest report of each quarter hour', async () => {
    await createItem('queue', { level: 'none', ageSeconds: 20 * 60 });
    await createItem('queue', { level: 'short', ageSeconds: 10 * 60 });
    await createItem('queue', { level: 'long', ageSeconds: 5 * 60 });

    expect((await getBody(STATION_URL)).queueHistory).toMatchObject([
      { level: 'long' },
      { level: 'none' },
    ]);
  });
});

describe('validation', () => {
  it.each([
    [0, 201],
    [180, 201],
    [-1, 400],
    [181, 400],
    [2.5, 400],
  ])('answers a waitMin of %d with %i', async (waitMin, status) => {
    expect((await postQueueReport(await createTestUser(), { waitMin })).status).toBe(status);
  });

  it('returns 404 for an unknown station', async () => {
    const response = await postQueueReport(await createTestUser(), { stationId: 'unknown' });

    expect(describeError(response)).toBe('404 station_not_found');
  });
});
