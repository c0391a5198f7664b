import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from './src/App';
import { refreshAlertsInBackground } from './src/services/background-alerts';
import { createDeviceServices } from './src/services/device';
import { defineBackgroundRefresh } from './src/services/device/background-refresh';

const { apiUrl } = Constants.expoConfig.extra;
const dependencies = { apiUrl, device: createDeviceServices(apiUrl) };

defineBackgroundRefresh(() => refreshAlertsInBackground(dependencies));
registerRootComponent(createRootComponent(dependencies));
