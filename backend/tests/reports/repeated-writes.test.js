import { HOUR_MS } from '@trofare/common/time.js';
import { randomUUID } from 'node:crypto';
import {
  clock,
  createItem,
  createTestUser,
  describeError,
  ITEM_KINDS,
  postFareReport,
  postQueueReport,
  ROUTE_ID,
  sendAdminRequest,
  setUpTestServer,
  START_TIME,
} from '../support/index.js';

setUpTestServer();

describe.each(Object.entries(ITEM_KINDS))('a repeated %s id', (kind, { postItem }) => {
  it('returns 200 with the first result', async () => {
    const user = await createTestUser();
    const id = randomUUID();
    const firstResponse = await postItem(user, { id });
    clock.advanceTime(HOUR_MS);

    const response = await postItem(user, { id, ageSeconds: 3600 }).expect(200);

    expect(response.body).toEqual(firstResponse.body);
  });

  it('creates one item when the requests are simultaneous', async () => {
    const user = await createTestUser();
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postItem(user, { id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  });

  it('is recognized in upper case', async () => {
    const { user, id } = await createItem(kind);

    expect((await postItem(user, { id: id.toUpperCase() })).status).toBe(200);
  });

  it('is rejected from another user', async () => {
    const { id } = await createItem(kind);

    expect(describeError(await postItem(await createTestUser(), { id }))).toBe('409 conflict');
  });

  it('does not recreate an item that an admin deleted', async () => {
    const { user, id } = await createItem(kind);
    await sendAdminRequest('DELETE', `/admin/review/${kind}/${id}`);

    expect((await postItem(user, { id })).status).toBe(409);
  });
});

it('keeps the first amount when a repeat has another', async () => {
  const { user, id } = await createItem('fare', { amount: 6 });

  expect((await postFareReport(user, { id, amount: 7 })).body.fareReport.amount).toBe(6);
});

it('rejects the id of another kind of report', async () => {
  const { user, id } = await createItem('fare');

  expect(describeError(await postQueueReport(user, { id }))).toBe('409 conflict');
});

it('subtracts ageSeconds from the time of receipt', async () => {
  expect(await createItem('fare', { ageSeconds: 90.5 })).toMatchObject({
    observedAt: '2027-03-10T07:58:29.500Z',
    createdAt: START_TIME,
  });
});

it('dates a post at its publication', async () => {
  expect((await createItem('post', { ageSeconds: 3600 })).createdAt).toBe(START_TIME);
});

describe('after the route is deleted', () => {
  async function deleteRoute() {
    await sendAdminRequest('DELETE', `/admin/routes/${ROUTE_ID}`);
  }

  it('rejects a new report', async () => {
    await deleteRoute();

    expect(describeError(await postFareReport(await createTestUser()))).toBe('404 route_not_found');
  });

  it('acknowledges a repeat of a stored report', async () => {
    const { user, id } = await createItem('fare');
    await deleteRoute();

    expect((await postFareReport(user, { id })).status).toBe(200);
  });
});
