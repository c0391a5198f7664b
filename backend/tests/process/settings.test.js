import { readSettings } from '../../config/settings.js';

it.each([
  ['DATABASE_URL', 'mysql://ama:password@localhost/trofare'],
  ['SMTP_URL', 'ama:password@localhost'],
  ['AUTH_SECRET', 'a short password'],
  ['TRUST_PROXY', 'true'],
  ['PORT', '70000'],
])('names %s, without a password, when it is %s', (name, value) => {
  expect(() => readSettings({ [name]: value }, [name])).toThrow(
    new RegExp(`^(?!.*password).*${name}`),
  );
});

it.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ['', 0],
])('reads TRUST_PROXY=%j', (value, expectedValue) => {
  expect(readSettings({ TRUST_PROXY: value }, ['TRUST_PROXY'])).toEqual({
    TRUST_PROXY: expectedValue,
  });
});

it.each([
  ['HOST', '127.0.0.1'],
  ['RATE_LIMIT_CODES_PER_IP', 300],
  ['RATE_LIMIT_WRITES_PER_USER', 120],
  ['RATE_LIMIT_UPLOADS_PER_USER', 30],
])('defaults %s to %j', (name, expectedValue) => {
  expect(readSettings({}, [name])).toEqual({ [name]: expectedValue });
});
