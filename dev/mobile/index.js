// The app's dev entry point. A phone gets the real device services. A browser gets fakes for those
// that it lacks.
import { createRootComponent } from '@trofare/mobile/src/App';
import { createDeviceServices } from '@trofare/mobile/src/services/device';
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
  return { apiUrl, device: addBrowserFakes(createDeviceServices(apiUrl)) };
}

registerRootComponent(
  createRootComponent(
    Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies(),
  ),
);
