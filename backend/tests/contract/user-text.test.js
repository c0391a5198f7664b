import {
  createItem,
  createTestUser,
  getAccount,
  getBody,
  getRouteDetail,
  postRouteSuggestion,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

describe.each([
  '$1 for $$2 or $fare',
  `Mate's "5" \\ :id ?`,
  '<b>{#label}</b> 9%',
  'Ɛyɛ ₵5 🚐🇬🇭',
  '{a,b} NULL',
])('the text %s', (text) => {
  it('is kept in a post', async () => {
    await createItem('post', { text });

    expect((await getBody('/posts')).posts).toMatchObject([{ text }]);
  });

  it('is kept in an edited note', async () => {
    const { user, url } = await createItem('fare');

    await sendRequest(user, 'PATCH', url, { note: text });

    expect((await getRouteDetail()).fareReports).toMatchObject([{ note: text }]);
  });

  it('is kept in a nickname', async () => {
    const user = await createTestUser();

    await sendRequest(user, 'PATCH', '/me', { displayName: text });

    expect((await getAccount(user)).displayName).toBe(text);
  });

  it('is matched in a repeated suggestion', async () => {
    const user = await createTestUser();
    await postRouteSuggestion(user, { destName: text });

    await postRouteSuggestion(user, { destName: text });

    expect((await sendAdminRequest('GET', '/admin/review')).body.reviewItems).toMatchObject([
      { destName: text },
    ]);
  });

  it('is kept in a station', async () => {
    const changes = { name: text, aliases: [text], area: text };

    await sendAdminRequest('PATCH', '/admin/stations/madina', changes);

    expect((await getBody('/stations/madina')).station).toMatchObject(changes);
  });
});
