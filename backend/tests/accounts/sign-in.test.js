import { MINUTE_MS } from '@trofare/common/time.js';
import { deleteExpiredSignInCodes } from '../../services/auth.service.js';
import {
  clock,
  describeError,
  mailGateway,
  requestCode,
  sendRequest,
  setUpTestServer,
  signInUser,
  testServer,
  verifyCode,
} from '../support/index.js';

setUpTestServer();

const EMAIL = 'ama@trofare.test';

async function obtainCode() {
  await requestCode(EMAIL).expect(204);
  return mailGateway.findSignInCode(EMAIL);
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describe('sign-in code', () => {
  it('has 6 digits', async () => {
    expect(await obtainCode()).toMatch(/^\d{6}$/);
  });

  it('is rejected when it does not match', async () => {
    const code = await obtainCode();

    expect(describeError(await verifyCode(EMAIL, getWrongCode(code)))).toBe('400 invalid_code');
  });

  it('is rejected for another email address', async () => {
    expect(describeError(await verifyCode('kofi@trofare.test', await obtainCode()))).toBe(
      '400 code_expired',
    );
  });

  it('is accepted with spaces', async () => {
    const code = await obtainCode();

    expect((await verifyCode(EMAIL, `${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('works once', async () => {
    const code = await obtainCode();

    const responses = await Promise.all([verifyCode(EMAIL, code), verifyCode(EMAIL, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms gets %i', async (ageMs, status) => {
    const code = await obtainCode();
    clock.advanceTime(ageMs);

    expect((await verifyCode(EMAIL, code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i simultaneous wrong attempts gets %i', async (attemptCount, status) => {
    const code = await obtainCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(EMAIL, getWrongCode(code))),
    );

    expect((await verifyCode(EMAIL, code)).status).toBe(status);
  });

  it('can be replaced after its attempts are used up', async () => {
    const wrongCode = getWrongCode(await obtainCode());
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(EMAIL, wrongCode)));

    expect((await verifyCode(EMAIL, await obtainCode())).status).toBe(200);
  });

  it('is deleted by the cleanup job once expired', async () => {
    await obtainCode();
    clock.advanceTime(10 * MINUTE_MS);
    await requestCode('kofi@trofare.test');

    await deleteExpiredSignInCodes(testServer.context);

    expect(await testServer.context.models.SignInCode.count()).toBe(1);
  });

  it.each(['ama', 'ama@', `${EMAIL}, kofi@trofare.test`, `${EMAIL}\r\nBcc: kofi@trofare.test`])(
    'is not sent to %j',
    async (email) => {
      expect(describeError(await requestCode(email))).toBe('400 invalid_input');
    },
  );
});

describe('account', () => {
  it('is created with defaults at the first sign-in', async () => {
    expect(await signInUser(EMAIL)).toMatchObject({
      displayName: expect.stringMatching(/^\w{3,20}$/),
      role: 'commuter',
      points: 0,
      level: 'passenger',
      savedRouteId: null,
      morningTime: '06:30',
      afternoonTime: '16:30',
    });
  });

  it.each(['AMA@TroFare.test', ` ${EMAIL} `])('is the same for %j', async (typedEmail) => {
    const user = await signInUser(EMAIL);
    await requestCode(typedEmail);

    const response = await verifyCode(typedEmail, mailGateway.findSignInCode(EMAIL));

    expect(response.body.user.id).toBe(user.id);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const user = await signInUser(EMAIL);

    await sendRequest(user, 'POST', '/auth/sign-out');

    expect(describeError(await sendRequest(user, 'GET', '/me'))).toBe('401 unauthorized');
  });

  it("keeps the user's other sessions", async () => {
    const firstSession = await signInUser(EMAIL);

    await sendRequest(await signInUser(EMAIL), 'POST', '/auth/sign-out');

    expect((await sendRequest(firstSession, 'GET', '/me')).status).toBe(200);
  });
});

it('rejects an invalid token on an endpoint that allows guests', async () => {
  expect(describeError(await sendRequest({ token: 'unknown' }, 'GET', '/posts'))).toBe(
    '401 unauthorized',
  );
});
