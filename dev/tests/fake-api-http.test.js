import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { createSignedInClient } from './fake-api-client.js';

const FARE_REPORT = { routeId: 'madina_circle', amount: 6, vehicle: 'trotro' };

let api;
let user;
let client;

beforeEach(() => {
  ({ api, user, client } = createSignedInClient({ points: 95 }));
});

describe('resources', () => {
  it('returns the median of the arranged fare reports', async () => {
    for (const amount of [5, 6, 7]) api.addFareReport({ ...FARE_REPORT, amount });

    const { data } = await client.get('/routes/madina_circle');

    expect(data.route).toMatchObject({ currentFare: 6, reportCount: 3 });
  });

  it('awards 0 points for an outlier', async () => {
    api.addFareReport(FARE_REPORT);

    const { data } = await client.post('/fare-reports', { ...FARE_REPORT, amount: 25 });

    expect(data.award).toEqual({ points: 0, reason: 'outlier' });
  });

  it('adds the award to the arranged points', async () => {
    const { data } = await client.post('/fare-reports', FARE_REPORT);

    expect(data.user).toMatchObject({ points: 105, level: 'regular' });
  });

  it('removes the points of a deleted report', async () => {
    const report = api.addFareReport({ ...FARE_REPORT, user });

    await client.delete(`/fare-reports/${report.id}`);

    expect(user.points).toBe(95);
  });

  it('hides a post at its third flag', async () => {
    const post = api.addPost({ text: 'Spam' });
    api.addFlag(post);
    api.addFlag(post);

    await client.post(`/posts/${post.id}/flag`);

    expect((await client.get('/posts')).data.posts).toEqual([]);
  });

  it('continues the feed from nextCursor', async () => {
    for (let index = 0; index < 22; index += 1) api.addPost({ text: `Post ${index}` });
    const { nextCursor } = (await client.get('/posts')).data;

    const { data } = await client.get('/posts', { params: { cursor: nextCursor } });

    expect(data).toMatchObject({
      posts: [{ text: 'Post 1' }, { text: 'Post 0' }],
      nextCursor: null,
    });
  });

  it('returns 401 after sign-out', async () => {
    await client.post('/auth/sign-out');

    await expect(client.get('/me')).rejects.toMatchObject({ response: { status: 401 } });
  });

  it('returns 403 for an admin operation when role is commuter', async () => {
    await expect(client.get('/admin/review')).rejects.toMatchObject({ response: { status: 403 } });
  });
});

describe('httpAdapter', () => {
  it('rejects with an AxiosError', async () => {
    await expect(client.get('/routes/missing')).rejects.toBeInstanceOf(AxiosError);
  });

  it('logs each request', async () => {
    await client.post('/fare-reports', FARE_REPORT);

    expect(api.requests).toMatchObject([
      { method: 'POST', path: '/fare-reports', body: FARE_REPORT },
    ]);
  });

  it('records a reply that breaks the contract', async () => {
    user.role = 'driver';

    await Promise.allSettled([client.get('/me')]);

    expect(api.internalErrors[0].message).toContain('does not match openapi.yaml');
  });
});

describe('faults', () => {
  it.each([
    ['network', 'ERR_NETWORK'],
    ['timeout', 'ECONNABORTED'],
  ])('rejects a request during a %s failure with %s', async (failure, code) => {
    api.setTransportFailure(failure);

    await expect(client.get('/health')).rejects.toMatchObject({ code });
  });

  it('fails only the next matching request', async () => {
    api.failNextRequest('GET /routes/{id}', { status: 503, code: 'database_unavailable' });

    const responses = await Promise.all(
      ['/queues', '/routes/circle_osu', '/routes/circle_osu'].map((url) =>
        client.get(url, { validateStatus: null }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 503, 200]);
  });

  it('treats a retry after a dropped reply as a repeated request', async () => {
    const body = { ...FARE_REPORT, id: randomUUID() };
    api.dropNextReply('POST /fare-reports');
    await expect(client.post('/fare-reports', body)).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });

    const response = await client.post('/fare-reports', body);

    expect(response).toMatchObject({ status: 200, data: { user: { points: 105 } } });
  });

  it('leaves a stalled request pending while a later one completes', async () => {
    api.stallNextRequest('GET /queues');

    const firstResponse = await Promise.race([client.get('/queues'), client.get('/health')]);

    expect(firstResponse.config.url).toBe('/health');
  });
});
