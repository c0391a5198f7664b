import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { AppState, Share } from 'react-native';
import { createDeviceServices } from '.';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('./background-refresh', () => ({}));
jest.mock('./notifications', () => ({}));
jest.mock('./photos', () => ({}));

const device = createDeviceServices('https://api.trofare.test');

describe('connectivity', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  it("checks reachability against the API's health endpoint", () => {
    expect(configuration).toMatchObject({
      useNativeReachability: false,
      reachabilityUrl: 'https://api.trofare.test/health',
    });
  });

  it('accepts status 200 as reachable', async () => {
    expect(await configuration.reachabilityTest({ status: 200 })).toBe(true);
  });

  it('does not report an unknown reachability', () => {
    const listener = jest.fn();
    device.connectivity.onChange(listener);
    const [notifyState] = NetInfo.addEventListener.mock.lastCall;

    [false, null, true].forEach((isInternetReachable) => notifyState({ isInternetReachable }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('location', () => {
  it.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (response, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await device.location.getPermission()).toBe(expectedStatus);
  });

  it('prefers a recent known position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({
      coords: { latitude: 5, longitude: -1 },
    });

    expect(await device.location.getPosition()).toEqual({ lat: 5, lng: -1 });
  });

  it('takes a new position when none is known', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 6, longitude: 0 } });

    expect(await device.location.getPosition()).toEqual({ lat: 6, lng: 0 });
  });
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to isForeground %s', (currentState, expected) => {
  const listener = jest.fn();
  AppState.currentState = currentState;

  device.appState.onChange(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('stores secrets so that a locked phone can read them', () => {
  device.secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('plays the error haptic', () => {
  device.haptics.playError();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});

it('shares text through the system share sheet', () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  device.shareText('GHS 6.00');

  expect(Share.share).toHaveBeenCalledWith({ message: 'GHS 6.00' });
});
