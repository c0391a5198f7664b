import {
  createItem,
  createRouteWithFares,
  createTestUser,
  getAccount,
  getRouteDetail,
  moderateItem,
  postFareReport,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

async function isReportCounted(report) {
  const { fareReports } = await getRouteDetail();
  return fareReports.find(({ id }) => id === report.id).isCounted;
}

function editAmount(report, amount) {
  return sendRequest(report.user, 'PATCH', report.url, { amount }).expect(200);
}

it('treats no amount as an outlier on a route without a fare', async () => {
  expect((await createItem('fare', { amount: 200 })).isCounted).toBe(true);
});

describe('with a current fare of 6.00', () => {
  beforeEach(() => createRouteWithFares([5, 6, 7]));

  it.each([
    [18, { points: 10, reason: null }],
    [18.01, { points: 0, reason: 'outlier' }],
    [2, { points: 10, reason: null }],
    [1.99, { points: 0, reason: 'outlier' }],
  ])('awards an amount of %d with %j', async (amount, award) => {
    const response = await postFareReport(await createTestUser(), { amount });

    expect(response.body.award).toEqual(award);
  });

  it('leaves an outlier out of the sample', async () => {
    expect(await createRouteWithFares([25])).toMatchObject({
      currentFare: 6,
      reportCount: 3,
      maxFare: 7,
    });
  });

  it.each([
    [[], false],
    [[25], false],
    [[20, 30], true],
    [[19.99, 30], false],
    [[20, 30.01], false],
  ])(
    'after other users report %j gives an outlier of 25 isCounted %s',
    async (amounts, isCounted) => {
      const outlier = await createItem('fare', { amount: 25 });

      await createRouteWithFares(amounts);

      expect(await isReportCounted(outlier)).toBe(isCounted);
    },
  );

  it('counts two reports by one user as one corroboration', async () => {
    const outlier = await createItem('fare', { amount: 25 });
    const { user } = await createItem('fare', { amount: 25 });

    await createItem('fare', { amount: 25 }, user);

    expect(await isReportCounted(outlier)).toBe(false);
  });

  it('does not let an author corroborate their own outlier', async () => {
    const outlier = await createItem('fare', { amount: 25 });
    await createItem('fare', { amount: 25 });

    await createItem('fare', { amount: 25 }, outlier.user);

    expect(await isReportCounted(outlier)).toBe(false);
  });

  it('awards no points when an outlier is corroborated', async () => {
    const outlier = await createItem('fare', { amount: 25 });

    await createRouteWithFares([25, 25]);

    expect((await getAccount(outlier.user)).points).toBe(0);
  });

  it.each([
    ['edited', (report) => editAmount(report, 6)],
    ['deleted', (report) => sendRequest(report.user, 'DELETE', report.url)],
    ['hidden', (report) => moderateItem(report, 'hide')],
    ['deleted with its account', (report) => sendRequest(report.user, 'DELETE', '/me')],
  ])(
    'stops counting an outlier when a corroborating report is %s',
    async (_description, changeReport) => {
      const outlier = await createItem('fare', { amount: 25 });
      await createItem('fare', { amount: 25 });

      await changeReport(await createItem('fare', { amount: 25 }));

      expect(await isReportCounted(outlier)).toBe(false);
    },
  );

  it('removes the points of a report that is edited into an outlier', async () => {
    const response = await editAmount(await createItem('fare'), 25);

    expect(response.body.user.points).toBe(0);
  });

  it('counts an outlier that is edited into a normal amount', async () => {
    const response = await editAmount(await createItem('fare', { amount: 60 }), 6);

    expect(response.body.fareReport.isCounted).toBe(true);
  });

  it('adds no points when an outlier is edited into a normal amount', async () => {
    const response = await editAmount(await createItem('fare', { amount: 60 }), 6);

    expect(response.body.user.points).toBe(0);
  });

  it('replies that a report edited into a corroborated outlier is counted', async () => {
    const report = await createItem('fare');
    await createRouteWithFares([25, 25]);

    const response = await editAmount(report, 25);

    expect(response.body.fareReport.isCounted).toBe(true);
  });
});
