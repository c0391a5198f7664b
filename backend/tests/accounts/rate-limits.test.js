import { randomUUID } from 'node:crypto';
import {
  createItem,
  createTestUser,
  describeError,
  publishPost,
  requestCode,
  setUpTestServer,
  startExtraInstance,
  uploadPhoto,
} from '../support/index.js';

setUpTestServer({
  environment: {
    RATE_LIMIT_CODES_PER_IP: 7,
    RATE_LIMIT_WRITES_PER_USER: 2,
    RATE_LIMIT_UPLOADS_PER_USER: 1,
  },
});

const EMAIL = 'ama@trofare.test';

function requestCodeFrom(forwardedAddress, caller) {
  return requestCode(`${randomUUID()}@trofare.test`, caller).set(
    'X-Forwarded-For',
    forwardedAddress,
  );
}

function repeatRequest(requestCount, createRequest) {
  return Promise.all(Array.from({ length: requestCount }, createRequest));
}

describe('after 5 codes for one email address', () => {
  beforeEach(() => repeatRequest(5, () => requestCode(EMAIL).expect(204)));

  it('refuses another in any letter case', async () => {
    expect(describeError(await requestCode(EMAIL.toUpperCase()))).toBe('429 rate_limited');
  });

  it('sends Retry-After in seconds', async () => {
    expect((await requestCode(EMAIL)).headers['retry-after']).toMatch(/^3\d{3}$/);
  });

  it('sends a code to another address', async () => {
    expect((await requestCode('kofi@trofare.test')).status).toBe(204);
  });
});

it('limits codes per IP address, ignoring X-Forwarded-For by default', async () => {
  await repeatRequest(7, () => requestCodeFrom('192.0.2.1').expect(204));

  expect((await requestCodeFrom('192.0.2.2')).status).toBe(429);
});

it.each([
  ['192.0.2.1', 429],
  ['192.0.2.2', 204],
])(
  'behind a trusted proxy, with 192.0.2.1 at its limit, answers %s with %i',
  async (address, status) => {
    const instance = await startExtraInstance({
      environment: { TRUST_PROXY: '1', RATE_LIMIT_CODES_PER_IP: 1 },
    });
    await requestCodeFrom('192.0.2.1', instance);

    expect((await requestCodeFrom(address, instance)).status).toBe(status);
  },
);

it("limits a user's writes across endpoints", async () => {
  const { user } = await createItem('fare');
  await createItem('queue', {}, user);

  expect(describeError(await publishPost(user))).toBe('429 rate_limited');
});

it("does not count one user's writes against another", async () => {
  const user = await createTestUser();
  await repeatRequest(3, () => publishPost(user));

  expect((await publishPost(await createTestUser())).status).toBe(201);
});

it("limits a user's uploads", async () => {
  const user = await createTestUser();
  await uploadPhoto(user).expect(201);

  expect(describeError(await uploadPhoto(user))).toBe('429 rate_limited');
});
