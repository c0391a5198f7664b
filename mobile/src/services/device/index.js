import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { sendWatchPayload } from '../../../modules/watch-link';
import { appState } from './app-state';
import { backgroundRefresh } from './background-refresh';
import { createConnectivity } from './connectivity';
import { haptics } from './haptics';
import { location } from './location';
import { notifications } from './notifications';
import { photos } from './photos';
import { secureStorage } from './secure-storage';

/** The phone's APIs. The rest of the app reaches them only through this object. */
export function createDeviceServices(apiUrl) {
  return {
    appState,
    backgroundRefresh,
    connectivity: createConnectivity(apiUrl),
    haptics,
    location,
    notifications,
    photos,
    secureStorage,
    storage: AsyncStorage,
    watch: { sendPayload: sendWatchPayload },
    createUuid: randomUUID,
    openSettings,
    shareText: (message) => Share.share({ message }),
  };
}
