import { requireOptionalNativeModule } from 'expo';
import { sendWatchPayload } from '../../modules/watch-link';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const PAYLOAD = { version: 1, commute: null };

it('passes the payload to the native module as JSON', () => {
  const nativeModules = { WatchLink: { sendPayload: jest.fn() } };
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name]);

  sendWatchPayload(PAYLOAD);

  expect(nativeModules.WatchLink.sendPayload).toHaveBeenCalledWith('{"version":1,"commute":null}');
});

it('does nothing without the native module', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(() => sendWatchPayload(PAYLOAD)).not.toThrow();
});
