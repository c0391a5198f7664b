// The app's dev entry point. A phone gets the real device services. A browser gets fakes for those
// that it lacks.
import { createRootComponent } from '@trofare/mobile/src/App';
import { refreshAlertsInBackground } from '@trofare/mobile/src/services/background-alerts';
import { createDeviceServices } from '@trofare/mobile/src/services/device';
import { defineBackgroundRefresh } from '@trofare/mobile/src/services/device/background-refresh';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { addBrowserFakes, trackBrowserFontScale } from './browser-device';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

function createPhoneDependencies() {
  // The API runs on the computer that served the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = `http://${hostname}:${API_PORT}`;
  return { apiUrl, device: createDeviceServices(apiUrl) };
}

function createBrowserDependencies() {
  trackBrowserFontScale();
  // Each end-to-end test has its own server, and gives its port in the page's address.
  const { hostname, searchParams } = new URL(window.location.href);
  const apiUrl = `http://${hostname}:${searchParams.get('apiPort') ?? API_PORT}`;
  const device = addBrowserFakes(createDeviceServices(apiUrl));
  // Lets a test or the browser's console inject an alert.
  globalThis.fakeNotifications = device.notifications;
  return { apiUrl, device };
}

const dependencies =
  Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies();

defineBackgroundRefresh(() => refreshAlertsInBackground(dependencies));
registerRootComponent(createRootComponent(dependencies));
