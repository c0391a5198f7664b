import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { alertServices } from './alerts';
import { appState } from './app-state';
import { createConnectivity } from './connectivity';
import { haptics } from './haptics';
import { location } from './location';
import { photoServices } from './photos';
import { secureStorage } from './secure-storage';

/** The phone's APIs. The rest of the app reaches them only through this object. */
export function createDeviceServices(apiUrl) {
  return {
    appState,
    connectivity: createConnectivity(apiUrl),
    haptics,
    location,
    ...alertServices,
    ...photoServices,
    secureStorage,
    storage: AsyncStorage,
    createUuid: randomUUID,
    openSettings,
    shareText: (message) => Share.share({ message }),
  };
}
