import {
  createItem,
  createTestUser,
  describeError,
  getAccount,
  getBody,
  ROUTE_ID,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

function patchMe(user, changes) {
  return sendRequest(user, 'PATCH', '/me', changes);
}

it.each([
  { displayName: 'Ɔbaa Yaa' },
  { savedRouteId: ROUTE_ID },
  { morningTime: '05:45' },
  { afternoonTime: '17:00' },
  { spikeAlerts: false },
])('stores %j', async (changes) => {
  const user = await createTestUser();

  await patchMe(user, changes);

  expect(await getAccount(user)).toMatchObject(changes);
});

it.each([
  {},
  { role: 'admin' },
  { points: 5000 },
  { displayName: 'Yo' },
  { displayName: 'x'.repeat(21) },
  { morningTime: '24:00' },
])('rejects %j', async (changes) => {
  expect(describeError(await patchMe(await createTestUser(), changes))).toBe('400 invalid_input');
});

it('removes the saved commute', async () => {
  const user = await createTestUser({ savedRouteId: ROUTE_ID });

  expect((await patchMe(user, { savedRouteId: null })).body.user.savedRouteId).toBeNull();
});

it('refuses to save an unknown route', async () => {
  expect(describeError(await patchMe(await createTestUser(), { savedRouteId: 'unknown' }))).toBe(
    '404 route_not_found',
  );
});

it.each([
  ['another letter case', 'ɔBAA yAA'],
  ['extra spaces', ' Ɔbaa   Yaa '],
  ['a zero-width character', 'Ɔbaa\u200b Yaa'],
  ['a filler character', 'Ɔbaa Yaa\u3164'],
  ['a space behind a zero-width character', '\u200b Ɔbaa Yaa'],
])('refuses a nickname that differs from a taken one by %s', async (_description, displayName) => {
  await createTestUser({ displayName: 'Ɔbaa Yaa' });

  expect(describeError(await patchMe(await createTestUser(), { displayName }))).toBe(
    '409 display_name_taken',
  );
});

it('lets a user change the letter case of their nickname', async () => {
  const user = await createTestUser({ displayName: 'kofi' });

  expect((await patchMe(user, { displayName: 'Kofi' })).status).toBe(200);
});

it.each([
  [`/routes/${ROUTE_ID}`, 'fare'],
  ['/stations/madina', 'queue'],
  ['/incidents', 'incident'],
  ['/posts', 'post'],
  ['/leaderboard', 'fare'],
])('identifies an author in %s only by nickname', async (url, kind) => {
  const { user } = await createItem(kind);

  const replyText = JSON.stringify(await getBody(url));

  expect(Object.keys(user).filter((fieldName) => replyText.includes(user[fieldName]))).toEqual([
    'displayName',
  ]);
});
