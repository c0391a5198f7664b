import {
  createTestUser,
  describeError,
  getRouteDetail,
  postRouteSuggestion,
  sendAdminRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

const NEW_ROUTE = { originStationId: 'madina', destStationId: 'lapaz' };

async function listSuggestions() {
  const { body } = await sendAdminRequest('GET', '/admin/review');
  return body.reviewItems.filter(({ kind }) => kind === 'route_suggestion');
}

async function createSuggestionUrl() {
  const { body } = await postRouteSuggestion(await createTestUser()).expect(201);
  return `/admin/route-suggestions/${body.routeSuggestion.id}`;
}

it('sends a suggestion with a typed station name to review', async () => {
  await postRouteSuggestion(await createTestUser(), {
    originStationId: 'madina',
    destName: ' Oyibi  Junction ',
  });

  expect(await listSuggestions()).toMatchObject([
    { originName: 'Madina', destStationId: null, destName: 'Oyibi Junction' },
  ]);
});

it('stores a repeated suggestion once', async () => {
  const user = await createTestUser();
  await postRouteSuggestion(user);

  await postRouteSuggestion(user);

  expect(await listSuggestions()).toHaveLength(1);
});

it('rejects a suggestion of an existing route', async () => {
  const response = await postRouteSuggestion(await createTestUser(), {
    destName: undefined,
    destStationId: 'circle',
  });

  expect(describeError(response)).toBe('409 route_exists');
});

it("rejects a user's eleventh open suggestion", async () => {
  const user = await createTestUser();
  await Promise.all(
    Array.from({ length: 10 }, (_value, index) =>
      postRouteSuggestion(user, { destName: `Stop ${index}` }).expect(201),
    ),
  );

  expect(describeError(await postRouteSuggestion(user))).toBe('409 suggestion_limit');
});

it('creates the route of an accepted suggestion', async () => {
  await sendAdminRequest('POST', `${await createSuggestionUrl()}/accept`, NEW_ROUTE);

  expect((await getRouteDetail('madina_lapaz')).route).toMatchObject(NEW_ROUTE);
});

it('closes an accepted suggestion', async () => {
  await sendAdminRequest('POST', `${await createSuggestionUrl()}/accept`, NEW_ROUTE);

  expect(await listSuggestions()).toEqual([]);
});

it('keeps a suggestion open when its route cannot be created', async () => {
  await sendAdminRequest('POST', `${await createSuggestionUrl()}/accept`, {
    ...NEW_ROUTE,
    destStationId: 'unknown',
  });

  expect(await listSuggestions()).toHaveLength(1);
});

it('closes a declined suggestion', async () => {
  await sendAdminRequest('DELETE', await createSuggestionUrl());

  expect(await listSuggestions()).toEqual([]);
});
