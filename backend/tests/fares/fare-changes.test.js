import {
  clock,
  createRouteWithFares,
  createTestAdmin,
  describeError,
  getBody,
  getRouteDetail,
  ROUTE_ID,
  sendAdminRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

// At START_TIME, this age is 22:00 on the day before the change.
const BEFORE_CHANGE = { ageSeconds: 10 * 3600 };

function postFareChange(fields) {
  return sendAdminRequest('POST', '/admin/fare-changes', {
    percent: 15,
    effectiveDate: '2027-03-10',
    ...fields,
  });
}

it('lists the newest change in effect with the routes', async () => {
  await postFareChange({ percent: -7.5, effectiveDate: '2027-03-08' });
  await postFareChange({ percent: 10, effectiveDate: '2026-01-01' });
  await postFareChange({ percent: 20, effectiveDate: '2027-03-11' });

  expect((await getBody('/routes')).fareChange.percent).toBe(-7.5);
});

it.each(['/routes', `/routes/${ROUTE_ID}`])(
  'applies a future change to a cached %s at midnight',
  async (url) => {
    await postFareChange({ effectiveDate: '2027-03-11' });
    await getBody(url);
    clock.setTime('2027-03-11T00:00:00Z');

    expect((await getBody(url)).fareChange.effectiveDate).toBe('2027-03-11');
  },
);

it('marks a fare whose sample holds earlier reports, without changing it', async () => {
  await createRouteWithFares([5, 6, 7], BEFORE_CHANGE);

  await postFareChange();

  expect((await getRouteDetail()).route).toMatchObject({
    currentFare: 6,
    predatesFareChange: true,
  });
});

it('does not mark a fare whose reports all follow the change', async () => {
  await postFareChange();

  expect((await createRouteWithFares([7])).predatesFareChange).toBe(false);
});

it('gives the median of the reports since the change', async () => {
  await postFareChange();
  await createRouteWithFares([6, 6, 6], BEFORE_CHANGE);
  await createRouteWithFares([7, 8]);

  expect((await getRouteDetail()).fareSinceChange).toEqual({ fare: 7.5, reportCount: 2 });
});

it('lists all changes for an admin, newest first', async () => {
  await postFareChange({ percent: 10, effectiveDate: '2026-01-01' });
  await postFareChange({ percent: 20, effectiveDate: '2028-01-01' });

  const { fareChanges } = await getBody('/admin/fare-changes', await createTestAdmin());

  expect(fareChanges.map(({ percent }) => percent)).toEqual([20, 10]);
});

it('stops listing a deleted change', async () => {
  const { body } = await postFareChange();
  await getBody('/routes');

  await sendAdminRequest('DELETE', `/admin/fare-changes/${body.fareChange.id}`);

  expect((await getBody('/routes')).fareChange).toBeNull();
});

it('rejects a second change on one date', async () => {
  await postFareChange();

  expect(describeError(await postFareChange())).toBe('409 fare_change_exists');
});

it.each([{ percent: 0 }, { percent: 100.1 }, { effectiveDate: '2027-02-30' }])(
  'rejects %j',
  async (fields) => {
    expect(describeError(await postFareChange(fields))).toBe('400 invalid_input');
  },
);
