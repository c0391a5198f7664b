import {
  createItem,
  createTestUser,
  getBody,
  moderateItem,
  OTHER_ROUTE_ID,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

// Each starting total is 95 after the report.
describe.each([
  ['fareReports', `/routes/${ROUTE_ID}`, 'fare', 85],
  ['queueReports', '/stations/madina', 'queue', 90],
  ['incidents', '/incidents', 'incident', 87],
  ['incidents', `/routes/${ROUTE_ID}`, 'incident', 87],
])('an author in the cached %s of %s', (listName, url, kind, points) => {
  let user;

  async function getListedAuthor() {
    return (await getBody(url))[listName][0].author;
  }

  function reportOtherRoute() {
    return createItem('fare', { routeId: OTHER_ROUTE_ID }, user);
  }

  beforeEach(async () => {
    user = await createTestUser({ points });
    await createItem(kind, {}, user);
    await getListedAuthor();
  });

  it('has a new nickname', async () => {
    await sendRequest(user, 'PATCH', '/me', { displayName: 'Kofi' });

    expect((await getListedAuthor()).displayName).toBe('Kofi');
  });

  it('has a level that another report earned', async () => {
    await reportOtherRoute();

    expect((await getListedAuthor()).level).toBe('regular');
  });

  it('loses a level when the report that earned it is hidden', async () => {
    const report = await reportOtherRoute();
    await getListedAuthor();

    await moderateItem(report, 'hide');

    expect((await getListedAuthor()).level).toBe('passenger');
  });
});
