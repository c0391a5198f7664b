const API_URL = 'https://api.example.com';

function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  const createAppConfig = require('../../app.config');
  return createAppConfig();
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
  'rejects API_URL %p',
  (value) => {
    expect(() => loadAppConfig({ API_URL: value })).toThrow('API_URL must be an HTTPS URL');
  },
);

it.each([
  [API_URL, API_URL],
  [' HTTPS://API.example.com/ ', API_URL],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('reads API_URL %p as %p', (value, expectedUrl) => {
  expect(loadAppConfig({ API_URL: value }).extra.apiUrl).toBe(expectedUrl);
});

it('targets phones only', () => {
  expect(loadAppConfig({ API_URL }).platforms).toEqual(['android', 'ios']);
});

it('reads APPLE_TEAM_ID', () => {
  const config = loadAppConfig({ API_URL, APPLE_TEAM_ID: 'ABCDE12345' });

  expect(config.ios.appleTeamId).toBe('ABCDE12345');
});

it('reads GOOGLE_SERVICES_FILE', () => {
  const config = loadAppConfig({ API_URL, GOOGLE_SERVICES_FILE: './google-services.json' });

  expect(config.android.googleServicesFile).toBe('./google-services.json');
});
