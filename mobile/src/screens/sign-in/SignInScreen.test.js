import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@trofare/common/time.js';
import {
  advanceTime,
  api,
  device,
  fillField,
  listRequests,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

const EMAIL = 'rider@trofare.test';

async function requestCode(email = EMAIL) {
  await fillField('Email address', email);
  await pressButton('Send code');
}

beforeEach(async () => {
  await renderApp({ isOnboarded: false });
  await pressButton('Sign in');
});

it('normalizes the email address', async () => {
  await requestCode(' Rider@TroFare.test ');

  expect(listRequests('POST /auth/request-code')[0].body).toEqual({ email: EMAIL });
});

it('rejects a malformed email address', async () => {
  await requestCode('rider@trofare');

  expect(screen.getByText('Enter an email address like name@example.com')).toBeVisible();
});

it('accepts a pasted code with spaces', async () => {
  await requestCode();

  await fillField('Sign-in code', ' 482 913 ');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
});

it.each([
  ['invalid_code', /not right/],
  ['code_expired', /no longer works/],
])('explains %s', async (code, expectedMessage) => {
  api.failNextRequest('POST /auth/verify-code', { status: 400, code });

  await signInWithEmail();

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('says how long a rate limit lasts', async () => {
  api.failNextRequest('POST /auth/request-code', {
    status: 429,
    code: 'rate_limited',
    headers: { 'retry-after': '600' },
  });

  await requestCode();

  expect(screen.getByText('Wait 10 minutes, then try again.')).toBeVisible();
});

it('keeps the address when the mail cannot be sent', async () => {
  api.failNextRequest('POST /auth/request-code', { status: 503, code: 'mail_unavailable' });

  await requestCode();

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

it('shows "Needs connection" when offline', async () => {
  await setOnline(false);

  await requestCode();

  expect(screen.getByText('Needs connection')).toBeVisible();
});

it('sends another code after 30 seconds', async () => {
  await requestCode();
  await advanceTime(30 * SECOND_MS);

  await pressButton('Send again');

  expect(listRequests('POST /auth/request-code')).toHaveLength(2);
});

it('stores the token only in secure storage', async () => {
  await signInWithEmail();
  await restartApp();

  const { token } = api.state.sessions[0];
  expect([...device.secureStorage.values.values()].join()).toContain(token);
  expect([...device.storage.values.values()].join()).not.toContain(token);
});
