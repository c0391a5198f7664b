import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createRootComponent } from './src/App';
import { createDeviceServices } from './src/services/device';

const { apiUrl } = Constants.expoConfig.extra;

registerRootComponent(createRootComponent({ apiUrl, device: createDeviceServices(apiUrl) }));
